import {readdirSync} from 'node:fs';

const moduleNames = readdirSync(new URL('.', import.meta.url), {withFileTypes: true})
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name)
  .sort();

const modules = await Promise.all(moduleNames.map(name => import(`./${name}/routes.js`)));

/** The `routes` that each directory here exports from its routes.js. */
export const routes = modules.flatMap(module => module.routes);
