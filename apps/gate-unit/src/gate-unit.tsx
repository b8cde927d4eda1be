import { type GateSite, gateSiteSchema } from '@homeward/contracts/gate-units';
import { mdiLoading, mdiWifiOff } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorCode, KEY_STORAGE_NAME, sendRequest } from './api';
import { type GateDependencies, useDependencies } from './dependencies';
import { Kiosk } from './kiosk/kiosk';
import { MESSAGES } from './messages';
import { PairingScreen } from './pairing-screen';
import { StatusOverlay } from './ui/status-overlay';

const POLL_INTERVAL_MS = 10_000;
const OFFLINE_POLL_INTERVAL_MS = 2_000;

/** Resolves with null before pairing and after a revocation. */
async function fetchSite(dependencies: GateDependencies): Promise<GateSite | null> {
  if (!dependencies.storage.getItem(KEY_STORAGE_NAME)) return null;
  try {
    return await sendRequest(dependencies, '/site', gateSiteSchema);
  } catch (error) {
    if (getErrorCode(error) === 'unauthenticated') return null;
    throw error;
  }
}

export function GateUnit(): ReactElement {
  const dependencies = useDependencies();
  const {
    data: site,
    errorUpdatedAt,
    dataUpdatedAt,
    refetch,
  } = useQuery({
    queryKey: ['site'],
    queryFn: () => fetchSite(dependencies),
    refetchInterval: (query) => (query.state.error ? OFFLINE_POLL_INTERVAL_MS : POLL_INTERVAL_MS),
    refetchIntervalInBackground: true,
  });
  const isOffline = errorUpdatedAt > dataUpdatedAt;

  if (site) return <Kiosk site={site} isOffline={isOffline} />;
  if (site === null) return <PairingScreen onPaired={refetch} />;
  if (isOffline)
    return (
      <StatusOverlay
        tone="warning"
        icon={mdiWifiOff}
        title={MESSAGES.offline}
        message={MESSAGES.askGuard}
      />
    );
  return <StatusOverlay tone="progress" icon={mdiLoading} title={MESSAGES.connecting} />;
}
