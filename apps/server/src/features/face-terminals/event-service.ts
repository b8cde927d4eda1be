import { subDays } from 'date-fns';
import type { Context } from '../../context';
import { areSignaturesEqual } from '../../crypto/signatures';
import { ApiError } from '../../http/api-error';
import type { TerminalEvent } from '../../ports/face-terminal';
import type { OpenDeadline } from '../access/deadline';
import { identifyCredential } from '../access/identification';
import { logOfflineAttempt, type OpenContext, openDoor } from '../access/open-service';
import { findControlledDoor } from '../doors/controller-repository';
import { deriveEventSecret, type Terminal, toTerminal } from './terminal';

const MAX_STORED_EVENT_AGE_DAYS = 30;

/** The request must have the terminal's secret, and come from the terminal's address. */
export async function authenticateTerminal(
  context: Context<'database' | 'keyring'>,
  { doorId, secret, ipAddress }: Record<'doorId' | 'secret' | 'ipAddress', string>,
): Promise<Terminal> {
  const door = await findControlledDoor(context.database, doorId);
  const terminal = door && toTerminal(context, door);
  const isAuthenticated =
    terminal !== undefined &&
    areSignaturesEqual(secret, deriveEventSecret(context, terminal)) &&
    ipAddress.replace(/^::ffff:/, '') === terminal.connection.host;
  if (isAuthenticated) return terminal;
  throw new ApiError('unauthenticated', `The sender is not the terminal of doorId ${doorId}`);
}

/** Falls back to `now` when the terminal's clock is evidently wrong. */
function getStoredEventTime({ occurredAt }: TerminalEvent, now: Date): Date {
  const isPlausible = occurredAt <= now && occurredAt > subDays(now, MAX_STORED_EVENT_AGE_DAYS);
  return isPlausible ? occurredAt : now;
}

/** A resent event receives its first decision. A stored event is logged, and never allowed. */
export async function handleTerminalEvent(
  context: OpenContext & Context<'realtimeBus'>,
  terminal: Terminal,
  event: TerminalEvent,
  deadline: OpenDeadline,
): Promise<{ isAllowed: boolean }> {
  const { credential, isStored, needsDecision } = event;
  // A live event that needs no decision repeats the outcome of one that is already logged.
  if (!credential || !(needsDecision || isStored)) return { isAllowed: false };

  // The event itself shows that the terminal is online, whatever the last health check found.
  const reader = { door: { ...terminal.door, online: true }, requesterId: terminal.door.id };
  const attempt = {
    ...reader,
    ...(await identifyCredential(context, reader, credential)),
    requestId: `${event.serialNumber}-${event.occurredAt.getTime()}`,
  };

  if (isStored) {
    const occurredAt = getStoredEventTime(event, context.clock.now());
    await logOfflineAttempt(context, { ...attempt, occurredAt, hasOpened: event.hasOpened });
    return { isAllowed: false };
  }
  const { result } = await openDoor(context, { ...attempt, deadline, isOpenedByReader: true });
  return { isAllowed: result === 'ok' };
}
