import type { BindingRole, BindingStatus, MemberPermissions } from '@homeward/contracts/bindings';
import type { StoredBindingStatus } from '../../database/schema.generated';
import { ApiError } from '../../http/api-error';
import { getEndsAt } from '../compounds/calendar';

const STATUS_TRANSITIONS = {
  approve: { from: ['pending'], to: 'active' },
  reject: { from: ['pending'], to: 'rejected' },
  suspend: { from: ['active'], to: 'suspended' },
  resume: { from: ['suspended'], to: 'active' },
  remove: { from: ['pending', 'rejected', 'active', 'suspended'], to: 'removed' },
} satisfies Record<string, { from: StoredBindingStatus[]; to: StoredBindingStatus }>;

export type BindingAction = keyof typeof STATUS_TRANSITIONS;

export interface BindingLifetime {
  status: StoredBindingStatus;
  endsAt: Date | null;
}

export function getBindingStatus({ status, endsAt }: BindingLifetime, now: Date): BindingStatus {
  return status === 'active' && endsAt !== null && now >= endsAt ? 'expired' : status;
}

/** Replaces a row's stored status with its status at `now`. */
export function resolveBindingStatus<Row extends BindingLifetime>(
  row: Row,
  now: Date,
): Omit<Row, 'status'> & { status: BindingStatus } {
  return { ...row, status: getBindingStatus(row, now) };
}

export function getNextStatus(
  status: StoredBindingStatus,
  action: BindingAction,
): StoredBindingStatus {
  const { from, to } = STATUS_TRANSITIONS[action];
  if (from.some((allowedStatus) => allowedStatus === status)) return to;
  throw new ApiError('bindingStatusChanged', `Cannot ${action} a binding with status ${status}`);
}

/** Returns the end columns for a tenant, and none for any other role. */
export function getTenancyTerms(
  { role, timeZone }: { role: BindingRole; timeZone: string },
  endDate: string | undefined,
): { endDate?: string; endsAt?: Date } {
  if (role !== 'tenant') return {};
  if (!endDate) throw new ApiError('endDateRequired', 'endDate is required for role tenant');
  return { endDate, endsAt: getEndsAt(endDate, timeZone) };
}

interface RequestedTerms {
  endDate?: string;
  permissions?: MemberPermissions;
}

/** Returns the columns that staff can set: a tenant's end date, and an unlinked member's permissions. */
export function getStaffTerms(
  binding: { role: BindingRole; ownerBindingId: string | null; timeZone: string },
  { endDate, permissions }: RequestedTerms,
): Partial<MemberPermissions> & { endDate?: string; endsAt?: Date } {
  if (binding.role === 'owner') return { canPay: true, canInviteVisitors: true };
  if (permissions && binding.ownerBindingId) {
    throw new ApiError(
      'permissionsSetByOwner',
      'permissions must be absent when an owner is linked',
    );
  }
  return { ...permissions, ...getTenancyTerms(binding, endDate) };
}
