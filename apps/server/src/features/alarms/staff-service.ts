import { ALARM_ESCALATION_DELAY_MS, type AlarmClosure } from '@homeward/contracts/alarms';
import { subMilliseconds } from 'date-fns';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { type NewNotification, notifyUsers } from '../notifications/service';
import {
  buildAlarmAccepted,
  buildAlarmClosed,
  buildAlarmEscalated,
  buildCallPrompt,
} from './messages';
import { type AlarmRow, claimUnacceptedAlarms, getAlarmRow, updateAlarm } from './repository';
import {
  type AlarmContext,
  listRecipients,
  publishAlarmChanged,
  requireLockedOpenAlarm,
} from './service';

async function requireAlarmToHandle(
  transaction: AlarmContext,
  staff: Actor,
  alarmId: string,
): Promise<AlarmRow> {
  const alarm = await requireLockedOpenAlarm(transaction, staff.userId, alarmId);
  if (alarm.canHandle && alarm.compoundId === staff.compoundId) return alarm;
  throw new ApiError('forbidden', `Binding ${staff.bindingId} cannot handle alarm ${alarmId}`);
}

/** Notifies the sender and their contacts, and refreshes the staff's apps. */
async function reportProgress(
  transaction: AlarmContext,
  alarmId: string,
  buildContent: (alarm: AlarmRow) => NewNotification,
): Promise<void> {
  const alarm = await getAlarmRow(transaction.database, alarmId);
  const recipients = await listRecipients(transaction, alarm);
  await notifyUsers(
    transaction,
    [...recipients.sender, ...recipients.contacts],
    buildContent(alarm),
  );
  publishAlarmChanged(transaction, recipients);
}

export function acceptAlarm(context: AlarmContext, staff: Actor, alarmId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const alarm = await requireAlarmToHandle(transaction, staff, alarmId);
    if (alarm.acceptedByUserId === staff.userId) return;
    if (alarm.status === 'accepted') {
      throw new ApiError('alarmAlreadyAccepted', `Another user has accepted alarm ${alarmId}`);
    }
    await updateAlarm(transaction.database, alarmId, {
      status: 'accepted',
      acceptedAt: context.clock.now(),
      acceptedByUserId: staff.userId,
    });
    await reportProgress(transaction, alarmId, buildAlarmAccepted);
  });
}

export function closeAlarm(
  context: AlarmContext,
  staff: Actor,
  alarmId: string,
  { outcome, note }: AlarmClosure,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await requireAlarmToHandle(transaction, staff, alarmId);
    await updateAlarm(transaction.database, alarmId, {
      status: 'closed',
      closedAt: context.clock.now(),
      closedByUserId: staff.userId,
      outcome,
      closingNote: note,
    });
    await reportProgress(transaction, alarmId, buildAlarmClosed);
  });
}

/** Reads its deadlines from the database, so a restart or a killed instance loses none. */
export function escalateUnacceptedAlarms(context: AlarmContext): Promise<void> {
  const now = context.clock.now();
  const createdBefore = subMilliseconds(now, ALARM_ESCALATION_DELAY_MS);
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    for (const { id } of await claimUnacceptedAlarms(database, { now, createdBefore })) {
      const alarm = await getAlarmRow(database, id);
      const recipients = await listRecipients(transaction, alarm);
      const { sender, staff, contacts } = recipients;
      await updateAlarm(database, id, { notifiedStaffCount: staff.length });
      await notifyUsers(transaction, staff, buildAlarmEscalated(alarm), 'urgent');
      await notifyUsers(transaction, [...sender, ...contacts], buildCallPrompt(alarm), 'urgent');
      publishAlarmChanged(transaction, recipients);
    }
  });
}
