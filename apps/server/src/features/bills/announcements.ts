import type { ReminderResult, ReminderScope } from '@homeward/contracts/bills';
import { subHours } from 'date-fns';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import type { Actor } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { recordAuditEntry } from '../audit-log/service';
import { listStaffUserIds } from '../bindings/actor-repository';
import { notifyUsers } from '../notifications/service';
import { type BillEvent, buildBillNotification } from './messages';
import { listPayerUserIds, markReminded } from './payer-repository';
import { findBillRow } from './read-repository';
import { lockLedger } from './repository';

const REMINDER_INTERVAL_HOURS = 24;

export type BillContext = Context<'database' | 'clock' | 'realtimeBus'>;

/** Refreshes the open apps of the payers and of staff. With `event`, it also notifies the payers. */
export async function announceBills(
  transaction: BillContext,
  compoundId: string,
  billIds: string[],
  event?: BillEvent,
): Promise<void> {
  const { database, clock } = transaction;
  const payerUserIds = await listPayerUserIds(database, billIds, clock.now());
  const staffUserIds = await listStaffUserIds(database, compoundId, ['finance', 'customerService']);
  publishDataChanged(transaction, [...payerUserIds, ...staffUserIds], ['bills']);

  const [firstBillId, secondBillId] = billIds;
  if (!event || !firstBillId) return;
  const onlyBill = secondBillId
    ? undefined
    : await findBillRow(database, compoundId, firstBillId, clock.now());
  await notifyUsers(transaction, payerUserIds, buildBillNotification(compoundId, event, onlyBill));
}

/** A bill causes at most one reminder a day. */
export function sendReminders(
  context: BillContext,
  staff: Actor,
  scope: ReminderScope,
): Promise<ReminderResult> {
  const { compoundId } = staff;
  const now = context.clock.now();

  return runTransaction(context, async (transaction) => {
    await lockLedger(transaction.database, compoundId);
    const { billIds, ...result } = await markReminded(
      transaction.database,
      { ...scope, compoundId },
      { now, cutoff: subHours(now, REMINDER_INTERVAL_HOURS) },
    );
    await announceBills(transaction, compoundId, billIds, 'billReminder');
    await recordAuditEntry(transaction, staff, {
      action: 'billRemindersSent',
      subjectId: scope.billId ?? scope.buildingId ?? compoundId,
      details: result,
    });
    return result;
  });
}
