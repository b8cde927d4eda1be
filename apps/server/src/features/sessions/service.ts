import { subDays, subHours } from 'date-fns';
import type { Context } from '../../context';
import { generateToken, hashToken } from '../../crypto/tokens';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { Actor, ActorScope, AuthenticatedSession } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { rotateQrKeys } from '../bindings/qr-key-repository';
import { resolveBindingStatus } from '../bindings/rules';
import {
  deleteSessionsUnusedSince,
  deleteUserSession,
  findSessionBinding,
  findSessionRow,
  insertSession,
  updateLastUsedAt,
} from './repository';

const MAX_IDLE_DAYS = 180;
/** `lastUsedAt` is written at most this often, so that most requests write nothing. */
const LAST_USED_RESOLUTION_HOURS = 1;

export async function createSession(
  context: Context<'database' | 'clock' | 'realtimeBus'>,
  userId: string,
  deviceName: string | null,
): Promise<string> {
  const sessionToken = generateToken();
  const now = context.clock.now();
  await insertSession(context.database, {
    userId,
    tokenHash: hashToken(sessionToken),
    deviceName,
    createdAt: now,
    lastUsedAt: now,
  });
  publishDataChanged(context, [userId], ['sessions']);
  return sessionToken;
}

/** Records a use of the session, unless it has expired. */
async function resumeSession(
  { database, clock }: Context<'database' | 'clock'>,
  session: { id: string; userId: string; lastUsedAt: Date },
): Promise<AuthenticatedSession | undefined> {
  const now = clock.now();
  if (session.lastUsedAt <= subDays(now, MAX_IDLE_DAYS)) return undefined;

  if (session.lastUsedAt <= subHours(now, LAST_USED_RESOLUTION_HOURS)) {
    await updateLastUsedAt(database, session.id, now);
  }
  return { sessionId: session.id, userId: session.userId };
}

export async function findSession(
  context: Context<'database' | 'clock'>,
  sessionToken: string,
): Promise<AuthenticatedSession | undefined> {
  const session = await findSessionRow(context.database, { tokenHash: hashToken(sessionToken) });
  return session && resumeSession(context, session);
}

export async function findSessionActor(
  context: Context<'database' | 'clock'>,
  sessionToken: string,
  scope: ActorScope,
): Promise<{ session: AuthenticatedSession; actor: Actor } | undefined> {
  const row = await findSessionBinding(context.database, hashToken(sessionToken), scope);
  if (!row) return undefined;
  const { sessionId: id, lastUsedAt, ...binding } = row;
  const session = await resumeSession(context, { id, lastUsedAt, userId: binding.userId });
  return session && { session, actor: resolveBindingStatus(binding, context.clock.now()) };
}

/** Also rotates the user's QR keys, which the revoked phone could otherwise keep using offline. */
export function revokeSession(
  context: Context<'database' | 'realtimeBus'>,
  { userId, sessionId }: AuthenticatedSession,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    if (!(await deleteUserSession(transaction.database, userId, sessionId))) {
      throw new ApiError('notFound', `The caller has no session with sessionId ${sessionId}`);
    }
    await rotateQrKeys(transaction.database, userId);
    transaction.realtimeBus.publishMessage({ kind: 'sessionRevoked', userId, sessionId });
    publishDataChanged(transaction, [userId], ['sessions', 'credentials']);
  });
}

export function deleteExpiredSessions({
  database,
  clock,
}: Context<'database' | 'clock'>): Promise<void> {
  return deleteSessionsUnusedSince(database, subDays(clock.now(), MAX_IDLE_DAYS));
}
