import type { AuditAction } from '@homeward/contracts/audit-entries';
import type { Context } from '../../context';
import type { Actor } from '../../http/authorization';
import { insertAuditEntry } from './repository';

interface AuditEntry {
  action: AuditAction;
  subjectId: string;
  /** IDs and settings only. Names and phone numbers would outlive an account's deletion. */
  details?: object;
}

/** Call it in the transaction of the change that it records. */
export async function recordAuditEntry(
  { database, clock }: Context<'database' | 'clock'>,
  actor: Actor,
  { action, subjectId, details = {} }: AuditEntry,
): Promise<void> {
  await insertAuditEntry(database, {
    compoundId: actor.compoundId,
    actorUserId: actor.userId,
    action,
    subjectId,
    details: JSON.stringify(details),
    occurredAt: clock.now(),
  });
}
