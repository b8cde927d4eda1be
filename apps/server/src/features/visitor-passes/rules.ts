import type { PassStatus } from '@homeward/contracts/visitor-passes';
import type { StoredBindingStatus } from '../../database/schema.generated';
import { getBindingStatus } from '../bindings/rules';

export interface PassState {
  isRevoked: boolean;
  startsAt: Date;
  endsAt: Date;
  usedCount: number;
  maxUseCount: number;
  hostStatus: StoredBindingStatus;
  hostEndsAt: Date | null;
  canHostInvite: boolean;
  isHostBlocked: boolean;
}

/** A pass counts as revoked while its host cannot invite visitors. */
export function getPassStatus(pass: PassState, now: Date): PassStatus {
  if (pass.isRevoked) return 'revoked';
  if (pass.usedCount >= pass.maxUseCount) return 'used';
  if (now >= pass.endsAt) return 'expired';
  const hostStatus = getBindingStatus({ status: pass.hostStatus, endsAt: pass.hostEndsAt }, now);
  if (hostStatus !== 'active' || !pass.canHostInvite || pass.isHostBlocked) return 'revoked';
  return 'active';
}
