import type { BindingRole } from '@homeward/contracts/bindings';

/** Each of a residence's co-owners manages every member who is linked to one of them. */
export function canManageMember(
  viewer: { role: BindingRole },
  member: { ownerBindingId: string | null },
): boolean {
  return viewer.role === 'owner' && member.ownerBindingId !== null;
}
