import type { Feature } from '../feature';
import { compoundSettingsFeature } from './compound-settings';
import { rosterFeature } from './roster';

export const ROSTER_FEATURES: Feature[] = [compoundSettingsFeature, rosterFeature];
