import {resolveLabel} from '../../database/labels.js';
import {getRecord, insertRecord, lockRecord, updateRecord} from '../../database/records.js';
import {
  assertAssetIsAssigned,
  assertAssetIsNotRetired,
  assertAssetIsUnassigned,
  assertEmployeeIsNotTerminated,
} from './assetRules.js';
import {assetEventTable, assetTable, assetWithHistoryTable} from './queries.js';

/** The database changes the asset's holder with an "assigned" or "returned" event. */
function insertEvent(transaction, asset, values) {
  return insertRecord(transaction, assetEventTable, {
    assetId: asset.id,
    condition: asset.condition,
    ...values,
  });
}

/** `values` match `assetCreateSchema`. */
export async function createAsset(transaction, values) {
  const category = await resolveLabel(transaction, assetTable, 'category', values.category);
  return insertRecord(transaction, assetWithHistoryTable, {...values, category});
}

export async function updateAsset(transaction, id, values) {
  const asset = await lockRecord(transaction, assetTable, id);
  const {condition = asset.condition} = values;
  if (condition === 'retired') {
    assertAssetIsUnassigned(asset);
  }
  if (condition !== asset.condition) {
    await insertEvent(transaction, asset, {action: 'conditionChanged', condition});
  }
  const category = await resolveLabel(transaction, assetTable, 'category', values.category, id);
  return updateRecord(transaction, assetWithHistoryTable, id, {...values, category});
}

export async function assignAsset(transaction, id, {id: eventId, employeeId}) {
  const asset = await lockRecord(transaction, assetTable, id);
  assertAssetIsUnassigned(asset);
  assertAssetIsNotRetired(asset);
  await assertEmployeeIsNotTerminated(transaction, employeeId);
  await insertEvent(transaction, asset, {id: eventId, action: 'assigned', employeeId});
  return getRecord(transaction, assetWithHistoryTable, id);
}

export async function returnAsset(transaction, id, {id: eventId, employeeId}) {
  assertAssetIsAssigned(await lockRecord(transaction, assetTable, id));
  // Read before the return, which can move the asset out of the caller's scope.
  const asset = await getRecord(transaction, assetWithHistoryTable, id);
  const event = await insertEvent(transaction, asset, {
    id: eventId,
    action: 'returned',
    employeeId: employeeId ?? asset.assignedEmployeeId,
  });
  return {
    ...asset,
    assignedEmployeeId: null,
    assignedEmployeeName: null,
    updatedAt: event.at,
    history: [...asset.history, event],
  };
}
