import type { Feature } from '../../feature';
import { registerCompoundRoutes } from './routes';

export const compoundsFeature: Feature = { registerRoutes: registerCompoundRoutes };
