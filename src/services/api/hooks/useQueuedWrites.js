import {useMemo} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useTenant} from '../../../context/TenantContext';
import {useUserSession} from '../../../context/UserSessionContext';

function addFields(
  {request, effects: [effect, ...otherEffects], ...write},
  {body, predictedValues},
) {
  return {
    ...write,
    request: {...request, body: {...request.body, ...body}},
    effects: [
      {...effect, values: {...effect.values, ...body, ...predictedValues}},
      ...otherEffects,
    ],
  };
}

/**
 * The writes of `collection` that go through the queue, and so work offline. Each resolves with
 * `{recordId, isQueued, result}` and rejects when the server refuses it promptly.
 * `label` names the write among the unsent changes. `predictedValues` are what the server will
 * add to the body, shown until it answers. `otherEffects` are the write's effects on other records.
 * `lateFields`, on a create or an action, is a promise of more `{body, predictedValues}`. The write is
 * stored at once and sent when it resolves, or without those fields after a restart.
 */
export function useQueuedWrites(collection) {
  const {tenant, userId} = useTenant();
  const {writeQueue} = useUserSession();

  return useMemo(() => {
    async function submitWrite(label, request, effect, {otherEffects = [], lateFields} = {}) {
      const effects = [{collection: collection.name, ...effect}, ...otherEffects];
      const write = {tenantId: tenant.id, label, request, effects};
      const outcome = await (lateFields
        ? writeQueue.submitDraft(
            write,
            lateFields.then(fields => addFields(write, fields)),
          )
        : writeQueue.submitWrite(write));
      return {...outcome, recordId: effect.recordId};
    }

    const getRecordPath = id => `${collection.path}/${id}`;

    return {
      createRecord({label, body, file, predictedValues, lateFields}) {
        const id = body.id ?? generateUuid();
        const createdAt = new Date().toISOString();
        const values = {
          createdAt,
          updatedAt: createdAt,
          createdBy: userId,
          ...body,
          ...predictedValues,
          id,
        };
        const request = {method: 'post', path: collection.path, body: {id, ...body}, file};
        return submitWrite(label, request, {type: 'create', recordId: id, values}, {lateFields});
      },

      /** `body` holds only the changed fields, so that another device's edits of other fields survive. */
      async updateRecord({label, id, body, predictedValues, otherEffects}) {
        if (Object.keys(body).length === 0) {
          return {isQueued: false, recordId: id};
        }
        const request = {method: 'patch', path: getRecordPath(id), body};
        return submitWrite(
          label,
          request,
          {
            type: 'update',
            recordId: id,
            values: {...body, ...predictedValues},
          },
          {otherEffects},
        );
      },

      deleteRecord({label, id, otherEffects}) {
        return submitWrite(
          label,
          {method: 'delete', path: getRecordPath(id)},
          {type: 'delete', recordId: id},
          {otherEffects},
        );
      },

      /** Posts to `/{collection}/{id}/{action}`. */
      runRecordAction({
        label,
        id,
        action,
        body = {},
        predictedValues = {},
        otherEffects,
        lateFields,
      }) {
        const request = {method: 'post', path: `${getRecordPath(id)}/${action}`, body};
        return submitWrite(
          label,
          request,
          {type: 'update', recordId: id, values: predictedValues},
          {otherEffects, lateFields},
        );
      },

      /** Posts to `/{collection}/{id}/{field}`, and shows the new item in the record's array `field`. */
      appendItem({label, id, field, body, predictedValues}) {
        const item = {id: generateUuid(), ...body};
        const request = {method: 'post', path: `${getRecordPath(id)}/${field}`, body: item};
        return submitWrite(label, request, {
          type: 'append',
          recordId: id,
          field,
          values: {...item, ...predictedValues},
        });
      },
    };
  }, [collection, tenant.id, userId, writeQueue]);
}
