import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 780;

/** False on a small phone, and on a large one whose font scale leaves as little room. */
export function useIsTallWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) >= MIN_TALL_WINDOW_HEIGHT;
}
