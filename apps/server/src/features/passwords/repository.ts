import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';

export type PasswordHolder = { bindingId: string } | { passId: string };

/** Mixes in the residence, so that equal passwords of two residences have different hashes. */
export function hashForResidence(
  residenceId: Expression<string>,
  keyedHash: Buffer,
): RawBuilder<Buffer> {
  return sql`sha256(uuid_send(${residenceId}) || ${keyedHash})`;
}

/** Returns false when the residence already has this password. */
export async function insertPassword(
  database: Database,
  {
    keyedHash,
    ...password
  }: PasswordHolder & { residenceId: string; keyedHash: Buffer; encryptedPassword: Buffer },
): Promise<boolean> {
  const inserted = await database
    .insertInto('doorPasswords')
    .values({
      ...password,
      passwordHash: hashForResidence(sql.val(password.residenceId), keyedHash),
    })
    .onConflict((conflict) => conflict.columns(['residenceId', 'passwordHash']).doNothing())
    .returning('residenceId')
    .executeTakeFirst();
  return inserted !== undefined;
}

export function findEncryptedPassword(
  database: Database,
  holder: PasswordHolder,
): Promise<{ encryptedPassword: Buffer } | undefined> {
  return database
    .selectFrom('doorPasswords')
    .select('encryptedPassword')
    .where((eb) => eb.and(holder))
    .executeTakeFirst();
}

export async function deleteBindingPassword(database: Database, bindingId: string): Promise<void> {
  await database.deleteFrom('doorPasswords').where('bindingId', '=', bindingId).execute();
}
