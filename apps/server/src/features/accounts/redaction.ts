import { type RawBuilder, sql } from 'kysely';
import type { ErasedAccount } from './erased-account';

/** The text of `column`, with `*` in place of the account's name, phone number and email address. */
export function redactColumn(
  column: string,
  { identityPattern }: ErasedAccount,
): RawBuilder<string> {
  return sql`regexp_replace(${sql.ref(column)}, ${identityPattern}, '*', 'gi')`;
}
