import {readFileSync} from 'node:fs';
import {readBody} from '../../server/dev/scriptedServer.js';
import {findButton} from './actions.mjs';

export const PASS_IMAGE = {
  name: 'Pass für Zoë.jpg',
  mimeType: 'image/jpeg',
  buffer: readFileSync(new URL('../files/pass.jpg', import.meta.url)),
};

/** Answers the file picker of the upload form with `file`: `{name, mimeType, buffer}`. */
export async function pickFile(page, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    findButton(page, /^Choose a file|Change$/).click(),
  ]);
  await fileChooser.setFiles(file);
}

export function createDocument(client, fields) {
  return readBody(
    client.upload('/documents', {
      fields: {category: 'Identification', ...fields},
      fileName: PASS_IMAGE.name,
      content: PASS_IMAGE.buffer,
    }),
  );
}
