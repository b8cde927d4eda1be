import type { Feature } from '../../feature';
import { registerAccountRoutes } from './routes';

export const accountsFeature: Feature = { registerRoutes: registerAccountRoutes };
