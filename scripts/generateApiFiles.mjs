// Writes the app's API types and form rules from server/openapi.json.
import {readFile, writeFile} from 'node:fs/promises';
import openapiTS, {astToString} from 'openapi-typescript';

const OPENAPI_URL = new URL('../server/openapi.json', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../src/services/api/', import.meta.url);
const HEADER = '// Generated from server/openapi.json by `npm run generate`. Do not edit.\n\n';

function buildFieldRules(property, isListedAsRequired) {
  const alternatives = property.anyOf ?? [property];
  const isNullable = alternatives.some(({type}) => [type].flat().includes('null'));
  const {minLength, maxLength, format} = alternatives[0];
  const rejectsEmptyText = minLength > 0 && !format;
  return {
    isRequired: (!isNullable && (isListedAsRequired || rejectsEmptyText)) || undefined,
    maxLength,
    format: format === 'email' ? format : undefined,
  };
}

function buildSchemaRules({properties = {}, required = []}) {
  const entries = Object.entries(properties)
    .map(([name, property]) => [name, buildFieldRules(property, required.includes(name))])
    .filter(([, rules]) => Object.values(rules).some(Boolean));
  return Object.fromEntries(entries);
}

function buildRequestRules({paths, components}) {
  const schemaNames = Object.values(paths)
    .flatMap(Object.values)
    .map(operation =>
      operation.requestBody?.content['application/json']?.schema.$ref?.split('/').at(-1),
    )
    .filter(Boolean);
  return Object.fromEntries(
    schemaNames.sort().map(name => [name, buildSchemaRules(components.schemas[name])]),
  );
}

const document = JSON.parse(await readFile(OPENAPI_URL, 'utf8'));
await writeFile(
  new URL('requestRules.json', OUTPUT_DIRECTORY),
  `${JSON.stringify(buildRequestRules(document), null, 2)}\n`,
);
await writeFile(
  new URL('schema.d.ts', OUTPUT_DIRECTORY),
  HEADER + astToString(await openapiTS(document)),
);
