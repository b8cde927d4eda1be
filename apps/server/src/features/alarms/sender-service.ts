import type { AlarmRequest, AlarmUpdate } from '@homeward/contracts/alarms';
import type { Position } from '@homeward/contracts/maps';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { getCompoundMap } from '../maps/repository';
import { notifyUsers } from '../notifications/service';
import { buildAlarmRaised, buildMistakeReported } from './messages';
import {
  type AlarmRow,
  getAlarmOfRequest,
  getAlarmRow,
  insertAlarm,
  updateAlarm,
} from './repository';
import { type AlarmLocation, locateAlarm } from './rules';
import {
  type AlarmContext,
  listRecipients,
  publishAlarmChanged,
  requireLockedOpenAlarm,
} from './service';

async function resolveLocation(
  { database }: AlarmContext,
  compoundId: string,
  position: Position | undefined,
): Promise<AlarmLocation | undefined> {
  return position && locateAlarm(position, await getCompoundMap(database, compoundId));
}

/** A repeated `requestId` returns the first alarm and notifies nobody. */
export function raiseAlarm(
  context: AlarmContext,
  { compoundId, bindingId, userId }: Actor,
  { requestId, type, position }: AlarmRequest,
): Promise<{ id: string }> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const recipients = await listRecipients(transaction, {
      compoundId,
      bindingId,
      senderUserId: userId,
      escalatedAt: null,
    });
    const insertedAlarm = await insertAlarm(database, {
      compoundId,
      bindingId,
      requestId,
      type,
      ...(await resolveLocation(transaction, compoundId, position)),
      notifiedStaffCount: recipients.staff.length,
      notifiedContactCount: recipients.contacts.length,
      createdAt: clock.now(),
    });
    if (!insertedAlarm) return getAlarmOfRequest(database, { bindingId, requestId });

    const alarm = await getAlarmRow(database, insertedAlarm.id);
    await notifyUsers(transaction, recipients.staff, buildAlarmRaised(alarm, 'staff'), 'urgent');
    await notifyUsers(
      transaction,
      recipients.contacts,
      buildAlarmRaised(alarm, 'resident'),
      'urgent',
    );
    publishAlarmChanged(transaction, recipients);
    return alarm;
  });
}

async function requireOwnAlarm(
  transaction: AlarmContext,
  userId: string,
  alarmId: string,
): Promise<AlarmRow> {
  const alarm = await requireLockedOpenAlarm(transaction, userId, alarmId);
  if (alarm.isOwn) return alarm;
  throw new ApiError('forbidden', `The caller is not the sender of alarm ${alarmId}`);
}

export function updateOwnAlarm(
  context: AlarmContext,
  userId: string,
  alarmId: string,
  { type, position }: AlarmUpdate,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const alarm = await requireOwnAlarm(transaction, userId, alarmId);
    await updateAlarm(transaction.database, alarmId, {
      type: type ?? alarm.type,
      ...(await resolveLocation(transaction, alarm.compoundId, position)),
    });
    publishAlarmChanged(transaction, await listRecipients(transaction, alarm));
  });
}

/** The alarm stays open, because the sender may be acting under duress. */
export function reportMistake(
  context: AlarmContext,
  userId: string,
  alarmId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const alarm = await requireOwnAlarm(transaction, userId, alarmId);
    if (alarm.mistakeReportedAt) return;

    await updateAlarm(transaction.database, alarmId, { mistakeReportedAt: context.clock.now() });
    const recipients = await listRecipients(transaction, alarm);
    await notifyUsers(transaction, recipients.staff, buildMistakeReported(alarm, 'staff'));
    await notifyUsers(transaction, recipients.contacts, buildMistakeReported(alarm, 'resident'));
    publishAlarmChanged(transaction, recipients);
  });
}
