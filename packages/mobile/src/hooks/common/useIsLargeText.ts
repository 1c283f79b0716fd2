// Whether the system's text size calls for stacked layouts.
import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
