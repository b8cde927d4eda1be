import { type Insertable, type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import type { TerminalFaces, TerminalFaceStatus } from '../../database/schema.generated';
import { requireFound } from '../../http/api-error';
import { selectMayUseFaceEntry } from './columns';
import type { SyncProgress } from './repository';

export interface SyncScope {
  doorId: string;
  now: Date;
}

export interface MissingFace {
  userNumber: string;
  photoId: string;
  userId: string;
}

type FaceCounts = Omit<SyncProgress, 'status'>;

// Conditions on a row of `compareFaces`.
const IS_MISSING = sql`photo_id is not null and (status is null or status = 'sending')`;
const IS_SURPLUS = sql`photo_id is null`;

/** Pairs the faces that a terminal should hold with those that were sent to it. */
function compareFaces({ doorId, now }: SyncScope): RawBuilder<unknown> {
  return sql`(
    select user_number, photo_id, user_id
    from face_photos
    join bindings on bindings.id = face_photos.binding_id
    join effective_binding_doors as granted on granted.binding_id = bindings.id
    where granted.door_id = ${doorId} and face_photos.status = 'approved' and ${selectMayUseFaceEntry(now)}
  ) as expected
  full join (
    select user_number, status from terminal_faces where door_id = ${doorId}
  ) as sent using (user_number)`;
}

/** Faces whose last attempt failed come last, so that they cannot hold up the others. */
export async function listMissingFaces(
  database: Database,
  scope: SyncScope,
  maxFaceCount: number,
): Promise<MissingFace[]> {
  const { rows } = await sql<MissingFace>`
    select user_number, photo_id, user_id from ${compareFaces(scope)}
    where ${IS_MISSING} order by status nulls first limit ${maxFaceCount}
  `.execute(database);
  return rows;
}

export async function listSurplusUserNumbers(
  database: Database,
  scope: SyncScope,
): Promise<string[]> {
  const { rows } = await sql<{ userNumber: string }>`
    select user_number from ${compareFaces(scope)} where ${IS_SURPLUS}
  `.execute(database);
  return rows.map((row) => row.userNumber);
}

export async function countFaces(database: Database, scope: SyncScope): Promise<FaceCounts> {
  const { rows } = await sql<FaceCounts>`
    select
      count(*) filter (where status = 'enrolled')::integer as enrolled_count,
      count(*) filter (where status = 'refused')::integer as refused_count,
      count(*) filter (where ${IS_MISSING})::integer as pending_addition_count,
      count(*) filter (where ${IS_SURPLUS})::integer as pending_removal_count
    from ${compareFaces(scope)}
  `.execute(database);
  return requireFound(rows[0], scope);
}

export function listSentFaces(
  database: Database,
  doorId: string,
): Promise<{ userNumber: string; status: TerminalFaceStatus }[]> {
  return database
    .selectFrom('terminalFaces')
    .select(['userNumber', 'status'])
    .where('doorId', '=', doorId)
    .execute();
}

export async function upsertSentFace(
  database: Database,
  face: Insertable<TerminalFaces>,
): Promise<void> {
  await database
    .insertInto('terminalFaces')
    .values(face)
    .onConflict((conflict) => conflict.columns(['doorId', 'userNumber']).doUpdateSet(face))
    .execute();
}

export async function deleteSentFaces(
  database: Database,
  doorId: string,
  userNumbers: string[],
): Promise<void> {
  await database
    .deleteFrom('terminalFaces')
    .where('doorId', '=', doorId)
    .where('userNumber', '=', sql<string>`any(${userNumbers}::text[])`)
    .execute();
}
