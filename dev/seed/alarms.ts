import { randomUUID } from 'node:crypto';
import { insertAlarm } from '@homeward/server/features/alarms/repository';
import { insertContact } from '@homeward/server/features/emergency-contacts/repository';
import { addMinutes, addSeconds, subHours } from 'date-fns';
import type { Demo } from './demo';
import { generateIdAt } from './records';

/** All are closed, because an open alarm would ring on every staff phone. */
const PAST_ALARMS = [
  {
    sender: 'owner',
    ageHours: 27,
    type: 'fire',
    outcome: 'resolved',
    closingNote: '楼道纸箱冒烟，已扑灭并清理。',
  },
  {
    sender: 'elder',
    ageHours: 100,
    type: 'medical',
    outcome: 'handedOver',
    closingNote: '老人头晕，已陪同等候 120 送医。',
  },
  {
    sender: 'owner',
    ageHours: 103,
    type: 'other',
    outcome: 'falseAlarm',
    closingNote: '电话核实，是孩子误按。',
  },
] as const;

export async function seedAlarms({ context, people }: Demo): Promise<void> {
  const { database, clock } = context;
  await insertContact(database, {
    bindingId: people.owner.bindingId,
    contactBindingId: people.family.bindingId,
  });

  for (const { sender, ageHours, ...alarm } of PAST_ALARMS) {
    const { bindingId, compoundId } = people[sender];
    const createdAt = subHours(clock.now(), ageHours);
    await insertAlarm(database, {
      ...alarm,
      id: await generateIdAt(context, createdAt),
      bindingId,
      compoundId,
      requestId: randomUUID(),
      status: 'closed',
      notifiedStaffCount: 2,
      notifiedContactCount: sender === 'owner' ? 1 : 0,
      createdAt,
      acceptedAt: addSeconds(createdAt, 9),
      acceptedByUserId: people.guard.userId,
      closedAt: addMinutes(createdAt, 14),
      closedByUserId: people.guard.userId,
    });
  }
}
