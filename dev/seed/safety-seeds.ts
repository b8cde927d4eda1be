import { seedAlarms } from './alarms';
import type { Demo } from './demo';
import { seedMaps } from './maps';
import { seedSpecialCare } from './special-care';

export const SAFETY_SEEDS: ((demo: Demo) => Promise<void>)[] = [
  seedMaps,
  seedSpecialCare,
  seedAlarms,
];
