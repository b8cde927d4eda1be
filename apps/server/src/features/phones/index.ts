import type { Feature } from '../../feature';
import { registerPhoneRoutes } from './routes';

export const phonesFeature: Feature = { registerRoutes: registerPhoneRoutes };
