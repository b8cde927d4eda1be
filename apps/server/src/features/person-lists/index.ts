import type { Feature } from '../../feature';
import { registerPersonListRoutes } from './routes';

export const personListsFeature: Feature = { registerRoutes: registerPersonListRoutes };
