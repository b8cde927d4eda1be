import type { Feature } from '../../feature';
import { registerFinanceRoutes } from './routes';

export const financeFeature: Feature = { registerRoutes: registerFinanceRoutes };
