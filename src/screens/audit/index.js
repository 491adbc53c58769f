import {AuditLogScreen} from './AuditLogScreen';

export const AUDIT_SCREENS = [
  {name: 'AuditLog', component: AuditLogScreen, permission: 'audit:view'},
];
