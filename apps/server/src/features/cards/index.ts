import type { Feature } from '../../feature';
import { registerResidentCardRoutes } from './resident-routes';
import { registerStaffCardRoutes } from './staff-routes';

export const cardsFeature: Feature = {
  registerRoutes(api, context) {
    registerResidentCardRoutes(api, context);
    registerStaffCardRoutes(api, context);
  },
};
