// The arrangement of the Scoreboard for the window's shape.
import { useWindowDimensions } from 'react-native';

/** `compact` is a short portrait window, where Undo, Count hand and ÓRDAGO share one row. */
export type BoardLayout = 'tall' | 'compact' | 'landscape';

export const KEY_GAP = 6;

/** The keys have fixed positions and short labels, so they grow less than body text. */
export const BOARD_FONT_SCALE_LIMIT = 1.3;

const MIN_TALL_HEIGHT = 740;

export function useBoardLayout(): BoardLayout {
  const { width, height } = useWindowDimensions();
  if (width > height) return 'landscape';
  return height < MIN_TALL_HEIGHT ? 'compact' : 'tall';
}
