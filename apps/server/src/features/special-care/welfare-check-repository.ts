import type { Page, PageQuery } from '@homeward/contracts/common';
import type { welfareCheckSchema } from '@homeward/contracts/special-care';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { fetchPage } from '../../database/pagination';
import type { DB } from '../../database/schema.generated';
import { isBindingActive } from '../bindings/active-condition';
import { BINDING_CARE_NOTE, BINDING_LAST_ACTIVITY_AT, PERSON_COLUMNS } from './columns';
import type { CareKey } from './flag-repository';

export type WelfareCheckRow = z.output<typeof welfareCheckSchema> & CareKey;

export interface WelfareCheckKey {
  compoundId: string;
  welfareCheckId: string;
}

const CLOSED_BY_NAME = sql<
  string | null
>`(select display_name from users where id = closed_by_user_id)`;

function selectWelfareChecks(
  database: Database,
  compoundId: string,
): SelectQueryBuilder<DB, 'welfareChecks' | 'bindings' | 'users', WelfareCheckRow> {
  return database
    .selectFrom('welfareChecks')
    .innerJoin('bindings', 'bindings.id', 'welfareChecks.bindingId')
    .innerJoin('users', 'users.id', 'bindings.userId')
    .select([
      ...PERSON_COLUMNS,
      'welfareChecks.id',
      'welfareChecks.compoundId',
      'welfareChecks.bindingId',
      'welfareChecks.createdAt',
      'welfareChecks.closedAt',
      'welfareChecks.closingNote',
      CLOSED_BY_NAME.as('closedByName'),
      BINDING_CARE_NOTE.as('careNote'),
      BINDING_LAST_ACTIVITY_AT.as('lastActivityAt'),
    ])
    .where('welfareChecks.compoundId', '=', compoundId);
}

export function findWelfareCheck(
  database: Database,
  { compoundId, welfareCheckId }: WelfareCheckKey,
): Promise<WelfareCheckRow | undefined> {
  return selectWelfareChecks(database, compoundId)
    .where('welfareChecks.id', '=', welfareCheckId)
    .executeTakeFirst();
}

export function listOpenWelfareChecks(
  database: Database,
  compoundId: string,
): Promise<WelfareCheckRow[]> {
  return selectWelfareChecks(database, compoundId)
    .where('welfareChecks.closedAt', 'is', null)
    .orderBy('welfareChecks.id')
    .execute();
}

export function listClosedWelfareChecks(
  database: Database,
  compoundId: string,
  pageQuery: PageQuery,
): Promise<Page<WelfareCheckRow>> {
  const query = selectWelfareChecks(database, compoundId).where(
    'welfareChecks.closedAt',
    'is not',
    null,
  );
  return fetchPage(query, 'welfareChecks.id', pageQuery);
}

/** Adds a check for each consenting resident who has none open and whose period has elapsed. */
export async function insertDueWelfareChecks(
  database: Database,
  now: Date,
): Promise<WelfareCheckKey[]> {
  const { rows } = await sql<WelfareCheckKey>`
    insert into welfare_checks (compound_id, binding_id, created_at)
    select bindings.compound_id, bindings.id, ${now}
    from care_flags join bindings on bindings.id = care_flags.binding_id
    where care_flags.status = 'active' and ${isBindingActive('bindings', now)}
      and greatest(period_started_at, paused_until, ${BINDING_LAST_ACTIVITY_AT})
        + make_interval(hours => check_period_hours) <= ${now}
      and not exists (select from welfare_checks where binding_id = bindings.id and closed_at is null)
    on conflict do nothing
    returning id as welfare_check_id, compound_id
  `.execute(database);
  return rows;
}

/** Returns false when the check is already closed. */
export async function markWelfareCheckClosed(
  database: Database,
  welfareCheckId: string,
  closure: { closedAt: Date; closedByUserId: string; closingNote: string },
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('welfareChecks')
    .set(closure)
    .where('id', '=', welfareCheckId)
    .where('closedAt', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
