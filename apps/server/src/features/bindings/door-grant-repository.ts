import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';

interface BindingKey {
  id: string;
  compoundId: string;
}

export async function grantDefaultDoors(
  database: Database,
  binding: BindingKey & { unitId: string },
): Promise<void> {
  await database
    .insertInto('bindingDoors')
    .columns(['bindingId', 'compoundId', 'doorId'])
    .expression((eb) =>
      eb
        .selectFrom('unitDefaultDoors')
        .select([eb.val(binding.id).as('bindingId'), 'compoundId', 'doorId'])
        .where('unitId', '=', binding.unitId),
    )
    .execute();
}

/** Returns false when one of `doorIds` is not a door of the binding's compound. */
export async function replaceGrantedDoors(
  database: Database,
  binding: BindingKey,
  doorIds: string[],
): Promise<boolean> {
  await database.deleteFrom('bindingDoors').where('bindingId', '=', binding.id).execute();
  const grants = await database
    .insertInto('bindingDoors')
    .columns(['bindingId', 'compoundId', 'doorId'])
    .expression((eb) =>
      eb
        .selectFrom('doors')
        .select([eb.val(binding.id).as('bindingId'), 'compoundId', 'id'])
        .where('compoundId', '=', binding.compoundId)
        .where('removedAt', 'is', null)
        .where('id', '=', anyId(doorIds)),
    )
    .returning('doorId')
    .execute();
  return grants.length === new Set(doorIds).size;
}

export async function listGrantedDoorIds(database: Database, bindingId: string): Promise<string[]> {
  const grants = await database
    .selectFrom('bindingDoors')
    .select('doorId')
    .where('bindingId', '=', bindingId)
    .execute();
  return grants.map((grant) => grant.doorId);
}
