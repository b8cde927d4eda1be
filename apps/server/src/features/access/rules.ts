import type { DenialReason } from '@homeward/contracts/access';
import type { BindingStatus } from '@homeward/contracts/bindings';
import { type BindingLifetime, getBindingStatus } from '../bindings/rules';

export interface BindingAccess extends BindingLifetime {
  id: string;
  isDoorGranted: boolean;
}

export interface AccessRequest {
  door: { online: boolean };
  /** Null when the credential belongs to no binding of the door's compound. */
  binding: BindingAccess | null;
}

const STATUS_DENIAL_REASONS: Record<BindingStatus, DenialReason | null> = {
  active: null,
  pending: 'bindingNotApproved',
  rejected: 'bindingNotApproved',
  suspended: 'bindingSuspended',
  expired: 'bindingExpired',
  removed: 'unknownCredential',
};

/** Decides every open request. Returns null when the door may open. */
export function evaluateAccess({ door, binding }: AccessRequest, now: Date): DenialReason | null {
  if (!binding) return 'unknownCredential';
  const statusDenialReason = STATUS_DENIAL_REASONS[getBindingStatus(binding, now)];
  if (statusDenialReason) return statusDenialReason;
  if (!binding.isDoorGranted) return 'doorNotGranted';
  if (!door.online) return 'doorOffline';
  return null;
}
