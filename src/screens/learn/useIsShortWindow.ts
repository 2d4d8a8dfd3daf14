// Whether the window is as short as a phone in landscape, where fixed bars must give way.
import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 480;

export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MIN_TALL_WINDOW_HEIGHT && width > height;
}
