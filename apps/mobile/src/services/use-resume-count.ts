import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { isAppActive, subscribeToAppState } from './use-is-app-active';

/** Counts the returns from the background. iOS's `inactive`, as under a prompt, is not one. */
export function useResumeCount(): number {
  const [resumeCount, setResumeCount] = useState(0);

  useEffect(() => {
    let wasInBackground = AppState.currentState === 'background';
    return subscribeToAppState(() => {
      if (AppState.currentState === 'background') wasInBackground = true;
      if (!wasInBackground || !isAppActive()) return;
      wasInBackground = false;
      setResumeCount((count) => count + 1);
    });
  }, []);

  return resumeCount;
}
