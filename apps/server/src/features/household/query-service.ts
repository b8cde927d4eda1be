import type { HouseholdMember, HouseholdMemberDetail } from '@homeward/contracts/household';
import type { Context } from '../../context';
import { ApiError, requireFound } from '../../http/api-error';
import type { Resident } from '../../http/authorization';
import { resolveBindingStatus } from '../bindings/rules';
import { findMemberRow, listMemberRows } from './repository';
import { canManageMember } from './rules';

export async function listMembers(
  { database, clock }: Context<'database' | 'clock'>,
  viewer: Resident,
): Promise<HouseholdMember[]> {
  const members = await listMemberRows(database, viewer.residenceId);
  return members.map((member) => ({
    ...resolveBindingStatus(member, clock.now()),
    canManage: canManageMember(viewer, member),
  }));
}

export async function getMember(
  { database, clock }: Context<'database' | 'clock'>,
  viewer: Resident,
  memberId: string,
): Promise<HouseholdMemberDetail> {
  const member = requireFound(await findMemberRow(database, viewer.residenceId, memberId), {
    memberId,
  });
  const canManage = canManageMember(viewer, member);
  if (!canManage && memberId !== viewer.bindingId) {
    throw new ApiError(
      'forbidden',
      `Binding ${viewer.bindingId} does not manage memberId ${memberId}`,
    );
  }
  return { ...resolveBindingStatus(member, clock.now()), canManage };
}
