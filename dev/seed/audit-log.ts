import type { AuditAction } from '@homeward/contracts/audit-entries';
import { insertAuditEntry } from '@homeward/server/features/audit-log/repository';
import { subHours } from 'date-fns';
import type { Demo } from './demo';
import { generateIdAt } from './records';

const ENTRY_INTERVAL_HOURS = 7;

type EntryPlan = [
  actor: { userId: string },
  action: AuditAction,
  subjectId: string,
  details?: object,
];

export async function seedAuditLog({ context, laurel, people }: Demo): Promise<void> {
  const { admin, customerService, guard, elder, tenant } = people;
  const { compoundId } = laurel;
  const plans: EntryPlan[] = [
    [customerService, 'applicationApproved', tenant.bindingId],
    [admin, 'doorUpdated', laurel.getDoorId('东门')],
    [customerService, 'cardEnrolled', elder.bindingId],
    [admin, 'staffAdded', guard.bindingId, { staffRoles: ['guard'] }],
    [customerService, 'careFlagSaved', elder.bindingId],
    [admin, 'defaultDoorsChanged', laurel.getDoorId('地库入口')],
    [admin, 'mapUpdated', compoundId],
  ];

  for (const [index, [actor, action, subjectId, details = {}]] of plans.entries()) {
    const occurredAt = subHours(context.clock.now(), 1 + index * ENTRY_INTERVAL_HOURS);
    await insertAuditEntry(context.database, {
      id: await generateIdAt(context, occurredAt),
      compoundId,
      actorUserId: actor.userId,
      action,
      subjectId,
      details: JSON.stringify(details),
      occurredAt,
    });
  }
}
