import type { Feature } from '../../feature';
import { registerApprovalRoutes } from './routes';

export const approvalsFeature: Feature = { registerRoutes: registerApprovalRoutes };
