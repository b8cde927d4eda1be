import { z } from 'zod';

export const staffRoleSchema = z.enum(['guard', 'customerService', 'finance', 'admin']);
export type StaffRole = z.infer<typeof staffRoleSchema>;

/** Returns the roles that have the permissions of `requiredRole`. */
export function getSufficientRoles(requiredRole: StaffRole): StaffRole[] {
  return [requiredRole, 'admin'];
}

export function hasStaffRole(staffRoles: readonly StaffRole[], requiredRole: StaffRole): boolean {
  return getSufficientRoles(requiredRole).some((role) => staffRoles.includes(role));
}
