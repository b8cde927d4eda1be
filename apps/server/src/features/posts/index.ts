import type { Feature } from '../../feature';
import { registerResidentPostRoutes } from './resident-routes';
import { registerStaffPostRoutes } from './staff-routes';

export const postsFeature: Feature = {
  registerRoutes(api, context) {
    registerResidentPostRoutes(api, context);
    registerStaffPostRoutes(api, context);
  },
};
