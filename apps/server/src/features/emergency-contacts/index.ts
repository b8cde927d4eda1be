import type { Feature } from '../../feature';
import { registerEmergencyContactRoutes } from './routes';

export const emergencyContactsFeature: Feature = { registerRoutes: registerEmergencyContactRoutes };
