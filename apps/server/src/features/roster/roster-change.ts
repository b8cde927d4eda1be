import type { AuditAction } from '@homeward/contracts/audit-entries';
import pg from 'pg';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { recordAuditEntry } from '../audit-log/service';
import { listStaffUserIds } from '../bindings/actor-repository';
import { lockCompound } from '../compounds/repository';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

export type RosterContext = Context<'database' | 'clock' | 'realtimeBus'>;

export async function publishRosterChanged(
  transaction: RosterContext,
  compoundId: string,
): Promise<void> {
  const staffUserIds = await listStaffUserIds(transaction.database, compoundId, [
    'customerService',
    'finance',
  ]);
  publishDataChanged(transaction, staffUserIds, ['roster', 'applications', 'residents']);
}

function translateConstraintError(error: unknown): unknown {
  if (!(error instanceof pg.DatabaseError)) return error;
  if (error.code === UNIQUE_VIOLATION)
    return new ApiError('addressAlreadyExists', 'The roster already has this name or roomNumber');
  if (error.code === FOREIGN_KEY_VIOLATION)
    return new ApiError('addressInUse', `Rows of ${error.table} refer to this address`);
  return error;
}

/** Runs `operation` in a transaction, one per compound at a time, and audits the record that it returns. */
export async function changeRoster(
  context: RosterContext,
  admin: Actor,
  action: AuditAction,
  operation: (database: Database) => Promise<{ id: string }>,
): Promise<{ id: string }> {
  try {
    return await runTransaction(context, async (transaction) => {
      await lockCompound(transaction.database, admin.compoundId);
      const subject = await operation(transaction.database);
      await recordAuditEntry(transaction, admin, { action, subjectId: subject.id });
      await publishRosterChanged(transaction, admin.compoundId);
      return subject;
    });
  } catch (error) {
    throw translateConstraintError(error);
  }
}
