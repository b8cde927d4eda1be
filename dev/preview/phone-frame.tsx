import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Gives the app the safe area of a phone with a notch. A browser reports none. */
export function PhoneFrame({ children }: PropsWithChildren): ReactElement {
  return <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>;
}
