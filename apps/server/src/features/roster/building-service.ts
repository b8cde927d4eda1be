import type { NewBuilding } from '@homeward/contracts/roster';
import { requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import {
  deleteBuilding,
  deleteUnit,
  findRow,
  insertBuilding,
  insertUnit,
  renameRow,
} from './building-repository';
import { changeRoster, type RosterContext } from './roster-change';

export function addBuilding(
  context: RosterContext,
  admin: Actor,
  { name, unitCount }: NewBuilding,
): Promise<{ id: string }> {
  const { compoundId } = admin;
  return changeRoster(context, admin, 'buildingSaved', async (database) => {
    const building = await insertBuilding(database, { compoundId, name });
    for (let unitNumber = 1; unitNumber <= unitCount; unitNumber += 1)
      await insertUnit(database, { compoundId, buildingId: building.id, name: String(unitNumber) });
    return building;
  });
}

export async function renameBuilding(
  context: RosterContext,
  admin: Actor,
  id: string,
  name: string,
): Promise<void> {
  const key = { compoundId: admin.compoundId, id };
  await changeRoster(context, admin, 'buildingSaved', async (database) =>
    requireFound(await renameRow(database, 'buildings', key, name), key),
  );
}

export async function removeBuilding(
  context: RosterContext,
  admin: Actor,
  id: string,
): Promise<void> {
  const key = { compoundId: admin.compoundId, id };
  await changeRoster(context, admin, 'buildingRemoved', async (database) => {
    const building = requireFound(await findRow(database, 'buildings', key), key);
    await deleteBuilding(database, id);
    return building;
  });
}

export function addUnit(
  context: RosterContext,
  admin: Actor,
  buildingId: string,
  name: string,
): Promise<{ id: string }> {
  const { compoundId } = admin;
  return changeRoster(context, admin, 'unitSaved', async (database) => {
    requireFound(await findRow(database, 'buildings', { compoundId, id: buildingId }), {
      buildingId,
    });
    return insertUnit(database, { compoundId, buildingId, name });
  });
}

export async function renameUnit(
  context: RosterContext,
  admin: Actor,
  id: string,
  name: string,
): Promise<void> {
  const key = { compoundId: admin.compoundId, id };
  await changeRoster(context, admin, 'unitSaved', async (database) =>
    requireFound(await renameRow(database, 'units', key, name), key),
  );
}

export async function removeUnit(context: RosterContext, admin: Actor, id: string): Promise<void> {
  const key = { compoundId: admin.compoundId, id };
  await changeRoster(context, admin, 'unitRemoved', async (database) => {
    const unit = requireFound(await findRow(database, 'units', key), key);
    await deleteUnit(database, id);
    return unit;
  });
}
