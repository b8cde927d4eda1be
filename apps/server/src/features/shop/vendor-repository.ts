import type { Vendor, VendorContent } from '@homeward/contracts/shop';
import type { Database } from '../../database/database';

const VENDOR_COLUMNS = ['id', 'name', 'phoneNumber', 'isApproved'] as const;

export function listVendors(database: Database, compoundId: string): Promise<Vendor[]> {
  return database
    .selectFrom('vendors')
    .select(VENDOR_COLUMNS)
    .where('compoundId', '=', compoundId)
    .orderBy('id')
    .execute();
}

export function findVendor(
  database: Database,
  key: { compoundId: string; id: string },
): Promise<Vendor | undefined> {
  return database
    .selectFrom('vendors')
    .select(VENDOR_COLUMNS)
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

export async function upsertVendor(
  database: Database,
  key: { compoundId: string; id: string },
  content: VendorContent,
): Promise<void> {
  await database
    .insertInto('vendors')
    .values({ ...key, ...content })
    .onConflict((conflict) => conflict.columns(['compoundId', 'id']).doUpdateSet(content))
    .execute();
}
