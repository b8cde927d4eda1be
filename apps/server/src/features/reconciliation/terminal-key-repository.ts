import type { Database } from '../../database/database';

export async function findTerminalKeyVersion(
  database: Database,
  compoundId: string,
): Promise<number | undefined> {
  const compound = await database
    .selectFrom('compounds')
    .select('terminalKeyVersion')
    .where('id', '=', compoundId)
    .executeTakeFirst();
  return compound?.terminalKeyVersion;
}

export async function rotateTerminalKey(database: Database, compoundId: string): Promise<void> {
  await database
    .updateTable('compounds')
    .set((eb) => ({ terminalKeyVersion: eb('terminalKeyVersion', '+', 1) }))
    .where('id', '=', compoundId)
    .execute();
}
