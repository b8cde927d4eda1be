import type { Account } from '@homeward/contracts/accounts';
import type { Language } from '@homeward/contracts/common';
import type { Updateable } from 'kysely';
import type { Database } from '../../database/database';
import type { Users } from '../../database/schema.generated';

const ACCOUNT_COLUMNS = ['id', 'phoneNumber', 'displayName', 'email', 'language'] as const;

export function getAccount(database: Database, userId: string): Promise<Account> {
  return database
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export function findAccountByPhoneNumber(
  database: Database,
  phoneNumber: string,
): Promise<Account | undefined> {
  return database
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .where('phoneNumber', '=', phoneNumber)
    .executeTakeFirst();
}

/** Returns the ID of the user with this phone number, and creates the user if there is none. */
export async function upsertUser(
  database: Database,
  user: { phoneNumber: string; language?: Language },
): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('phoneNumber').doUpdateSet(user))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function updateUser(
  database: Database,
  userId: string,
  changes: Updateable<Users>,
): Promise<Account> {
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returning(ACCOUNT_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** The lock also blocks each insert of a row that refers to the user. */
export function lockAccount(database: Database, userId: string): Promise<Account | undefined> {
  return database
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
}

export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}
