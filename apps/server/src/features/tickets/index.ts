import type { Feature } from '../../feature';
import { registerResidentTicketRoutes } from './resident-routes';
import { registerStaffTicketRoutes } from './staff-routes';

export const ticketsFeature: Feature = {
  registerRoutes(api, context) {
    registerResidentTicketRoutes(api, context);
    registerStaffTicketRoutes(api, context);
  },
};
