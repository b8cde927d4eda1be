import { seedAuditLog } from './audit-log';
import type { Demo } from './demo';
import { seedOverview } from './overview';

export const SITE_SEEDS: ((demo: Demo) => Promise<void>)[] = [seedAuditLog, seedOverview];
