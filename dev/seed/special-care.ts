import { addHours, subDays, subHours } from 'date-fns';
import type { Demo } from './demo';
import { generateIdAt } from './records';

export async function seedSpecialCare({ context, people }: Demo): Promise<void> {
  const { database, clock } = context;
  const { bindingId, compoundId } = people.elder;
  const createdAt = subDays(clock.now(), 6);
  const closedAt = addHours(createdAt, 1);

  await database
    .insertInto('careFlags')
    .values({
      bindingId,
      compoundId,
      status: 'active',
      note: '82 岁，独居，有高血压，行走需要助行器。',
      checkPeriodHours: 24,
      periodStartedAt: closedAt,
      lastCheckInAt: subHours(clock.now(), 9),
    })
    .execute();
  await database
    .insertInto('welfareChecks')
    .values({
      id: await generateIdAt(context, createdAt),
      bindingId,
      compoundId,
      createdAt,
      closedAt,
      closedByUserId: people.customerService.userId,
      closingNote: '已上门，王阿姨一切都好，是手机忘了充电。',
    })
    .execute();
}
