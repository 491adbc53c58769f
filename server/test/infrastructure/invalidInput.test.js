import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {afterAll, beforeEach, describe, expect, test} from 'vitest';
import {shiftDate} from '../../dev/demo/dates.js';
import {readBody} from '../../dev/scriptedServer.js';
import {DEV_CLIENT_ID, startIdentityProvider} from '../../dev/startIdentityProvider.js';
import {startDemoServer} from '../support/demoServer.js';
import {
  buildValidFields,
  createFieldsArbitrary,
  DEEPLY_NESTED_JSON,
  fileArbitrary,
  MALFORMED_BODIES,
  pathParameterArbitrary,
  UNKNOWN_ID,
} from '../support/invalidRequests.js';
import {operations, resolveSchema} from '../support/openApiOperations.js';
import {startTestServer} from '../support/startTestServer.js';

const RUN_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 30),
  endOnFailure: true,
};

const demoServer = await startDemoServer();
const {userId, sessionId, tenantId, employeeId} = await demoServer.signInAsLogin('admin');

// A second instance, because the first one's sign-in is a stand-in that trusts its input.
const provider = await startIdentityProvider({port: 0});
const server = await startTestServer(
  {
    DATABASE_URL: demoServer.settings.DATABASE_URL,
    OIDC_ISSUER: provider.issuer,
    OIDC_CLIENT_ID: DEV_CLIENT_ID,
  },
  {identityProvider: undefined},
);
afterAll(() => Promise.all([server.stopServer(), provider.stopProvider()]));

const admin = server.createClient({userId, sessionId}, tenantId);
const {today} = await readBody(admin.get('/tenant'));
const context = {
  today,
  knownValues: {
    employeeId,
    roleId: (await readBody(admin.get('/roles'))).items[0].id,
    currency: 'GBP',
    timeZone: 'UTC',
    start: shiftDate(today, 100),
    end: shiftDate(today, 104),
    periodStart: shiftDate(today, 100),
    periodEnd: shiftDate(today, 129),
  },
};

/** Replaces each parameter with values from the list at the path before it, so that handlers find records. */
async function listPaths(pathTemplate) {
  const match = pathTemplate.match(/^(.*?)\/\{(\w+)\}(.*)$/);
  if (!match) {
    return [pathTemplate];
  }
  const [, prefix, name, suffix] = match;
  const {body} = await admin.get(prefix);
  // Without the admin's own membership, which a request could deactivate.
  const ids =
    body.items?.filter(item => item.id && item.userId !== userId).map(item => item.id) ?? [];
  const fallbackValues = name === 'collection' ? ['employees', 'leads', 'assets'] : [UNKNOWN_ID];
  const values = ids.length > 0 ? ids.slice(0, 5) : fallbackValues;
  return (await Promise.all(values.map(value => listPaths(`${prefix}/${value}${suffix}`)))).flat();
}

function buildQuerySchema({parameters}) {
  const queryParameters = parameters.filter(parameter => parameter.in === 'query');
  return {
    properties: Object.fromEntries(queryParameters.map(({name, schema}) => [name, schema])),
    required: queryParameters.filter(({required}) => required).map(({name}) => name),
  };
}

function toTextFields(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [
      field,
      typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
    ]),
  );
}

function sendRequest({method, formSchema}, path, input, file) {
  if (method === 'get') {
    return admin.get(`${path}?${new URLSearchParams(toTextFields(input))}`);
  }
  const headers = {'Idempotency-Key': randomUUID()};
  if (formSchema && file) {
    const fields = toTextFields(input);
    delete fields.file;
    return admin.upload(path, {fields, ...file}, headers);
  }
  return admin[method](path, input, headers);
}

function expectSuccessOrNamedRefusal({status, body}) {
  expect(status, body.detail).toBeLessThan(500);
  if (status >= 400) {
    expect(body).toMatchObject({
      code: expect.stringMatching(/^[a-z_]+$/),
      detail: expect.stringMatching(/\w/),
    });
    // These mean that a database error stood in for validation.
    expect(body.code, body.detail).not.toMatch(/^(invalid_value|.*_check)$/);
  }
}

// Had an earlier operation ended the admin's access, the later ones would pass without being reached.
beforeEach(async () => {
  await readBody(admin.get('/tenant'));
});

// Deletions come last, and those of the account and the tenant last of all.
function getOrderIndex({method, path}) {
  return method === 'delete' ? ({'/me': 2, '/tenant': 3}[path] ?? 1) : 0;
}

describe.each(operations.toSorted((left, right) => getOrderIndex(left) - getOrderIndex(right)))(
  '$name',
  operation => {
    const inputSchema = resolveSchema(
      operation.jsonSchema ?? operation.formSchema ?? buildQuerySchema(operation),
    );

    if (operation.method !== 'get') {
      test('refuses malformed, huge and deeply nested bodies', async () => {
        const [path] = await listPaths(operation.path);
        const nestedBodies = Object.entries(inputSchema.properties ?? {})
          .filter(([, schema]) => [resolveSchema(schema).type].flat().includes('object'))
          .map(([field]) =>
            JSON.stringify({...buildValidFields(inputSchema, context), [field]: 'NESTED'}).replace(
              '"NESTED"',
              DEEPLY_NESTED_JSON,
            ),
          );

        for (const body of [...MALFORMED_BODIES, ...nestedBodies]) {
          const response = await sendRequest(operation, path, body);

          expectSuccessOrNamedRefusal(response);
        }
      });
    }

    test('answers hostile values with a success or a named refusal', async () => {
      const pathArbitrary = fc.oneof(
        {weight: 9, arbitrary: fc.constantFrom(...(await listPaths(operation.path)))},
        {
          weight: 1,
          arbitrary: pathParameterArbitrary.map(value => operation.path.replace(/\{\w+\}/g, value)),
        },
      );
      const hasFields = Object.keys(inputSchema.properties ?? {}).length > 0;
      const inputArbitrary = createFieldsArbitrary(inputSchema, context);

      await fc.assert(
        fc.asyncProperty(
          pathArbitrary,
          hasFields || !operation.path.includes('{')
            ? inputArbitrary
            : fc.oneof(inputArbitrary, fc.constant({})),
          fileArbitrary,
          async (path, input, file) =>
            expectSuccessOrNamedRefusal(await sendRequest(operation, path, input, file)),
        ),
        {...RUN_OPTIONS, numRuns: hasFields ? RUN_OPTIONS.numRuns : 8},
      );
    });
  },
);
