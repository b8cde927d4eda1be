import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';
import type { ErasedAccount } from '../accounts/erased-account';
import { redactColumn } from '../accounts/redaction';

/** The bills of the person's residences and orders. */
export function selectAccountBillIds({ bindingIds }: ErasedAccount): RawBuilder<string> {
  return sql`(
    select bills.id from bindings
    join bills on bills.residence_id = bindings.residence_id or buyer_binding_id = bindings.id
    where bindings.id = ${anyId(bindingIds)}
  )`;
}

/** Returns the IDs of the bills whose item named the person. */
export async function redactBillItems(
  database: Database,
  account: ErasedAccount,
): Promise<string[]> {
  const bills = await database
    .updateTable('bills')
    .set({ item: redactColumn('item', account) })
    .where('id', 'in', selectAccountBillIds(account))
    .where('item', '~*', account.identityPattern)
    .returning('id')
    .execute();
  return bills.map((bill) => bill.id);
}
