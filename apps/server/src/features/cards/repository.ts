import type { AccessCard, cardVerificationSchema } from '@homeward/contracts/cards';
import type { Page, PageQuery } from '@homeward/contracts/common';
import type { PersonList } from '@homeward/contracts/person-lists';
import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { ROW_COUNT } from '../../database/expressions';
import { fetchPage } from '../../database/pagination';
import type { Cards } from '../../database/schema.generated';
import { BINDING_ADDRESS } from '../bindings/columns';

type CardFilter = Partial<
  Pick<Selectable<Cards>, 'id' | 'compoundId' | 'bindingId' | 'kind' | 'isVerified'>
>;
type ChangedCard = Pick<Selectable<Cards>, 'id' | 'compoundId' | 'bindingId' | 'cardHash'>;

const CHANGED_CARD_COLUMNS = ['id', 'compoundId', 'bindingId', 'cardHash'] as const;

export async function insertCard(database: Database, card: Insertable<Cards>): Promise<void> {
  await database.insertInto('cards').values(card).execute();
}

export function listCards(database: Database, filter: CardFilter): Promise<AccessCard[]> {
  return database
    .selectFrom('cards')
    .select(['id', 'kind', 'lastFourCharacters', 'isVerified', 'isAllowed'])
    .where((eb) => eb.and(filter))
    .orderBy('id')
    .execute();
}

export function findCard(database: Database, filter: CardFilter): Promise<ChangedCard | undefined> {
  return database
    .selectFrom('cards')
    .select(CHANGED_CARD_COLUMNS)
    .where((eb) => eb.and(filter))
    .executeTakeFirst();
}

export function updateCard(
  database: Database,
  filter: CardFilter,
  changes: Updateable<Cards>,
): Promise<ChangedCard | undefined> {
  return database
    .updateTable('cards')
    .set(changes)
    .where((eb) => eb.and(filter))
    .returning(CHANGED_CARD_COLUMNS)
    .executeTakeFirst();
}

export function deleteCard(
  database: Database,
  filter: CardFilter,
): Promise<ChangedCard | undefined> {
  return database
    .deleteFrom('cards')
    .where((eb) => eb.and(filter))
    .returning(CHANGED_CARD_COLUMNS)
    .executeTakeFirst();
}

export interface CardUse {
  usedBy: 'resident' | PersonList;
  /** The binding or the person-list entry. */
  id: string;
  phoneNumber: string | null;
}

/** Returns the residents and the person-list entries, except expired blocks, that have the card. */
export async function listCardUses(
  database: Database,
  cardHash: Buffer,
  now: Date,
): Promise<CardUse[]> {
  const { rows } = await sql<CardUse>`
    select 'resident' as used_by, bindings.id, phone_number
    from cards join bindings on bindings.id = binding_id join users on users.id = user_id
    where card_hash = ${cardHash} and is_verified
    union all
    select list::text, id, phone_number from person_entries
    where card_hash = ${cardHash} and not is_removed and (list = 'allow' or ends_at is null or ends_at > ${now})
  `.execute(database);
  return rows;
}

const IS_AWAITING_VERIFICATION = sql<boolean>`not cards.is_verified and bindings.status = 'active'`;

export function listCardVerifications(
  database: Database,
  compoundId: string,
  pageQuery: PageQuery,
): Promise<Page<z.output<typeof cardVerificationSchema>>> {
  const query = database
    .selectFrom('cards')
    .innerJoin('bindings', 'bindings.id', 'cards.bindingId')
    .innerJoin('users', 'users.id', 'bindings.userId')
    .select([
      'cards.id',
      'lastFourCharacters',
      'cards.createdAt',
      'displayName',
      BINDING_ADDRESS.as('address'),
    ])
    .where('cards.compoundId', '=', compoundId)
    .where(IS_AWAITING_VERIFICATION);
  return fetchPage(query, 'cards.id', pageQuery, 'oldestFirst');
}

export function countCardVerifications(
  database: Database,
  compoundId: string,
): Promise<{ count: number }> {
  return database
    .selectFrom('cards')
    .innerJoin('bindings', 'bindings.id', 'cards.bindingId')
    .select(ROW_COUNT.as('count'))
    .where('cards.compoundId', '=', compoundId)
    .where(IS_AWAITING_VERIFICATION)
    .executeTakeFirstOrThrow();
}
