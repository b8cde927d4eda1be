import type { callRecordSchema, IncomingCall } from '@homeward/contracts/calls';
import type { Page, PageQuery } from '@homeward/contracts/common';
import { addMilliseconds } from 'date-fns';
import type { z } from 'zod';
import type { Context } from '../../context';
import { mapPage } from '../../database/pagination';
import { ApiError, requireFound } from '../../http/api-error';
import {
  type CallContext,
  changeCall,
  endCall,
  retractRingNotifications,
} from './lifecycle-service';
import { markDeclined } from './participant-repository';
import { type Call, findCall, listLiveCallsOfUser, listPastCalls, updateCall } from './repository';
import {
  CONVERSATION_TIMEOUT_MS,
  END_AFTER_OPEN_MS,
  getCallOutcome,
  isInCall,
  type Participant,
} from './rules';
import { toIncomingCall } from './views';

interface Callee {
  callId: string;
  userId: string;
}

function requireParticipant({ id: callId, participants }: Call, userId: string): Participant {
  return requireFound(
    participants.find((participant) => participant.userId === userId),
    { callId },
  );
}

export async function listIncomingCalls(
  context: CallContext,
  userId: string,
): Promise<IncomingCall[]> {
  const calls = await listLiveCallsOfUser(context.database, userId);
  return calls.map((call) => toIncomingCall(context, call, requireParticipant(call, userId)));
}

/** The first phone wins. A later one gets the call back with the winner's `answeredByPeerId`. */
export async function answerCall(
  context: CallContext,
  { callId, userId }: Callee,
  peerId: string,
): Promise<IncomingCall> {
  const answeredCall = await changeCall(context, callId, async (transaction, call) => {
    const now = transaction.clock.now();
    const participant = requireParticipant(call, userId);
    if (call.status !== 'ringing' || !isInCall(call, participant, now)) return;

    await updateCall(transaction.database, callId, {
      status: 'connected',
      answeredByBindingId: participant.bindingId,
      answeredByPeerId: peerId,
      expiresAt: addMilliseconds(now, CONVERSATION_TIMEOUT_MS),
    });
    await retractRingNotifications(transaction, callId);
  });
  return toIncomingCall(context, answeredCall, requireParticipant(answeredCall, userId));
}

/** Hangs up on the phone that answered, and declines on any other. The last decline ends the call. */
export async function leaveCall(
  context: CallContext,
  callee: Callee,
  peerId: string,
): Promise<void> {
  await changeCall(context, callee.callId, async (transaction, call) => {
    const participant = requireParticipant(call, callee.userId);
    if (call.answeredByBindingId === participant.bindingId && call.answeredByPeerId === peerId)
      return endCall(transaction, call);
    if (call.status !== 'ringing') return;

    await markDeclined(transaction.database, callee);
    participant.hasDeclined = true;
    if (call.participants.every(({ hasDeclined }) => hasDeclined)) await endCall(transaction, call);
  });
}

export async function requireLiveCallAtDoor(
  { database, clock }: Context<'database' | 'clock'>,
  { callId, userId }: Callee,
  doorId: string,
): Promise<void> {
  const call = await findCall(database, callId);
  const participant = call?.participants.find((candidate) => candidate.userId === userId);
  if (call?.doorId !== doorId || !participant || !isInCall(call, participant, clock.now())) {
    throw new ApiError(
      'callEnded',
      `The caller is not in a live call with callId ${callId} at doorId ${doorId}`,
    );
  }
}

export async function recordDoorOpened(context: CallContext, callId: string): Promise<void> {
  await changeCall(context, callId, async (transaction, call) => {
    const expiresAt =
      call.status === 'ringing'
        ? addMilliseconds(transaction.clock.now(), END_AFTER_OPEN_MS)
        : call.expiresAt;
    await updateCall(transaction.database, callId, { isDoorOpened: true, expiresAt });
    await retractRingNotifications(transaction, callId);
  });
}

export async function listCallRecords(
  { database }: Context<'database'>,
  bindingId: string,
  pageQuery: PageQuery,
): Promise<Page<z.output<typeof callRecordSchema>>> {
  return mapPage(await listPastCalls(database, bindingId, pageQuery), (call) => ({
    ...call,
    outcome: getCallOutcome(call, bindingId),
    hasSnapshot: call.snapshotPhotoId !== null,
  }));
}

/** Only the people whom a call rang can see its snapshot. */
export async function requireSnapshotPhotoId(
  { database }: Context<'database'>,
  { callId, userId }: Callee,
): Promise<string> {
  const call = requireFound(await findCall(database, callId), { callId });
  requireParticipant(call, userId);
  return requireFound(call.snapshotPhotoId ?? undefined, { callId });
}
