import sql from 'sql-template-tag';
import {selectFields} from '../../database/records.js';
import {buildEmployeeScopeCondition, buildUserScopeCondition} from '../../database/scope.js';
import {selectEmployeeName} from '../directory/nameDirectories.js';

export const assetTable = {
  name: 'assets',
  module: 'assets',
  columns: sql`
    ${selectFields('assets', [
      'id',
      'tenantId',
      'tag',
      'name',
      'category',
      'serialNumber',
      'notes',
      'condition',
      'assignedEmployeeId',
      'createdBy',
      'customFields',
      'createdAt',
      'updatedAt',
    ])},
    ${selectEmployeeName('assets.assigned_employee_id')} as "assignedEmployeeName"`,
  buildScopeCondition: member => sql`
    ${buildEmployeeScopeCondition(member, 'assets', 'assets.assigned_employee_id')}
    or ${buildUserScopeCondition(member, 'assets', ['assets.created_by'])}`,
};

export const assetEventTable = {
  name: 'asset_events',
  module: 'assets',
  columns: sql`
    ${selectFields('asset_events', ['id', 'action', 'employeeId', 'condition', 'actorId'])},
    ${selectEmployeeName('asset_events.employee_id')} as "employeeName",
    app.format_instant(asset_events.created_at) as at`,
};

export const assetWithHistoryTable = {
  ...assetTable,
  columns: sql`
    ${assetTable.columns},
    to_json(array(
      select to_json(event)
      from asset_events, lateral (select ${assetEventTable.columns}) as event
      where (asset_events.tenant_id, asset_events.asset_id) = (assets.tenant_id, assets.id)
      order by asset_events.sequence_number
    )) as history`,
};
