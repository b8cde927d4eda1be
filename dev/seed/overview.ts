import { refreshEntryCounts } from '@homeward/server/features/overview/service';
import { addMinutes, subDays, subYears } from 'date-fns';
import type { Demo } from './demo';

const OUTAGES = [
  { doorName: '东门', ageDays: 2, durationMinutes: 310 },
  { doorName: '地库入口', ageDays: 4, durationMinutes: 45 },
];

/** It counts the open events of the other seeds, so it runs after them. */
export async function seedOverview({ context, laurel }: Demo): Promise<void> {
  const { database, clock } = context;
  const outages = OUTAGES.map(({ doorName, ageDays, durationMinutes }) => {
    const startedAt = subDays(clock.now(), ageDays);
    return {
      doorId: laurel.getDoorId(doorName),
      startedAt,
      endedAt: addMinutes(startedAt, durationMinutes),
    };
  });
  await database
    .updateTable('doors')
    .set({ createdAt: subYears(clock.now(), 1) })
    .execute();
  await database.insertInto('doorOutages').values(outages).execute();
  await refreshEntryCounts(context);
}
