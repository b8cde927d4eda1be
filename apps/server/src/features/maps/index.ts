import type { Feature } from '../../feature';
import { registerMapRoutes } from './routes';

export const mapsFeature: Feature = { registerRoutes: registerMapRoutes };
