import type { Feature } from '../feature';
import { faceAlertsFeature } from './face-alerts';
import { faceEnrollmentsFeature } from './face-enrollments';
import { faceTerminalsFeature } from './face-terminals';

export const HARDWARE_FEATURES: Feature[] = [
  faceAlertsFeature,
  faceEnrollmentsFeature,
  faceTerminalsFeature,
];
