import type { Database } from '../../database/database';

export interface QrKeyVersion {
  id: string;
  qrKeyVersion: number;
}

export function getQrKeyVersion(database: Database, bindingId: string): Promise<QrKeyVersion> {
  return database
    .selectFrom('bindings')
    .select(['id', 'qrKeyVersion'])
    .where('id', '=', bindingId)
    .executeTakeFirstOrThrow();
}

export async function rotateQrKeys(database: Database, userId: string): Promise<void> {
  await database
    .updateTable('bindings')
    .set((eb) => ({ qrKeyVersion: eb('qrKeyVersion', '+', 1) }))
    .where('userId', '=', userId)
    .execute();
}
