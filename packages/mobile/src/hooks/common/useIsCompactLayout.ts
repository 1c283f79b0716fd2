// Detects a small phone or large text, where secondary elements give way.
import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;

export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
