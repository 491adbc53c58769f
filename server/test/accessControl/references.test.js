import {readFileSync} from 'node:fs';
import {describe, expect, test} from 'vitest';
import {createLead} from '../support/customerFactories.js';
import {createTenant, listFieldValues, readBody} from '../support/factories.js';
import {REFERENCE_FACTORIES, REQUEST_SENDERS} from '../support/referenceRequests.js';
import {queryAsOwner} from '../support/server.js';

const openApi = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

// These give a new record, or a choice within its own field, an id, and refer to nothing.
const NEW_RECORD_ID_FIELDS = ['id', 'choices.id', 'newAccountId', 'newProjectId'];

/** Returns the path of each id in `schema`, at any depth: a UUID, or a field named like an id. */
function listIdFields(schema, path = []) {
  if (schema.$ref) {
    return listIdFields(openApi.components.schemas[schema.$ref.split('/').at(-1)], path);
  }
  if (schema.format === 'uuid' || /Ids?$/.test(path.at(-1))) {
    return [path.join('.')];
  }
  const {properties = {}, items, additionalProperties, allOf, anyOf, oneOf} = schema;
  const innerSchemas = [items, additionalProperties, allOf, anyOf, oneOf].flat().filter(Boolean);
  return [
    ...Object.entries(properties).flatMap(([name, property]) =>
      listIdFields(property, [...path, name]),
    ),
    ...innerSchemas.flatMap(innerSchema => listIdFields(innerSchema, path)),
  ];
}

const references = Object.values(openApi.paths)
  .flatMap(operations => Object.values(operations))
  .flatMap(({operationId, requestBody}) =>
    Object.values(requestBody?.content ?? {})
      .flatMap(({schema}) => listIdFields(schema))
      .filter(field => !NEW_RECORD_ID_FIELDS.includes(field))
      .map(field => [operationId, field]),
  );

describe('an id in a request body', () => {
  test('is found in exactly the operations that have a request sender', () => {
    const operationIds = new Set(references.map(([operationId]) => operationId));

    expect([...operationIds].sort()).toEqual(Object.keys(REQUEST_SENDERS).sort());
  });

  test.each(references)("%s refuses another tenant's %s", async (operationId, field) => {
    expect(REFERENCE_FACTORIES).toHaveProperty([field]);
    expect(REQUEST_SENDERS).toHaveProperty([operationId]);
    const [{admin}, {admin: outsider}] = await Promise.all([createTenant(), createTenant()]);
    const ownFields = {[field]: await REFERENCE_FACTORIES[field](admin)};
    const foreignFields = {[field]: await REFERENCE_FACTORIES[field](outsider)};

    const foreignResponse = await REQUEST_SENDERS[operationId](admin, foreignFields, ownFields);
    const ownResponse = await REQUEST_SENDERS[operationId](admin, ownFields, ownFields);

    expect(foreignResponse.status).toBeOneOf([403, 404, 409, 422]);
    // The same request with the tenant's own id succeeds, so the id caused the refusal.
    expect(ownResponse.status, ownResponse.body.detail).toBeOneOf([200, 201]);
  });
});

describe("a new record's id", () => {
  test("may equal an id in another tenant and leaves that tenant's record alone", async () => {
    const [{admin}, {admin: outsider}] = await Promise.all([createTenant(), createTenant()]);
    const {id} = await createLead(outsider, {name: 'Theirs'});

    await readBody(admin.post('/leads', {id, name: 'Ours'}));

    expect(await listFieldValues(outsider, '/leads', 'name')).toEqual(['Theirs']);
  });

  test('is unique only within its tenant, in every tenant table', async () => {
    const indexesWithoutTenant = await queryAsOwner(`
      select indexrelid::regclass as name
      from pg_index
      join pg_attribute as tenant_column on (tenant_column.attrelid, tenant_column.attname) = (indrelid, 'tenant_id')
      join pg_attribute as id_column on (id_column.attrelid, id_column.attname) = (indrelid, 'id')
      where indisunique and id_column.attnum = any(indkey) and tenant_column.attnum <> all(indkey)`);

    expect(indexesWithoutTenant).toEqual([]);
  });
});
