import type { DenialReason } from '@homeward/contracts/access';
import type { BindingStatus } from '@homeward/contracts/bindings';
import type { HealthCode } from '@homeward/contracts/health-codes';
import type { PassStatus } from '@homeward/contracts/visitor-passes';
import { type BindingLifetime, getBindingStatus } from '../bindings/rules';
import { getPassStatus, type PassState } from '../visitor-passes/rules';

interface HolderBase {
  id: string;
  isBlocked: boolean;
  isDoorGranted: boolean;
}

export interface BindingHolder extends HolderBase, BindingLifetime {
  kind: 'binding';
  /** Set when the credential is a card. */
  card?: { isVerified: boolean; isAllowed: boolean };
  /** Set when the credential is a health code. */
  healthCode?: HealthCode;
}

export interface PassHolder extends HolderBase, PassState {
  kind: 'visitorPass';
  /** The host. */
  bindingId: string;
}

export interface AllowListHolder extends HolderBase {
  kind: 'allowListEntry';
  startsAt: Date;
  endsAt: Date;
}

/** Whom a credential identifies, with that person's rights at one door. */
export type Holder = BindingHolder | PassHolder | AllowListHolder;

export interface AccessRequest {
  door: { online: boolean };
  /** Undefined when the credential belongs to nobody in the door's compound. */
  holder: Holder | undefined;
  isPasswordSuspended?: boolean;
}

const BINDING_DENIAL_REASONS: Record<BindingStatus, DenialReason | null> = {
  active: null,
  pending: 'bindingNotApproved',
  rejected: 'bindingNotApproved',
  suspended: 'bindingSuspended',
  expired: 'bindingExpired',
  removed: 'unknownCredential',
};

const PASS_DENIAL_REASONS: Record<PassStatus, DenialReason | null> = {
  active: null,
  used: 'passLimitReached',
  revoked: 'passRevoked',
  expired: 'passExpired',
};

function getCredentialDenialReason({ card, healthCode }: BindingHolder): DenialReason | null {
  if (card && !card.isVerified) return 'cardNotVerified';
  if (card && !card.isAllowed) return 'methodDisabled';
  if (!healthCode) return null;
  if (!healthCode.isEnabled) return 'methodDisabled';
  if (healthCode.status === 'red') return 'healthCodeRed';
  return healthCode.status === 'green' ? null : 'healthCodeUnconfirmed';
}

function getPeriodDenialReason(
  { startsAt, endsAt }: PassHolder | AllowListHolder,
  now: Date,
): DenialReason | null {
  if (now < startsAt) return 'passNotStarted';
  return now >= endsAt ? 'passExpired' : null;
}

function getHolderDenialReason(holder: Holder, now: Date): DenialReason | null {
  switch (holder.kind) {
    case 'binding':
      return (
        BINDING_DENIAL_REASONS[getBindingStatus(holder, now)] ?? getCredentialDenialReason(holder)
      );
    case 'visitorPass':
      return PASS_DENIAL_REASONS[getPassStatus(holder, now)] ?? getPeriodDenialReason(holder, now);
    case 'allowListEntry':
      return getPeriodDenialReason(holder, now);
  }
}

/** Decides every open request, whatever its method. Returns null when the door may open. */
export function evaluateAccess(
  { door, holder, isPasswordSuspended }: AccessRequest,
  now: Date,
): DenialReason | null {
  if (isPasswordSuspended) return 'passwordSuspended';
  if (!holder) return 'unknownCredential';
  if (holder.isBlocked) return 'personBlocked';
  const holderDenialReason = getHolderDenialReason(holder, now);
  if (holderDenialReason) return holderDenialReason;
  if (!holder.isDoorGranted) return 'doorNotGranted';
  if (!door.online) return 'doorOffline';
  return null;
}
