import {readFileSync} from 'node:fs';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url)));

/** Every operation of the OpenAPI file, with `name` such as "GET /tasks/{id}". */
export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method,
    path,
    access: operation['x-access'],
    parameters: operation.parameters ?? [],
    jsonSchema: operation.requestBody?.content['application/json']?.schema,
    formSchema: operation.requestBody?.content['multipart/form-data']?.schema,
  })),
);

/** Follows a reference, and takes the first alternative of a union. */
export function resolveSchema(schema) {
  if (schema.$ref) {
    return resolveSchema(document.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  return alternatives ? resolveSchema(alternatives[0]) : schema;
}
