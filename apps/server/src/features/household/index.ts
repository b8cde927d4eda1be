import type { Feature } from '../../feature';
import { registerHouseholdRoutes } from './routes';

export const householdFeature: Feature = { registerRoutes: registerHouseholdRoutes };
