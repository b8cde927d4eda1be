import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from './theme';

/** True when the window has room for two columns at the current font scale. */
export function useIsTablet(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) >= MAX_CONTENT_WIDTH;
}
