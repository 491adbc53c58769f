import {findButton, openModule, selectMenuAction} from './actions.mjs';

export async function openImport(page, moduleTitle) {
  await openModule(page, moduleTitle);
  await selectMenuAction(page, 'Import from a spreadsheet');
}

/** `content` is a Buffer, or the lines of a CSV file. */
export async function chooseSpreadsheet(page, name, content) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    findButton(page, /^(Choose (a|another)|Change the) file$/).click(),
  ]);
  const buffer = Buffer.isBuffer(content) ? content : Buffer.from(content.join('\r\n'));
  await fileChooser.setFiles({name, mimeType: 'text/csv', buffer});
}
