import type { Feature } from '../../feature';
import { registerResidentRoutes } from './routes';

export const residentsFeature: Feature = { registerRoutes: registerResidentRoutes };
