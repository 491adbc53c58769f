import sql from 'sql-template-tag';
import {ConflictError} from '../../errors.js';

export function assertAssetIsUnassigned(asset) {
  if (asset.assignedEmployeeId) {
    throw new ConflictError(
      'asset_assigned',
      `asset ${asset.id} has assignedEmployeeId ${asset.assignedEmployeeId}`,
    );
  }
}

export function assertAssetIsAssigned(asset) {
  if (!asset.assignedEmployeeId) {
    throw new ConflictError('asset_not_assigned', `asset ${asset.id} has no assignedEmployeeId`);
  }
}

export function assertAssetIsNotRetired(asset) {
  if (asset.condition === 'retired') {
    throw new ConflictError('asset_retired', `asset ${asset.id} has condition "retired"`);
  }
}

/** An unknown `employeeId` passes here and is refused by the foreign key. */
export async function assertEmployeeIsNotTerminated(transaction, employeeId) {
  const terminatedEmployee = await transaction.queryRow(sql`
    select id from employee_directory where id = ${employeeId} and is_terminated`);
  if (terminatedEmployee) {
    throw new ConflictError(
      'employee_terminated',
      `employee ${employeeId} has status "terminated"`,
    );
  }
}
