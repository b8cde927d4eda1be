export { AuditLogScreen as default } from '../../../features/audit-entries/audit-log-screen';
