import express from 'express';
import {createRouteHandler} from './createRouteHandler.js';

function getFirstSegment(path) {
  return path.split('/')[1];
}

/** Express tries a router's paths one by one, so each first path segment has a router of its own. */
export function createApiRouter(routes, dependencies) {
  const routersBySegment = new Map();
  for (const route of routes) {
    const segment = getFirstSegment(route.path);
    const router = routersBySegment.get(segment) ?? express.Router();
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, createRouteHandler(route, dependencies));
    routersBySegment.set(segment, router);
  }

  return function routeRequest(request, response, next) {
    const router = routersBySegment.get(getFirstSegment(request.path));
    return router ? router(request, response, next) : next();
  };
}
