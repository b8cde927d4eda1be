import type { Overview } from '@homeward/contracts/overview';
import type { Context } from '../../context';
import { listCompoundDoors } from '../doors/repository';
import { listDays, listLongestOutages, recountRecentEntries } from './door-repository';
import { countTicketsByAge, getAlarmResponses } from './response-repository';

export async function getOverview(
  { database, clock }: Context<'database' | 'clock'>,
  compoundId: string,
): Promise<Overview> {
  const now = clock.now();
  const doors = await listCompoundDoors(database, compoundId);
  return {
    doors: { totalCount: doors.length, onlineCount: doors.filter((door) => door.online).length },
    days: await listDays(database, compoundId, now),
    outages: await listLongestOutages(database, compoundId, now),
    alarms: await getAlarmResponses(database, compoundId, now),
    ticketCounts: await countTicketsByAge(database, compoundId, now),
  };
}

export function refreshEntryCounts({
  database,
  clock,
}: Context<'database' | 'clock'>): Promise<void> {
  return recountRecentEntries(database, clock.now());
}
