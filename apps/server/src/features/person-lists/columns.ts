import { type Expression, type RawBuilder, sql } from 'kysely';

type Time = Date | Expression<Date>;

/** For a query that has the table `person_entries` in scope under the alias `block`. */
export function isActiveBlock(now: Time): RawBuilder<boolean> {
  return sql`block.list = 'block' and not block.is_removed
    and (block.ends_at is null or block.ends_at > ${now})`;
}

function existsActiveBlock(condition: RawBuilder<unknown>, now: Time): RawBuilder<boolean> {
  return sql`exists (
    select from person_entries as block where ${condition} and ${isActiveBlock(now)}
  )`;
}

/** For a query that has the table `bindings` in scope. */
export function selectIsBindingBlocked(now: Time): RawBuilder<boolean> {
  return existsActiveBlock(
    sql`block.compound_id = bindings.compound_id
      and block.phone_number = (select phone_number from users where users.id = bindings.user_id)`,
    now,
  );
}

/** For a query that has the table `person_entries` in scope. */
export function selectIsEntryBlocked(now: Time): RawBuilder<boolean> {
  return existsActiveBlock(
    sql`block.compound_id = person_entries.compound_id
      and (block.phone_number = person_entries.phone_number or block.card_hash = person_entries.card_hash)`,
    now,
  );
}

/** For a query that has the table `cards` in scope. */
export function selectIsCardBlocked(now: Time): RawBuilder<boolean> {
  return existsActiveBlock(sql`block.card_hash = cards.card_hash`, now);
}
