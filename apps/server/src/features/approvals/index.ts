import type { Feature } from '../../feature';
import { registerApprovalRoutes, registerRosterMatchRoutes } from './routes';

export const approvalsFeature: Feature = {
  registerRoutes(api, context) {
    registerApprovalRoutes(api, context);
    registerRosterMatchRoutes(api, context);
  },
};
