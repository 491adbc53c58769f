import {useMemo} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useTenant} from '../../context/TenantContext';
import {compareBy} from '../../utils/comparators';
import {isSameLabel, listDistinctLabels} from '../../utils/labels';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useQueuedWrites} from './hooks/useQueuedWrites';
import {useRecordQuery} from './hooks/useRecordQuery';
import {useResourceQuery} from './hooks/useResourceQuery';
import {useWriteEffects} from './hooks/useWriteEffects';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const ASSETS = defineCollection({
  name: 'assets',
  dependsOn: ['directory'],
  getSearchText: asset => [asset.tag, asset.name, asset.category, asset.serialNumber].join(' '),
  filterMatchers: {
    category: (asset, category) => isSameLabel(asset.category, category),
    isAssigned: (asset, isAssigned) => Boolean(asset.assignedEmployeeId) === isAssigned,
  },
  getComparator: () => compareBy(asset => `${asset.name.toLowerCase()} ${asset.id}`),
});

/**
 * @param {import('./schema').operations['listAssets']['parameters']['query']} filters
 * @returns {{data?: Schemas['AssetListItem'][]}}
 */
export function useAssetsQuery(filters, options) {
  return useListQuery(ASSETS, filters, options);
}

/** @returns {{data?: Schemas['Asset']}} */
export function useAssetQuery(id) {
  return useRecordQuery(ASSETS, id);
}

/** @returns {Schemas['AssetSuggestions']['categories']} The categories in use, those of queued writes included. */
export function useAssetCategories() {
  const query = useResourceQuery({path: '/assets/suggestions', dependsOn: [ASSETS.name]});
  const effects = useWriteEffects(ASSETS.name, query.requestedAt);
  return listDistinctLabels([
    ...(query.data?.categories ?? []),
    ...effects.map(effect => effect.values?.category),
  ]);
}

export function useAssetWrites() {
  const {userId} = useTenant();
  const writes = useQueuedWrites(ASSETS);

  return useMemo(() => {
    /** `event` is the history entry that the server adds for `action`. */
    function changeHolder(asset, {label, action, event, predictedValues}) {
      const values = {...event, id: generateUuid(), actorId: userId, at: new Date().toISOString()};
      return writes.runRecordAction({
        label,
        id: asset.id,
        action,
        /** @type {Schemas['AssetAssign'] | Schemas['AssetReturn']} */
        body: {id: values.id, employeeId: event.employeeId},
        predictedValues,
        otherEffects: [
          {collection: ASSETS.name, type: 'append', recordId: asset.id, field: 'history', values},
        ],
      });
    }

    return {
      /** @param {Schemas['AssetCreate']} body */
      createAsset: body =>
        writes.createRecord({
          label: `New asset: ${body.name}`,
          body,
          predictedValues: {assignedEmployeeId: null, assignedEmployeeName: null, history: []},
        }),
      /** @param {Schemas['AssetUpdate']} body */
      updateAsset: (asset, body) =>
        writes.updateRecord({label: `Change to asset: ${asset.name}`, id: asset.id, body}),
      deleteAsset: asset =>
        writes.deleteRecord({label: `Delete asset: ${asset.name}`, id: asset.id}),
      assignAsset: (asset, {employeeId, employeeName}) =>
        changeHolder(asset, {
          label: `Assign ${asset.name} to ${employeeName}`,
          action: 'assign',
          event: {action: 'assigned', employeeId, employeeName},
          predictedValues: {assignedEmployeeId: employeeId, assignedEmployeeName: employeeName},
        }),
      returnAsset: asset =>
        changeHolder(asset, {
          label: `Return of ${asset.name} by ${asset.assignedEmployeeName}`,
          action: 'return',
          event: {
            action: 'returned',
            employeeId: asset.assignedEmployeeId,
            employeeName: asset.assignedEmployeeName,
          },
          predictedValues: {assignedEmployeeId: null, assignedEmployeeName: null},
        }),
    };
  }, [userId, writes]);
}
