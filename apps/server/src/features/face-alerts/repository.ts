import type { Page, PageQuery } from '@homeward/contracts/common';
import type { faceAlertSchema, FaceAlertVerdict } from '@homeward/contracts/face-alerts';
import { type Insertable, type SelectQueryBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { ROW_COUNT } from '../../database/expressions';
import { fetchPage } from '../../database/pagination';
import type { DB, FaceAlerts } from '../../database/schema.generated';

type AlertRow = z.output<typeof faceAlertSchema> & { snapshotPhotoId: string | null };

interface AlertKey {
  compoundId: string;
  alertId: string;
}

/** Omits the alerts of people who are no longer on the block list. */
function selectAlerts(
  database: Database,
  compoundId: string,
): SelectQueryBuilder<DB, 'faceAlerts' | 'doors' | 'personEntries', AlertRow> {
  return database
    .selectFrom('faceAlerts')
    .innerJoin('doors', 'doors.id', 'faceAlerts.doorId')
    .innerJoin('personEntries', 'personEntries.id', 'faceAlerts.entryId')
    .select((eb) => [
      'faceAlerts.id',
      'faceAlerts.createdAt',
      'doors.name as doorName',
      'snapshotPhotoId',
      'verdict',
      sql<string | null>`(select display_name from users where id = reviewer_user_id)`.as(
        'reviewerName',
      ),
      jsonBuildObject({
        entryId: eb.ref('personEntries.id'),
        photoId: eb.ref('personEntries.photoId').$notNull(),
        name: eb.ref('personEntries.name'),
        note: eb.ref('personEntries.note'),
      }).as('match'),
    ])
    .where('faceAlerts.compoundId', '=', compoundId)
    .where('personEntries.isRemoved', 'is', false);
}

export function listAlerts(
  database: Database,
  compoundId: string,
  pageQuery: PageQuery,
): Promise<Page<AlertRow>> {
  return fetchPage(selectAlerts(database, compoundId), 'faceAlerts.id', pageQuery);
}

export function findAlert(
  database: Database,
  { compoundId, alertId }: AlertKey,
): Promise<AlertRow | undefined> {
  return selectAlerts(database, compoundId).where('faceAlerts.id', '=', alertId).executeTakeFirst();
}

export function countUnreviewedAlerts(
  database: Database,
  compoundId: string,
): Promise<{ count: number }> {
  return selectAlerts(database, compoundId)
    .clearSelect()
    .select(ROW_COUNT.as('count'))
    .where('verdict', 'is', null)
    .executeTakeFirstOrThrow();
}

export async function hasAlertSince(
  database: Database,
  { entryId, doorId }: { entryId: string; doorId: string },
  createdAfter: Date,
): Promise<boolean> {
  const alert = await database
    .selectFrom('faceAlerts')
    .select('id')
    .where((eb) => eb.and({ entryId, doorId }))
    .where('createdAt', '>', createdAfter)
    .executeTakeFirst();
  return alert !== undefined;
}

export async function insertAlert(
  database: Database,
  alert: Insertable<FaceAlerts>,
): Promise<AlertKey> {
  return database
    .insertInto('faceAlerts')
    .values(alert)
    .returning(['compoundId', 'id as alertId'])
    .executeTakeFirstOrThrow();
}

/** Returns false when the alert already has a verdict. */
export async function setVerdict(
  database: Database,
  alertId: string,
  review: { verdict: FaceAlertVerdict; reviewerUserId: string },
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('faceAlerts')
    .set(review)
    .where('id', '=', alertId)
    .where('verdict', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Also deletes the alerts of removed block-list entries. */
export function deleteAlertsBefore(
  database: Database,
  createdBefore: Date,
): Promise<{ id: string; snapshotPhotoId: string | null }[]> {
  return database
    .deleteFrom('faceAlerts')
    .using('personEntries')
    .whereRef('personEntries.id', '=', 'faceAlerts.entryId')
    .where((eb) => eb('faceAlerts.createdAt', '<', createdBefore).or('isRemoved', 'is', true))
    .returning(['faceAlerts.id', 'snapshotPhotoId'])
    .execute();
}
