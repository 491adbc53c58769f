const ACCEPTED_TYPES = {document: 'application/pdf,image/*', spreadsheet: '.csv,.tsv,.txt,.xlsx'};
const CACHE_NAME = 'app-storage';

function describeBlob(blob, name) {
  return {uri: URL.createObjectURL(blob), name, size: blob.size, mimeType: blob.type};
}

async function readBlob({uri}) {
  const response = (await caches.match(uri).catch(() => null)) ?? (await fetch(uri));
  return response.blob();
}

export const filePicker = {
  pickFile: kind =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: ACCEPTED_TYPES[kind],
      });
      input.onchange = () => resolve(describeBlob(input.files[0], input.files[0].name));
      input.oncancel = () => resolve(null);
      input.click();
    }),
};

/** The Cache API stands in for app storage, and object URLs for downloaded files. */
export const fileStorage = {
  async copyToAppStorage(file) {
    const uri = `/app-storage/${crypto.randomUUID()}`;
    const cache = await caches.open(CACHE_NAME);
    await cache.put(uri, new Response(await readBlob(file)));
    return {...file, uri};
  },
  deleteFile: async ({uri}) => (await caches.open(CACHE_NAME)).delete(uri),
  createFormDataPart: async file =>
    new File([await readBlob(file)], file.name, {type: file.mimeType}),
  async downloadFile({url, headers, fileName}) {
    const response = await fetch(url, {headers});
    if (!response.ok) {
      throw Object.assign(new Error(`download answered status ${response.status}`), {
        status: response.status,
      });
    }
    return describeBlob(await response.blob(), fileName);
  },
  async deleteDownloads() {},
};

const FRAME_STYLE = {flex: 1, border: 0};

export const fileViewer = {
  PdfView: ({uri}) => <iframe title="PDF" src={uri} style={FRAME_STYLE} />,
};

/** Sharing a file downloads it, and sharing text copies it. */
export const fileSharing = {
  shareFile: async ({uri, name}) =>
    Object.assign(document.createElement('a'), {href: uri, download: name}).click(),
  shareText: text => navigator.clipboard.writeText(text),
};
