import sql from 'sql-template-tag';
import {selectFields} from '../../database/records.js';
import {buildEmployeeScopeCondition, buildUserScopeCondition} from '../../database/scope.js';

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
    (select full_name from employee_directory where id = assets.assigned_employee_id) as "assignedEmployeeName"`,
  buildScopeCondition: member => sql`
    ${buildEmployeeScopeCondition(member, 'assets', 'assets.assigned_employee_id')}
    or ${buildUserScopeCondition(member, 'assets', ['assets.created_by'])}`,
};

export const assetEventTable = {
  name: 'asset_events',
  module: 'assets',
  columns: sql`
    ${selectFields('asset_events', ['id', 'action', 'employeeId', 'condition', 'actorId'])},
    (select full_name from employee_directory where id = asset_events.employee_id) as "employeeName",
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

export const ASSETS_BY_NAME = {
  columns: ['name', 'id'],
  direction: 'asc',
  getCursorValues: asset => [asset.name, asset.id],
};
