import {OpenApiGeneratorV31} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';
import {isIdParameter} from './parseRequest.js';
import {idSchema, problemSchema} from './schemas.js';

function buildPathSchema({path}) {
  const names = [...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => name);
  return z.object(
    Object.fromEntries(names.map(name => [name, isIdParameter(name) ? idSchema : z.string()])),
  );
}

function buildHeaderSchema({access, isTenantRoute, isWrite}) {
  return z.object({
    ...(isTenantRoute && {'X-Tenant-Id': idSchema}),
    ...(isWrite && access !== 'public' && {'Idempotency-Key': z.string().optional()}),
  });
}

function buildRequestBody({body, upload}) {
  if (upload) {
    const schema = z.object({...body?.shape, file: z.string().meta({format: 'binary'})});
    return {required: true, content: {'multipart/form-data': {schema}}};
  }
  return body && {required: true, content: {'application/json': {schema: body}}};
}

function buildResponseContent({response, download}) {
  if (download) {
    return Object.fromEntries(
      download.map(type => [type, {schema: {type: 'string', format: 'binary'}}]),
    );
  }
  return response && {'application/json': {schema: response}};
}

function buildOperation(route) {
  return {
    operationId: route.operationId,
    summary: route.summary,
    method: route.method,
    path: route.path,
    tags: [route.path.split('/')[1]],
    security: route.access === 'public' ? [] : [{accessToken: []}],
    'x-access': route.access,
    request: {
      params: buildPathSchema(route),
      query: route.query,
      headers: buildHeaderSchema(route),
      body: buildRequestBody(route),
    },
    responses: {
      [route.status]: {description: 'Success', content: buildResponseContent(route)},
      default: {
        description: 'Problem details',
        content: {'application/problem+json': {schema: problemSchema}},
      },
    },
  };
}

export function buildOpenApiDocument(routes) {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'accessToken',
      component: {type: 'http', scheme: 'bearer'},
    },
    ...routes.map(route => ({type: 'route', route: buildOperation(route)})),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Firmstead API',
      version: '0.1.0',
      description:
        'The x-access of an operation is "public", "user", "member" or the permission that it needs.',
    },
  });
}
