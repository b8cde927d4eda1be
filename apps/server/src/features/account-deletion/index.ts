import type { Feature } from '../../feature';
import { registerAccountDeletionRoutes } from './routes';

export const accountDeletionFeature: Feature = { registerRoutes: registerAccountDeletionRoutes };
