import {AuditLogScreen} from './AuditLogScreen';

export const AUDIT_SCREENS = [
  {name: 'AuditLog', getComponent: () => AuditLogScreen, permission: 'audit:view'},
];
