import type { Feature } from '../../feature';
import { registerAuditEntryRoutes } from './routes';

export const auditEntriesFeature: Feature = { registerRoutes: registerAuditEntryRoutes };
