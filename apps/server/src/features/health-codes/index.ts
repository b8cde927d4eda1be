import type { Feature } from '../../feature';
import { registerHealthCodeRoutes } from './routes';

export const healthCodesFeature: Feature = { registerRoutes: registerHealthCodeRoutes };
