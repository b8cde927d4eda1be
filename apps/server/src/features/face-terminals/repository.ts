import type { terminalSummarySchema } from '@homeward/contracts/face-terminals';
import { type Selectable, sql, type Updateable } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';
import type { FaceTerminals } from '../../database/schema.generated';

const PROGRESS_COLUMNS = [
  'status',
  'enrolledCount',
  'refusedCount',
  'pendingAdditionCount',
  'pendingRemovalCount',
] as const;

export type SyncProgress = Pick<Selectable<FaceTerminals>, (typeof PROGRESS_COLUMNS)[number]>;

/** Gives each of `doorIds` a row, and deletes the rows of other doors. */
export async function setTerminalDoors(database: Database, doorIds: string[]): Promise<void> {
  await database
    .deleteFrom('faceTerminals')
    .where((eb) => eb.not(eb('doorId', '=', anyId(doorIds))))
    .execute();
  await database
    .insertInto('faceTerminals')
    .columns(['doorId'])
    .expression(sql`select unnest(${doorIds}::uuid[])`)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Blocks new rows in `terminal_faces`, whose foreign key needs a share lock. */
export async function lockTerminal(database: Database, doorId: string): Promise<void> {
  await database
    .selectFrom('faceTerminals')
    .select('doorId')
    .where('doorId', '=', doorId)
    .forUpdate()
    .execute();
}

export async function deleteTerminal(database: Database, doorId: string): Promise<void> {
  await database.deleteFrom('faceTerminals').where('doorId', '=', doorId).execute();
}

export function lockSyncProgress(database: Database, doorId: string): Promise<SyncProgress> {
  return database
    .selectFrom('faceTerminals')
    .select(PROGRESS_COLUMNS)
    .where('doorId', '=', doorId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function getAuditState(
  database: Database,
  doorId: string,
): Promise<{ auditedAt: Date | null; expectedUserCount: number }> {
  return database
    .selectFrom('faceTerminals')
    .select([
      'auditedAt',
      sql<number>`(
        select count(*)::integer from terminal_faces where door_id = ${doorId} and status = 'enrolled'
      )`.as('expectedUserCount'),
    ])
    .where('doorId', '=', doorId)
    .executeTakeFirstOrThrow();
}

export async function updateTerminal(
  database: Database,
  doorId: string,
  changes: Updateable<FaceTerminals>,
): Promise<void> {
  await database.updateTable('faceTerminals').set(changes).where('doorId', '=', doorId).execute();
}

export function listTerminalSummaries(
  database: Database,
  compoundId: string,
): Promise<z.output<typeof terminalSummarySchema>[]> {
  return database
    .selectFrom('faceTerminals')
    .innerJoin('doors', 'doors.id', 'faceTerminals.doorId')
    .select(['doors.id', 'doors.name as doorName', ...PROGRESS_COLUMNS, 'syncedAt'])
    .where('compoundId', '=', compoundId)
    .orderBy(sql`status = 'ready'`)
    .orderBy('doors.id')
    .execute();
}
