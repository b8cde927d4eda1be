import type { Feature } from '../feature';
import { auditEntriesFeature } from './audit-entries';
import { doorSettingsFeature } from './door-settings';
import { overviewFeature } from './overview';
import { staffFeature } from './staff';

export const SITE_FEATURES: Feature[] = [
  auditEntriesFeature,
  doorSettingsFeature,
  overviewFeature,
  staffFeature,
];
