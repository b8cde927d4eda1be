import { listCards } from '@homeward/server/features/cards/repository';
import { enrollFob, reviewIdCard, submitIdCard } from '@homeward/server/features/cards/service';
import { setHealthCode } from '@homeward/server/features/health-codes/service';
import { blockPerson, saveAllowEntry } from '@homeward/server/features/person-lists/service';
import type { Demo } from './demo';
import { getDateInDays } from './people';

/** The ID numbers have a valid checksum and the unassigned area code 990101. */
export const DEMO_CARD_NUMBERS = {
  ownerIdCard: '99010119860412001X',
  familyIdCard: '990101198809230028',
  elderFob: '0004821937',
  carerFob: '0004821960',
};

async function seedPersonLists({ context, laurel, people: { guard } }: Demo): Promise<void> {
  const period = { startDate: getDateInDays(-20), endDate: getDateInDays(70) };
  await saveAllowEntry(context, guard, {
    ...period,
    name: '方桂香',
    note: '1栋王奶奶的护工，每天上午来',
    cardNumber: DEMO_CARD_NUMBERS.carerFob,
    doorIds: ['南门', '1栋1单元门'].map(laurel.getDoorId),
  });
  await saveAllowEntry(context, guard, {
    ...period,
    name: '田小军',
    note: '绿化养护，每周二、周五',
    phoneNumber: '+8613800000031',
    doorIds: ['南门', '东门'].map(laurel.getDoorId),
  });
  await blockPerson(context, guard, {
    name: '推销人员',
    note: '多次尾随进入单元楼上门推销',
    phoneNumber: '+8613800000032',
    endDate: getDateInDays(180),
  });
}

export async function seedCredentials(demo: Demo): Promise<void> {
  const { context } = demo;
  const { owner, family, elder, customerService } = demo.people;

  await submitIdCard(context, owner, DEMO_CARD_NUMBERS.ownerIdCard);
  for (const card of await listCards(context.database, { bindingId: owner.bindingId })) {
    await reviewIdCard(context, customerService, card.id, 'approve');
  }
  await submitIdCard(context, family, DEMO_CARD_NUMBERS.familyIdCard);
  await enrollFob(context, customerService, elder.bindingId, DEMO_CARD_NUMBERS.elderFob);
  await setHealthCode(context, customerService, owner.bindingId, {
    status: 'green',
    endDate: getDateInDays(14),
  });
  await seedPersonLists(demo);
}
