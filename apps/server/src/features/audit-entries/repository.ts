import {
  type auditEntrySchema,
  type auditQuerySchema,
  listCategoryActions,
} from '@homeward/contracts/audit-entries';
import type { StaffRole } from '@homeward/contracts/bindings';
import type { Page } from '@homeward/contracts/common';
import type { Address } from '@homeward/contracts/compounds';
import { type RawBuilder, sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { fetchPage } from '../../database/pagination';
import { BINDING_ADDRESS, BINDING_HOUSEHOLD_NAME } from '../bindings/columns';
import { selectResidenceAddress, selectTimeZone } from '../compounds/columns';

// An entry stores no names, so they are looked up. IDs are unique across tables.
const BILL_ID = sql`coalesce((details ->> 'billId')::uuid, subject_id)`;

const SUBJECT_NAME = sql<string | null>`coalesce(
  (select ${BINDING_HOUSEHOLD_NAME} from bindings join users on users.id = user_id where bindings.id = subject_id),
  (select name from doors where id = subject_id),
  (select name from cameras where id = subject_id),
  (select name from person_entries where id = subject_id),
  (select item from bills where id = ${BILL_ID}),
  (select name from vendors where id = subject_id),
  (select title from products where id = subject_id)
)`;

const RESIDENCE_ID = sql`coalesce((select residence_id from bills where id = ${BILL_ID}), subject_id)`;

const SUBJECT_ADDRESS = sql<Address | null>`coalesce(
  (select ${BINDING_ADDRESS} from bindings where id = subject_id),
  ${selectResidenceAddress(RESIDENCE_ID)}
)`;

const SUBJECT_BUILDING_NAME = sql<string | null>`(
  select name from buildings
  where id = coalesce((select building_id from units where id = subject_id), subject_id)
)`;

const SUBJECT_UNIT_NAME = sql<string | null>`(select name from units where id = subject_id)`;

function isOnDate(compoundId: string, date: string): RawBuilder<boolean> {
  const timeZone = selectTimeZone(compoundId);
  return sql`occurred_at >= ${date}::date::timestamp at time zone ${timeZone}
    and occurred_at < (${date}::date + 1)::timestamp at time zone ${timeZone}`;
}

export function listAuditEntries(
  database: Database,
  compoundId: string,
  { category, staffBindingId, date, ...pageQuery }: z.output<typeof auditQuerySchema>,
): Promise<Page<z.output<typeof auditEntrySchema>>> {
  let entries = database
    .selectFrom('auditEntries')
    .leftJoin('users as actor', 'actor.id', 'actorUserId')
    .select([
      'auditEntries.id',
      'action',
      'occurredAt',
      'actor.displayName as actorName',
      SUBJECT_NAME.as('subjectName'),
      SUBJECT_ADDRESS.as('subjectAddress'),
      SUBJECT_BUILDING_NAME.as('subjectBuildingName'),
      SUBJECT_UNIT_NAME.as('subjectUnitName'),
      sql<number | null>`details -> 'amountMinor'`.as('amountMinor'),
      sql<StaffRole[] | null>`details -> 'staffRoles'`.as('staffRoles'),
    ])
    .where('compoundId', '=', compoundId);

  if (category) entries = entries.where('action', 'in', listCategoryActions(category));
  if (date) entries = entries.where(isOnDate(compoundId, date));
  if (staffBindingId) {
    const userId = database
      .selectFrom('bindings')
      .select('userId')
      .where('id', '=', staffBindingId);
    entries = entries.where('actorUserId', '=', userId);
  }
  return fetchPage(entries, 'auditEntries.id', pageQuery);
}
