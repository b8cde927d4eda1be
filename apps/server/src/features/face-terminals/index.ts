import type { Feature } from '../../feature';
import { HEALTH_CHECK_INTERVAL_MS } from '../doors/health-service';
import { registerTerminalEventRoute } from './event-route';
import { registerFaceTerminalRoutes } from './routes';
import { syncFaceTerminals } from './sync-service';

export const faceTerminalsFeature: Feature = {
  registerRoutes(api, context) {
    registerFaceTerminalRoutes(api, context);
    registerTerminalEventRoute(api, context);
  },
  periodicTasks: [
    { name: 'syncFaceTerminals', intervalMs: HEALTH_CHECK_INTERVAL_MS, run: syncFaceTerminals },
  ],
};
