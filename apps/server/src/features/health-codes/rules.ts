import type { HealthCode, HealthCodeStatus } from '@homeward/contracts/health-codes';

/** The nullable fields are null until staff set a status. */
export interface StoredHealthCode {
  isEnabled: boolean;
  status: HealthCodeStatus | null;
  endDate: string | null;
  endsAt: Date | null;
}

export function resolveHealthCode(
  { isEnabled, status, endDate, endsAt }: StoredHealthCode,
  now: Date,
): HealthCode {
  if (!status || !endsAt || now >= endsAt) return { isEnabled, status: 'unknown', endDate: null };
  return { isEnabled, status, endDate };
}
