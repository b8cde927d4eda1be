import type { Feature } from '../../feature';
import { registerResidentNoticeRoutes } from './resident-routes';
import { registerStaffNoticeRoutes } from './staff-routes';

export const noticesFeature: Feature = {
  registerRoutes(api, context) {
    registerResidentNoticeRoutes(api, context);
    registerStaffNoticeRoutes(api, context);
  },
};
