import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import type { Query } from '../../api/query-types';
import { useRealtimeConnection } from '../../api/use-realtime';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { ProfileSetupScreen } from '../accounts/profile-screens';
import { useAccount, useLanguageSync } from '../accounts/queries';
import { useBindings } from '../bindings/queries';
import { IncomingCallOverlay } from '../calls/incoming-call-overlay';
import { useNotificationToasts } from '../notifications/use-notification-toasts';
import { SCREEN_OPTIONS } from './screen-options';

function StartupScreen({ query }: { query: Query<unknown> }): ReactElement {
  return (
    <Screen header={<LargeHeader title="" />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}

/** Screens below this layout can rely on a loaded account, with a name, and on loaded bindings. */
export function SignedInLayout(): ReactElement {
  const accountQuery = useAccount();
  const bindingsQuery = useBindings();
  useRealtimeConnection();
  useNotificationToasts();
  useLanguageSync();

  if (!accountQuery.data) return <StartupScreen query={accountQuery} />;
  if (!bindingsQuery.data) return <StartupScreen query={bindingsQuery} />;
  if (!accountQuery.data.displayName) return <ProfileSetupScreen />;
  return (
    <>
      <Stack screenOptions={SCREEN_OPTIONS} />
      <IncomingCallOverlay />
    </>
  );
}
