import type { Feature } from '../../feature';
import { registerFaceRoutes } from './routes';

export const facesFeature: Feature = { registerRoutes: registerFaceRoutes };
