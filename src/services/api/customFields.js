import {compareBy} from '../../utils/comparators';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useQueuedWrites} from './hooks/useQueuedWrites';

/** @typedef {import('./schema').components['schemas']} Schemas */

const CUSTOM_FIELDS = defineCollection({name: 'custom-fields'});

const comparePositions = compareBy(field => field.position);

/**
 * The fields of `collection`, or of all collections, in order and with the archived ones.
 * One request serves every collection, so one cached response makes all forms work offline.
 * @returns {{data?: Schemas['CustomField'][]}}
 */
export function useCustomFieldsQuery(collection) {
  const list = useListQuery(CUSTOM_FIELDS);
  const data = list.data
    ?.filter(field => !collection || field.collection === collection)
    .sort(comparePositions);
  return {...list, data};
}

export function useCustomFieldWrites() {
  const writes = useQueuedWrites(CUSTOM_FIELDS);

  /** @param {Schemas['CustomFieldUpdate']} body */
  function updateCustomField(field, body, options) {
    return writes.updateRecord({
      label: `Change to custom field: ${field.label}`,
      id: field.id,
      body,
      ...options,
    });
  }

  return {
    /** @param {Schemas['CustomFieldCreate']} body */
    createCustomField: (body, position) =>
      writes.createRecord({
        label: `New custom field: ${body.label}`,
        body,
        predictedValues: {position, isArchived: false},
      }),
    updateCustomField,
    swapCustomFields: (field, otherField) =>
      updateCustomField(
        field,
        {position: otherField.position},
        {
          otherEffects: [
            {
              collection: CUSTOM_FIELDS.name,
              type: 'update',
              recordId: otherField.id,
              values: {position: field.position},
            },
          ],
        },
      ),
  };
}
