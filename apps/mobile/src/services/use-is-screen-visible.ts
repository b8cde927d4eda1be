import { useIsFocused } from 'expo-router';
import { useIsAppActive } from './use-is-app-active';

/** Cameras, video and raised brightness run only while this is true. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsAppActive() && isFocused;
}
