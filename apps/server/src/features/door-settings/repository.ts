import type { doorSchema } from '@homeward/contracts/doors';
import { sql } from 'kysely';
import type { z } from 'zod';
import { acquireAdvisoryLock } from '../../database/advisory-lock';
import type { Database } from '../../database/database';
import type { ControlledDoor } from '../../ports/door-controller';

export type DoorRow = ControlledDoor & z.output<typeof doorSchema> & { unitIds: string[] };

/** Serializes changes to a compound's doors until the transaction ends. Opening never waits for it. */
export function lockDoorSettings(database: Database, compoundId: string): Promise<void> {
  return acquireAdvisoryLock(database, `doorSettings:${compoundId}`);
}

export function listDoorRows(database: Database, compoundId: string): Promise<DoorRow[]> {
  return database
    .selectFrom('doors')
    .select([
      'id',
      'compoundId',
      'name',
      'kind',
      'online',
      'onlineChangedAt',
      'encryptedConnection',
      'authenticationFailureCount',
      sql<string[]>`array(select unit_id from unit_default_doors where door_id = doors.id)`.as(
        'unitIds',
      ),
    ])
    .where('compoundId', '=', compoundId)
    .where('removedAt', 'is', null)
    .orderBy('id')
    .execute();
}
