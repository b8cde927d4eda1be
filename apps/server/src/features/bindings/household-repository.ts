import type { Database } from '../../database/database';

/** Returns the residence's longest-standing active owner. */
export function findResidenceOwner(
  database: Database,
  residenceId: string,
): Promise<{ bindingId: string; userId: string } | undefined> {
  return database
    .selectFrom('bindings')
    .select(['id as bindingId', 'userId'])
    .where((eb) => eb.and({ residenceId, role: 'owner', status: 'active' }))
    .orderBy('id')
    .limit(1)
    .forShare()
    .executeTakeFirst();
}

export async function listHouseholdUserIds(
  database: Database,
  residenceId: string,
): Promise<string[]> {
  const members = await database
    .selectFrom('bindings')
    .select('userId')
    .where('residenceId', '=', residenceId)
    .where('status', '<>', 'removed')
    .execute();
  return members.map((member) => member.userId);
}

/** Links the tenants who were approved while the residence had no owner. */
export async function linkUnownedTenants(
  database: Database,
  residenceId: string,
  ownerBindingId: string,
): Promise<void> {
  await database
    .updateTable('bindings')
    .set({ ownerBindingId })
    .where((eb) => eb.and({ residenceId, role: 'tenant', status: 'active' }))
    .where('ownerBindingId', 'is', null)
    .execute();
}

export function unlinkMembers(
  database: Database,
  ownerBindingId: string,
): Promise<{ bindingId: string; compoundId: string }[]> {
  return database
    .updateTable('bindings')
    .set({ ownerBindingId: null })
    .where('ownerBindingId', '=', ownerBindingId)
    .where('status', '<>', 'removed')
    .returning(['id as bindingId', 'compoundId'])
    .execute();
}

/** Each binding holds a copy of its residence's unit and room number. */
export async function updateHouseholdAddress(
  database: Database,
  residenceId: string,
  { unitId, roomNumber }: { unitId: string; roomNumber: string },
): Promise<void> {
  await database
    .updateTable('bindings')
    .set({ unitId, roomNumber })
    .where('residenceId', '=', residenceId)
    .execute();
}
