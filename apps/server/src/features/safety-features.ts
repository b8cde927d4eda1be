import type { Feature } from '../feature';
import { alarmsFeature } from './alarms';
import { emergencyContactsFeature } from './emergency-contacts';
import { mapsFeature } from './maps';
import { specialCareFeature } from './special-care';

export const SAFETY_FEATURES: Feature[] = [
  alarmsFeature,
  emergencyContactsFeature,
  mapsFeature,
  specialCareFeature,
];
