// The shape of the window, for screens that arrange themselves by it.
import { useWindowDimensions } from 'react-native';

/** `compact` is a small phone held upright. */
export type WindowShape = 'tall' | 'compact' | 'landscape';

const MIN_TALL_HEIGHT = 740;
const MAX_PHONE_LANDSCAPE_HEIGHT = 480;

export function useWindowShape(): WindowShape {
  const { width, height } = useWindowDimensions();
  if (width > height) return 'landscape';
  return height < MIN_TALL_HEIGHT ? 'compact' : 'tall';
}

/** Whether the window is as short as a phone in landscape, where fixed bars must give way. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MAX_PHONE_LANDSCAPE_HEIGHT && width > height;
}
