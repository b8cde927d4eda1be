import { randomUUID } from 'node:crypto';
import { insertPastOpenEvent } from '@homeward/server/features/access/open-event-repository';
import { issuePassword } from '@homeward/server/features/passwords/service';
import { insertPass } from '@homeward/server/features/visitor-passes/repository';
import { addHours, addMinutes, startOfHour } from 'date-fns';
import type { Demo } from './demo';

const PASSES = [
  {
    visitorName: '空调维修',
    startHourOffset: -120,
    durationHours: 4,
    maxUseCount: 4,
    usedCount: 2,
  },
  { visitorName: '外卖快递', startHourOffset: -22, durationHours: 2, maxUseCount: 2, usedCount: 2 },
  { visitorName: '爸爸妈妈', startHourOffset: 24, durationHours: 8, maxUseCount: 10, usedCount: 0 },
  { visitorName: '家政保洁', startHourOffset: -1, durationHours: 9, maxUseCount: 4, usedCount: 1 },
];

export async function seedVisitorPasses({
  context,
  laurel,
  people: { owner },
}: Demo): Promise<void> {
  const { bindingId, compoundId, residenceId } = owner;
  if (!residenceId) throw new Error('The demo owner has no residenceId');
  const doorIds = ['南门', '6栋2单元门'].map(laurel.getDoorId);

  for (const { startHourOffset, durationHours, ...pass } of PASSES) {
    const startsAt = addHours(startOfHour(context.clock.now()), startHourOffset);
    const period = { startsAt, endsAt: addHours(startsAt, durationHours) };
    const { id: passId } = await insertPass(
      context.database,
      { ...pass, ...period, bindingId },
      doorIds,
    );
    await issuePassword(context, residenceId, { passId });

    for (const [index, doorId] of doorIds.slice(0, pass.usedCount).entries()) {
      const occurredAt = addMinutes(startsAt, 36 + 3 * index);
      await insertPastOpenEvent(context.database, {
        compoundId,
        doorId,
        passId,
        hostBindingId: bindingId,
        isHostNotified: true,
        requesterId: doorId,
        requestId: randomUUID(),
        method: 'qr',
        result: 'ok',
        occurredAt,
      });
    }
  }
}
