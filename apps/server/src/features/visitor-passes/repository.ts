import type { Page, PageQuery } from '@homeward/contracts/common';
import type { Address } from '@homeward/contracts/compounds';
import { type Expression, type Insertable, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import { fetchPage } from '../../database/pagination';
import type { DB, VisitorPasses } from '../../database/schema.generated';
import { BINDING_ADDRESS } from '../bindings/columns';
import { selectIsBindingBlocked } from '../person-lists/columns';
import type { PassState } from './rules';

export interface PassRow extends PassState {
  id: string;
  bindingId: string;
  visitorName: string;
}

export interface PassDetailRow extends PassRow {
  compoundId: string;
  address: Address;
  doorNames: string[];
}

/** The IDs of the pass's doors that its host still has, for a query with `visitor_passes` in scope. */
export const PASS_DOOR_IDS = sql`
  select door_id from visitor_pass_doors join effective_binding_doors as granted using (door_id)
  where pass_id = visitor_passes.id and granted.binding_id = visitor_passes.binding_id`;

export function selectPasses(
  database: Database,
  now: Date | Expression<Date>,
): SelectQueryBuilder<DB, 'visitorPasses' | 'bindings', PassRow> {
  return database
    .selectFrom('visitorPasses')
    .innerJoin('bindings', 'bindings.id', 'visitorPasses.bindingId')
    .select([
      'visitorPasses.id',
      'bindingId',
      'visitorName',
      'isRevoked',
      'startsAt',
      'visitorPasses.endsAt',
      'usedCount',
      'maxUseCount',
      'bindings.status as hostStatus',
      'bindings.endsAt as hostEndsAt',
      'bindings.canInviteVisitors as canHostInvite',
      selectIsBindingBlocked(now).as('isHostBlocked'),
    ]);
}

export function listPassRows(
  database: Database,
  bindingId: string,
  pageQuery: PageQuery,
  now: Date,
): Promise<Page<PassRow>> {
  return fetchPage(
    selectPasses(database, now).where('bindingId', '=', bindingId),
    'visitorPasses.id',
    pageQuery,
  );
}

export function listUnexpiredPasses(
  database: Database,
  bindingId: string,
  now: Date,
): Promise<PassRow[]> {
  return selectPasses(database, now)
    .where('bindingId', '=', bindingId)
    .where('visitorPasses.endsAt', '>', now)
    .execute();
}

export function findPassRow(
  database: Database,
  passId: string,
  now: Date,
): Promise<PassDetailRow | undefined> {
  return selectPasses(database, now)
    .select([
      'compoundId',
      BINDING_ADDRESS.as('address'),
      sql<string[]>`array(select name from doors where id in (${PASS_DOOR_IDS}) order by id)`.as(
        'doorNames',
      ),
    ])
    .where('visitorPasses.id', '=', passId)
    .executeTakeFirst();
}

export async function insertPass(
  database: Database,
  pass: Insertable<VisitorPasses>,
  doorIds: string[],
): Promise<{ id: string }> {
  const inserted = await database
    .insertInto('visitorPasses')
    .values(pass)
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('visitorPassDoors')
    .columns(['passId', 'doorId'])
    .expression(sql`select distinct ${inserted.id}::uuid, unnest(${doorIds}::uuid[])`)
    .execute();
  return inserted;
}

export function markPassRevoked(
  database: Database,
  { bindingId, passId }: { bindingId: string; passId: string },
): Promise<{ id: string } | undefined> {
  return database
    .updateTable('visitorPasses')
    .set({ isRevoked: true })
    .where((eb) => eb.and({ id: passId, bindingId }))
    .returning('id')
    .executeTakeFirst();
}
