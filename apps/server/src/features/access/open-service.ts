import { setTimeout as sleep } from 'node:timers/promises';
import type { DenialReason, OpenMethod } from '@homeward/contracts/access';
import { subSeconds } from 'date-fns';
import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import type { DoorCommandResult } from '../../ports/door-controller';
import type { ControlledDoor } from '../doors/controller-repository';
import { sendOpenCommand } from '../doors/controller-service';
import type { OpenDeadline } from './deadline';
import {
  getEventOfRequest,
  insertOpenEvent,
  type RequestKey,
  timeOutPendingEvents,
  updateOpenResult,
} from './open-event-repository';
import { type AccessRequest, evaluateAccess } from './rules';

const RESULT_POLL_INTERVAL_MS = 50;
const ABANDONED_EVENT_AGE_SECONDS = 15;

type CommandOutcome = 'ok' | 'failed' | 'timeout';

const COMMAND_OUTCOMES: Record<DoorCommandResult, CommandOutcome> = {
  accepted: 'ok',
  rejected: 'failed',
  authenticationFailed: 'failed',
  unreachable: 'failed',
  timeout: 'timeout',
};

export type OpenContext = Context<'database' | 'clock' | 'keyring' | 'doorController' | 'logger'>;

export type OpenOutcome =
  { result: CommandOutcome } | { result: 'denied'; denialReason: DenialReason };

interface OpenAttempt extends AccessRequest, RequestKey {
  door: ControlledDoor;
  method: OpenMethod;
  deadline: OpenDeadline;
}

/** Answers a repeated request. Its first copy can still be in progress on another instance. */
async function waitForFirstOutcome(
  context: OpenContext,
  attempt: OpenAttempt,
): Promise<OpenOutcome> {
  while (attempt.deadline.isClientWaiting()) {
    const { doorId, result, denialReason } = await getEventOfRequest(context.database, attempt);
    if (doorId !== attempt.door.id) {
      throw new ApiError(
        'requestIdReused',
        `requestId ${attempt.requestId} belongs to another door`,
      );
    }
    if (denialReason) return { result: 'denied', denialReason };
    if (result !== 'pending' && result !== 'denied') return { result };
    await sleep(RESULT_POLL_INTERVAL_MS);
  }
  return { result: 'timeout' };
}

/**
 * Commits the open event before it sends the command, so every command has an event. Only the
 * request that inserted the event sends a command, and nothing sends it again.
 */
export async function openDoor(context: OpenContext, attempt: OpenAttempt): Promise<OpenOutcome> {
  const { door, deadline } = attempt;
  const occurredAt = context.clock.now();
  const denialReason = evaluateAccess(attempt, occurredAt);

  const event = await insertOpenEvent(context.database, {
    compoundId: door.compoundId,
    doorId: door.id,
    bindingId: attempt.binding?.id ?? null,
    requesterId: attempt.requesterId,
    requestId: attempt.requestId,
    method: attempt.method,
    result: denialReason ? 'denied' : 'pending',
    denialReason,
    occurredAt,
  });
  if (!event) return waitForFirstOutcome(context, attempt);
  if (denialReason) return { result: 'denied', denialReason };

  const result = deadline.isClientWaiting()
    ? COMMAND_OUTCOMES[await sendOpenCommand(context, door, deadline.signal)]
    : 'failed';
  await updateOpenResult(context.database, event.id, result);
  return { result };
}

/** Closes the events of requests whose server instance died before it recorded a result. */
export function timeOutAbandonedEvents({
  database,
  clock,
}: Context<'database' | 'clock'>): Promise<void> {
  return timeOutPendingEvents(database, subSeconds(clock.now(), ABANDONED_EVENT_AGE_SECONDS));
}
