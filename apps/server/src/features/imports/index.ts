import type { Feature } from '../../feature';
import { registerProgressRoute } from './routes';

export const importsFeature: Feature = { registerRoutes: registerProgressRoute };
