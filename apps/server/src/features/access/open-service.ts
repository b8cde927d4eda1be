import { setTimeout as sleep } from 'node:timers/promises';
import type { DenialReason, OpenMethod } from '@homeward/contracts/access';
import { subSeconds } from 'date-fns';
import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import type { DoorCommandResult } from '../../ports/door-controller';
import type { ControlledDoor } from '../doors/controller-repository';
import { sendOpenCommand } from '../doors/controller-service';
import { releaseEntry, reserveEntry } from '../visitor-passes/entry-repository';
import type { OpenDeadline } from './deadline';
import {
  getEventOfRequest,
  insertOpenEvent,
  type RequestKey,
  timeOutPendingEvents,
  updateOpenResult,
} from './open-event-repository';
import { type AccessRequest, evaluateAccess, type Holder } from './rules';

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

function getHolderColumns(
  holder: Holder | undefined,
): Record<'bindingId' | 'passId' | 'hostBindingId' | 'personEntryId', string | null> {
  return {
    bindingId: holder?.kind === 'binding' ? holder.id : null,
    passId: holder?.kind === 'visitorPass' ? holder.id : null,
    hostBindingId: holder?.kind === 'visitorPass' ? holder.bindingId : null,
    personEntryId: holder?.kind === 'allowListEntry' ? holder.id : null,
  };
}

/** Reserves a visitor's entry first, and returns it if the door certainly did not open. */
async function admitHolder(
  context: OpenContext,
  { door, holder, deadline }: OpenAttempt,
): Promise<OpenOutcome> {
  const { passId } = getHolderColumns(holder);
  if (passId && !(await reserveEntry(context.database, passId)))
    return { result: 'denied', denialReason: 'passLimitReached' };

  const result = deadline.isClientWaiting()
    ? COMMAND_OUTCOMES[await sendOpenCommand(context, door, deadline.signal)]
    : 'failed';
  if (passId && result === 'failed') await releaseEntry(context.database, passId);
  return { result };
}

/**
 * Commits the open event before it sends the command, so every command has an event. Only the
 * request that inserted the event sends a command, and nothing sends it again.
 */
export async function openDoor(context: OpenContext, attempt: OpenAttempt): Promise<OpenOutcome> {
  const { door, holder } = attempt;
  const occurredAt = context.clock.now();
  const denialReason = evaluateAccess(attempt, occurredAt);

  const event = await insertOpenEvent(context.database, {
    compoundId: door.compoundId,
    doorId: door.id,
    ...getHolderColumns(holder),
    requesterId: attempt.requesterId,
    requestId: attempt.requestId,
    method: attempt.method,
    result: denialReason ? 'denied' : 'pending',
    denialReason,
    occurredAt,
  });
  if (!event) return waitForFirstOutcome(context, attempt);
  if (denialReason) return { result: 'denied', denialReason };

  const outcome = await admitHolder(context, attempt);
  await updateOpenResult(context.database, event.id, outcome);
  return outcome;
}

/** Closes the events of requests whose server instance died before it recorded a result. */
export function timeOutAbandonedEvents({
  database,
  clock,
}: Context<'database' | 'clock'>): Promise<void> {
  return timeOutPendingEvents(database, subSeconds(clock.now(), ABANDONED_EVENT_AGE_SECONDS));
}
