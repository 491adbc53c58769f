import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {build, preview} from 'vite';

const configFile = fileURLToPath(new URL('../../dev/preview/vite.config.mjs', import.meta.url));

/** Builds the preview once for the whole run, and serves it at PREVIEW_URL. */
export default async function buildPreview() {
  const outDir = await mkdtemp(path.join(tmpdir(), 'firmstead-preview-'));
  const config = {configFile, logLevel: 'error', build: {outDir, minify: false}};
  await build(config);
  const server = await preview({...config, preview: {port: 0}});
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.httpServer.address().port}`;

  return async function removePreview() {
    await server.close();
    await rm(outDir, {recursive: true});
  };
}
