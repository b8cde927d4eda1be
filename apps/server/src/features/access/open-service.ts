import { setTimeout as sleep } from 'node:timers/promises';
import type { DenialReason, OpenMethod } from '@homeward/contracts/access';
import { subSeconds } from 'date-fns';
import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import type { ControlledDoor, DoorCommandResult } from '../../ports/door-controller';
import { sendOpenCommand } from '../doors/controller-service';
import { releaseEntry, reserveEntry } from '../visitor-passes/entry-repository';
import type { OpenDeadline } from './deadline';
import {
  getEventOfRequest,
  insertOpenEvent,
  insertPastOpenEvent,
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
  unsupported: 'failed',
  authenticationFailed: 'failed',
  unreachable: 'failed',
  timeout: 'timeout',
};

export type OpenContext = Context<'database' | 'clock' | 'keyring' | 'doorController' | 'logger'>;

export type OpenOutcome =
  { result: CommandOutcome } | { result: 'denied'; denialReason: DenialReason };

interface Attempt extends AccessRequest, RequestKey {
  door: ControlledDoor;
  method: OpenMethod;
}

interface OpenAttempt extends Attempt {
  deadline: OpenDeadline;
  /** True for a face terminal, which opens its own lock when the response allows it. */
  isOpenedByReader?: boolean;
}

type HolderColumns = Record<
  'bindingId' | 'passId' | 'hostBindingId' | 'personEntryId',
  string | null
>;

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

function getHolderColumns(holder: Holder | undefined): HolderColumns {
  return {
    bindingId: holder?.kind === 'binding' ? holder.id : null,
    passId: holder?.kind === 'visitorPass' ? holder.id : null,
    hostBindingId: holder?.kind === 'visitorPass' ? holder.bindingId : null,
    personEntryId: holder?.kind === 'allowListEntry' ? holder.id : null,
  };
}

function getAttemptColumns({
  door,
  holder,
  method,
  requesterId,
  requestId,
}: Attempt): HolderColumns &
  RequestKey & { compoundId: string; doorId: string; method: OpenMethod } {
  const { id: doorId, compoundId } = door;
  return { ...getHolderColumns(holder), compoundId, doorId, method, requesterId, requestId };
}

async function releaseLock(
  context: OpenContext,
  { door, deadline, isOpenedByReader }: OpenAttempt,
): Promise<CommandOutcome> {
  if (!deadline.isClientWaiting()) return 'failed';
  if (isOpenedByReader) return 'ok';
  return COMMAND_OUTCOMES[await sendOpenCommand(context, door, deadline.signal)];
}

/** Reserves a visitor's entry first, and returns it if the door certainly did not open. */
async function admitHolder(context: OpenContext, attempt: OpenAttempt): Promise<OpenOutcome> {
  const { passId } = getHolderColumns(attempt.holder);
  if (passId && !(await reserveEntry(context.database, passId)))
    return { result: 'denied', denialReason: 'passLimitReached' };

  const result = await releaseLock(context, attempt);
  if (passId && result === 'failed') await releaseEntry(context.database, passId);
  return { result };
}

/**
 * Commits the open event before it sends the command, so every command has an event. Only the
 * request that inserted the event sends a command, and nothing sends it again.
 */
export async function openDoor(context: OpenContext, attempt: OpenAttempt): Promise<OpenOutcome> {
  const occurredAt = context.clock.now();
  const denialReason = evaluateAccess(attempt, occurredAt);

  const event = await insertOpenEvent(context.database, {
    ...getAttemptColumns(attempt),
    result: denialReason ? 'denied' : 'pending',
    denialReason,
    occurredAt,
  });
  if (!event) return waitForFirstOutcome(context, attempt);
  if (denialReason) return { result: 'denied', denialReason };

  const outcome = await admitHolder(context, attempt);
  await updateOpenResult(context.database, { id: event.id, denialReason: null, ...outcome });
  return outcome;
}

/** Logs what a reader did while it could not reach the server. It opens nothing. */
export function logOfflineAttempt(
  { database }: Context<'database'>,
  attempt: Attempt & { occurredAt: Date; hasOpened: boolean },
): Promise<void> {
  const outcome: OpenOutcome = attempt.hasOpened
    ? { result: 'ok' }
    : { result: 'denied', denialReason: 'doorOffline' };
  const { occurredAt } = attempt;
  return insertPastOpenEvent(database, { ...getAttemptColumns(attempt), ...outcome, occurredAt });
}

/** Closes the events of requests whose server instance died before it recorded a result. */
export function timeOutAbandonedEvents({
  database,
  clock,
}: Context<'database' | 'clock'>): Promise<void> {
  return timeOutPendingEvents(database, subSeconds(clock.now(), ABANDONED_EVENT_AGE_SECONDS));
}
