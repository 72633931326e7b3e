export { AuditLogScreen as default } from '../../../features/audit/AuditLogScreen';
