import type { Feature } from '../../feature';
import { registerDefaultDoorRoutes } from './default-door-routes';
import { registerDoorSettingsRoutes } from './routes';

export const doorSettingsFeature: Feature = {
  registerRoutes(api, context) {
    registerDoorSettingsRoutes(api, context);
    registerDefaultDoorRoutes(api, context);
  },
};
