import type { Page, PageQuery } from '@homeward/contracts/common';
import type { Compilable, Expression, Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/database';
import { fetchPage } from '../../database/pagination';
import { type GetParameter, precompileQuery } from '../../database/precompiled-query';
import type { Sessions } from '../../database/schema.generated';
import type { ActorScope } from '../../http/authorization';
import { type ActorRow, selectActors } from '../bindings/actor-repository';

type SessionRow = Selectable<Sessions>;
type SessionBindingRow = ActorRow & { sessionId: string; lastUsedAt: Date };

export async function insertSession(
  database: Database,
  session: Insertable<Sessions>,
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export const findSessionRow = precompileQuery(
  (database, getParameter: GetParameter<{ tokenHash: Buffer }>) =>
    database
      .selectFrom('sessions')
      .select(['id', 'userId', 'lastUsedAt'])
      .where('tokenHash', '=', getParameter('tokenHash')),
);

function selectSessionBinding(
  database: Database,
  tokenHash: Expression<Buffer>,
  scope: ActorScope<Expression<string>>,
): Compilable<SessionBindingRow> {
  return selectActors(database, scope)
    .innerJoin('sessions', 'sessions.userId', 'bindings.userId')
    .select(['sessions.id as sessionId', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash);
}

const findNamedBinding = precompileQuery(
  (database, getParameter: GetParameter<{ tokenHash: Buffer; bindingId: string }>) =>
    selectSessionBinding(database, getParameter('tokenHash'), {
      bindingId: getParameter('bindingId'),
    }),
);

const findStaffBinding = precompileQuery(
  (database, getParameter: GetParameter<{ tokenHash: Buffer; compoundId: string }>) =>
    selectSessionBinding(database, getParameter('tokenHash'), {
      compoundId: getParameter('compoundId'),
    }),
);

export function findSessionBinding(
  database: Database,
  tokenHash: Buffer,
  scope: ActorScope,
): Promise<SessionBindingRow | undefined> {
  return 'bindingId' in scope
    ? findNamedBinding(database, { tokenHash, ...scope })
    : findStaffBinding(database, { tokenHash, ...scope });
}

export function listUserSessions(
  database: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<Omit<SessionRow, 'userId' | 'tokenHash'>>> {
  const query = database
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', userId);
  return fetchPage(query, 'id', pageQuery);
}

export async function updateLastUsedAt(
  database: Database,
  sessionId: string,
  lastUsedAt: Date,
): Promise<void> {
  await database.updateTable('sessions').set({ lastUsedAt }).where('id', '=', sessionId).execute();
}

export async function deleteUserSession(
  database: Database,
  userId: string,
  sessionId: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function deleteSessionsUnusedSince(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('sessions').where('lastUsedAt', '<=', cutoff).execute();
}
