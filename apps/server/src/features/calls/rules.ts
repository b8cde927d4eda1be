import type { CallRecord, CallStatus } from '@homeward/contracts/calls';

export const ESCALATION_DELAY_MS = 30_000;
export const RING_TIMEOUT_MS = 60_000;
export const CONVERSATION_TIMEOUT_MS = 180_000;
/** Lets every screen show that the door opened before an unanswered call ends. */
export const END_AFTER_OPEN_MS = 3_000;

interface CallState {
  status: CallStatus;
  expiresAt: Date;
  answeredByBindingId: string | null;
}

export interface Participant {
  userId: string;
  bindingId: string;
  isStaff: boolean;
  hasDeclined: boolean;
}

export function getCallStatus({ status, expiresAt }: CallState, now: Date): CallStatus {
  return now >= expiresAt ? 'ended' : status;
}

/** Whether the participant may exchange media with the gate unit and open its door. */
export function isInCall(call: CallState, participant: Participant, now: Date): boolean {
  const status = getCallStatus(call, now);
  if (status === 'ringing') return !participant.hasDeclined;
  return status === 'connected' && call.answeredByBindingId === participant.bindingId;
}

export interface CallResult {
  isDoorOpened: boolean;
  hasDeclined: boolean;
  answeredByBindingId: string | null;
}

export function getCallOutcome(call: CallResult, bindingId: string): CallRecord['outcome'] {
  if (call.isDoorOpened) return 'opened';
  if (call.answeredByBindingId)
    return call.answeredByBindingId === bindingId ? 'answered' : 'answeredElsewhere';
  return call.hasDeclined ? 'declined' : 'missed';
}
