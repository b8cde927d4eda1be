import type { PassStatus, VisitorPass } from '@homeward/contracts/visitor-passes';
import { isFuture } from 'date-fns/isFuture';
import { isSameDay } from 'date-fns/isSameDay';
import { formatClockTime, useFormat } from '../../i18n/use-format';

/** A cached pass can have ended since the server reported it. */
export function getDisplayedStatus({
  status,
  startsAt,
  endsAt,
}: VisitorPass): PassStatus | 'upcoming' {
  if (status !== 'active') return status;
  if (isFuture(startsAt)) return 'upcoming';
  return isFuture(endsAt) ? 'active' : 'expired';
}

export function usePassPeriodText({ startsAt, endsAt }: VisitorPass): string {
  const { formatDateTime } = useFormat();
  return `${formatDateTime(startsAt)} – ${isSameDay(startsAt, endsAt) ? formatClockTime(endsAt) : formatDateTime(endsAt)}`;
}
