import {expect} from 'vitest';
import {problemSchema} from '../../src/http/schemas.js';
import {routes} from '../../src/modules/index.js';

function findRoute(method, path) {
  const [pathname] = path.split('?');
  return routes.find(
    route =>
      route.method === method &&
      new RegExp(`^${route.path.replace(/\{\w+\}/g, '[^/]+')}$`).test(pathname),
  );
}

/** Parsing strips undeclared fields, so the comparison also catches a field that leaks. */
export function assertResponseSchema(method, path, response) {
  const schema = response.ok ? findRoute(method, path)?.response : problemSchema;
  if (schema && !Buffer.isBuffer(response.body)) {
    expect(response.body).toEqual(schema.parse(response.body));
  }
}
