import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import { addMinutes, startOfDay, subDays } from 'date-fns';
import type { Demo } from './demo';
import { generateIdAt } from './records';

const HISTORY_DAY_COUNT = 14;

const DAILY_ROUTINE = [
  { minuteOfDay: 8 * 60 + 5, doorName: '地库入口' },
  { minuteOfDay: 18 * 60 + 20, doorName: '南门' },
  { minuteOfDay: 18 * 60 + 24, doorName: '6栋2单元门' },
];

const FAILURES = new Map([
  ['2:南门', { result: 'timeout', denialReason: null } as const],
  ['3:地库入口', { result: 'denied', denialReason: 'doorOffline' } as const],
]);

export async function seedOpenEvents({ context, laurel, people }: Demo): Promise<void> {
  const today = startOfDay(TZDate.tz('Asia/Shanghai'));

  for (const { bindingId, userId, compoundId } of [people.owner, people.tenant]) {
    for (let dayOffset = 0; dayOffset < HISTORY_DAY_COUNT; dayOffset += 1) {
      for (const { minuteOfDay, doorName } of DAILY_ROUTINE) {
        const delayMinutes = (dayOffset * 7) % 23;
        const occurredAt = new Date(
          addMinutes(subDays(today, dayOffset), minuteOfDay + delayMinutes),
        );
        if (occurredAt > context.clock.now()) continue;

        await context.database
          .insertInto('openEvents')
          .values({
            id: await generateIdAt(context, occurredAt),
            compoundId,
            doorId: laurel.getDoorId(doorName),
            bindingId,
            requesterId: userId,
            requestId: randomUUID(),
            method: 'tap',
            result: 'ok',
            occurredAt,
            ...FAILURES.get(`${dayOffset}:${doorName}`),
          })
          .execute();
      }
    }
  }
}
