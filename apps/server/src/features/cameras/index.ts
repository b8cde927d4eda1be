import type { Feature } from '../../feature';
import { registerCameraRoutes } from './routes';
import { removeStreamJob } from './service';

export const camerasFeature: Feature = {
  registerRoutes: registerCameraRoutes,
  jobs: [removeStreamJob],
};
