import type { IncomingCall } from '@homeward/contracts/calls';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimer, useFormat } from '../../i18n/use-format';
import type { BadgeProps } from '../../ui/badge';
import type { PeerState } from './use-peer-connection';

const TIMER_INTERVAL_MS = 1_000;

export function useCallHeading(
  call: IncomingCall,
  peerStatus: PeerState['status'],
): { statusText: string; badge?: BadgeProps } {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const [durationMs, setDurationMs] = useState(0);
  const isAnswered = call.status === 'connected';

  useEffect(() => {
    if (!isAnswered) return undefined;
    const startTime = Date.now();
    const timer = setInterval(() => setDurationMs(Date.now() - startTime), TIMER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAnswered]);

  function getStatusText(): string {
    if (isAnswered)
      return peerStatus === 'connecting' ? t('calls.connecting') : formatTimer(durationMs);
    return call.address
      ? t('calls.callingRoom', { address: formatAddress(call.address) })
      : t('calls.callingGuards');
  }

  function getBadge(): BadgeProps | undefined {
    if (call.isDoorOpened)
      return { tone: 'accent', icon: 'check-circle', label: t('calls.doorOpened') };
    if (peerStatus === 'failed')
      return { tone: 'warning', icon: 'video-off', label: t('calls.unavailable') };
    return isAnswered
      ? undefined
      : { tone: 'hero', icon: 'eye-off-outline', label: t('calls.privacyHint') };
  }

  return { statusText: getStatusText(), badge: getBadge() };
}
