import type { Feature } from '../../feature';
import { registerStaffRoutes } from './routes';

export const staffFeature: Feature = { registerRoutes: registerStaffRoutes };
