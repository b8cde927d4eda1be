import type { Feature } from '../../feature';
import { registerCompoundSettingsRoutes } from './routes';

export const compoundSettingsFeature: Feature = { registerRoutes: registerCompoundSettingsRoutes };
