import { subMilliseconds } from 'date-fns';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { requireFound } from '../../http/api-error';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { listStaffMembers } from '../bindings/actor-repository';
import { notifyUsers, retractNotifications } from '../notifications/service';
import { buildIncomingCall, buildMissedCall, getRingingPath } from './messages';
import { insertParticipants, type Recipient } from './participant-repository';
import { type Call, findCall, listOverdueCalls, lockCall, updateCall } from './repository';
import { ESCALATION_DELAY_MS, getCallStatus } from './rules';
import { toGateCall, toIncomingCall } from './views';

export type CallContext = Context<'database' | 'clock' | 'config' | 'realtimeBus'>;

/** The events carry the call itself, so that a phone rings without another request. */
async function publishCall(transaction: CallContext, callId: string): Promise<Call> {
  const { database, realtimeBus } = transaction;
  const call = requireFound(await findCall(database, callId), { callId });

  realtimeBus.publishMessage({
    kind: 'event',
    userIds: [call.gateUnitId],
    event: { type: 'gateCallChanged', call: toGateCall(transaction, call) },
  });
  for (const participant of call.participants) {
    realtimeBus.publishMessage({
      kind: 'event',
      userIds: [participant.userId],
      event: { type: 'incomingCallChanged', call: toIncomingCall(transaction, call, participant) },
    });
  }
  return call;
}

/** Runs `applyChange` with the call locked, then publishes the call. */
export function changeCall(
  context: CallContext,
  callId: string,
  applyChange: (transaction: CallContext, call: Call) => Promise<void>,
): Promise<Call> {
  return runTransaction(context, async (transaction) => {
    await applyChange(
      transaction,
      requireFound(await lockCall(transaction.database, callId), { callId }),
    );
    return publishCall(transaction, callId);
  });
}

export async function ringRecipients(
  transaction: CallContext,
  call: Call,
  recipients: Recipient[],
  audience: 'resident' | 'staff',
): Promise<void> {
  const userIds = await insertParticipants(transaction.database, call.id, recipients);
  await notifyUsers(transaction, userIds, buildIncomingCall(call, audience), 'promptFallback');
}

export async function ringGuards(transaction: CallContext, call: Call): Promise<void> {
  await updateCall(transaction.database, call.id, { isEscalated: true });
  await ringRecipients(
    transaction,
    call,
    await listStaffMembers(transaction.database, call.compoundId, ['guard']),
    'staff',
  );
}

/** Also cancels the emails that are still unsent. */
export async function retractRingNotifications(
  transaction: CallContext,
  callId: string,
): Promise<void> {
  await retractNotifications(
    transaction,
    getRingingPath(callId, 'resident'),
    getRingingPath(callId, 'staff'),
  );
}

export async function endCall(transaction: CallContext, call: Call): Promise<void> {
  if (call.status === 'ended') return;
  await updateCall(transaction.database, call.id, { status: 'ended' });
  await retractRingNotifications(transaction, call.id);
  publishDataChanged(
    transaction,
    call.participants.map(({ userId }) => userId),
    ['callHistory', 'notifications'],
  );

  if (call.status === 'ringing' && !call.isDoorOpened) {
    const absentResidents = call.participants.filter(
      ({ isStaff, hasDeclined }) => !isStaff && !hasDeclined,
    );
    await notifyUsers(
      transaction,
      absentResidents.map(({ userId }) => userId),
      buildMissedCall(call),
    );
  }
}

/** Ends the expired calls, and adds the guards to those that have rung for 30 s. */
export async function advanceLiveCalls(context: CallContext): Promise<void> {
  const now = context.clock.now();
  for (const { id } of await listOverdueCalls(
    context.database,
    now,
    subMilliseconds(now, ESCALATION_DELAY_MS),
  )) {
    await changeCall(context, id, async (transaction, call) => {
      const status = getCallStatus(call, now);
      if (status === 'ended') await endCall(transaction, call);
      if (status === 'ringing' && !call.isDoorOpened) await ringGuards(transaction, call);
    });
  }
}
