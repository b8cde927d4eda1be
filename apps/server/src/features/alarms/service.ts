import { staffRoleSchema } from '@homeward/contracts/bindings';
import type { Context } from '../../context';
import { ApiError, requireFound } from '../../http/api-error';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { listStaffUserIds } from '../bindings/actor-repository';
import { listContactUserIds } from '../emergency-contacts/repository';
import { type AlarmRow, lockAlarm } from './repository';
import { findVisibleAlarm, type ViewedAlarm } from './viewer-repository';

export type AlarmContext = Context<'database' | 'clock' | 'realtimeBus'>;

/** The IDs of the users who see an alarm's details. The sender is in no other group. */
type Recipients = Record<'sender' | 'staff' | 'contacts', string[]>;

export async function listRecipients(
  { database, clock }: AlarmContext,
  alarm: Pick<AlarmRow, 'compoundId' | 'bindingId' | 'senderUserId' | 'escalatedAt'>,
): Promise<Recipients> {
  const { compoundId, bindingId, senderUserId, escalatedAt } = alarm;
  const staffUserIds = await listStaffUserIds(
    database,
    compoundId,
    escalatedAt ? staffRoleSchema.options : ['guard'],
  );
  return {
    sender: senderUserId ? [senderUserId] : [],
    staff: staffUserIds.filter((userId) => userId !== senderUserId),
    contacts: bindingId ? await listContactUserIds(database, bindingId, clock.now()) : [],
  };
}

export function publishAlarmChanged(context: AlarmContext, recipients: Recipients): void {
  publishDataChanged(context, Object.values(recipients).flat(), ['alarms']);
}

export async function getAlarm(
  { database, clock }: AlarmContext,
  userId: string,
  alarmId: string,
): Promise<ViewedAlarm> {
  const alarm = await findVisibleAlarm(database, { userId, now: clock.now() }, alarmId);
  return requireFound(alarm, { alarmId });
}

export async function requireLockedOpenAlarm(
  transaction: AlarmContext,
  userId: string,
  alarmId: string,
): Promise<ViewedAlarm> {
  await lockAlarm(transaction.database, alarmId);
  const alarm = await getAlarm(transaction, userId, alarmId);
  if (alarm.status === 'closed') throw new ApiError('alarmClosed', `Alarm ${alarmId} is closed`);
  return alarm;
}
