import type { Residence, ResidenceContent, ResidenceDetail } from '@homeward/contracts/roster';
import type { Database } from '../../database/database';
import { requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { listHouseholdUserIds, updateHouseholdAddress } from '../bindings/household-repository';
import { resolveBindingStatus } from '../bindings/rules';
import { listResidenceMemberRows } from '../residents/repository';
import { findRow } from './building-repository';
import { insertOwners, replaceOwners } from './owner-repository';
import {
  deleteResidence,
  findResidence,
  insertResidence,
  updateResidence,
} from './residence-repository';
import { changeRoster, type RosterContext } from './roster-change';

export async function requireResidence(
  database: Database,
  { compoundId }: Actor,
  residenceId: string,
): Promise<Residence> {
  const key = { compoundId, residenceId };
  return requireFound(await findResidence(database, key), key);
}

async function requireUnit(
  database: Database,
  { compoundId }: Actor,
  unitId: string,
): Promise<void> {
  requireFound(await findRow(database, 'units', { compoundId, id: unitId }), { unitId });
}

export async function getResidence(
  { database, clock }: RosterContext,
  admin: Actor,
  residenceId: string,
): Promise<ResidenceDetail> {
  const residence = await requireResidence(database, admin, residenceId);
  const members = await listResidenceMemberRows(database, admin.compoundId, residenceId);
  return {
    ...residence,
    members: members.map((member) => resolveBindingStatus(member, clock.now())),
  };
}

export function addResidence(
  context: RosterContext,
  admin: Actor,
  { owners, ...columns }: ResidenceContent,
): Promise<{ id: string }> {
  return changeRoster(context, admin, 'residenceSaved', async (database) => {
    await requireUnit(database, admin, columns.unitId);
    const residence = await insertResidence(database, { ...columns, compoundId: admin.compoundId });
    await insertOwners(database, [{ ...residence, owners }]);
    return residence;
  });
}

export async function editResidence(
  context: RosterContext,
  admin: Actor,
  residenceId: string,
  { owners, ...columns }: ResidenceContent,
): Promise<void> {
  await changeRoster(context, admin, 'residenceSaved', async (database) => {
    const residence = await requireResidence(database, admin, residenceId);
    await requireUnit(database, admin, columns.unitId);
    await updateResidence(database, residenceId, columns);
    await updateHouseholdAddress(database, residenceId, columns);
    await replaceOwners(database, [{ id: residenceId, owners }]);
    return residence;
  });
  publishDataChanged(context, await listHouseholdUserIds(context.database, residenceId), [
    'bindings',
  ]);
}

export async function removeResidence(
  context: RosterContext,
  admin: Actor,
  residenceId: string,
): Promise<void> {
  await changeRoster(context, admin, 'residenceRemoved', async (database) => {
    const residence = await requireResidence(database, admin, residenceId);
    await deleteResidence(database, residenceId);
    return residence;
  });
}
