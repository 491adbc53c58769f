import {errorCodes, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {toSafeFileName} from './filePaths';

const TYPES_BY_KIND = {
  document: [types.pdf, types.images],
  spreadsheet: [
    types.csv,
    types.xlsx,
    ...Platform.select({
      ios: ['public.tab-separated-values-text'],
      // Android's providers also report CSV files as plain text or as Excel workbooks.
      android: ['text/tab-separated-values', types.plainText, types.xls],
    }),
  ].flat(),
};

// The picker's own URI is temporary on both platforms, and can expire while a form is open.
async function copyToCache(uri, name) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: toSafeFileName(name)}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`cannot copy picked file "${name}": ${copy.copyError}`);
  }
  return copy.localUri;
}

/** Resolves with null when the user cancels. `size` is null when the provider does not state it. */
async function pickFile(kind) {
  try {
    const [file] = await pick({type: TYPES_BY_KIND[kind]});
    const name = file.name ?? 'file';
    return {
      uri: await copyToCache(file.uri, name),
      name,
      size: file.size,
      mimeType: file.type ?? 'application/octet-stream',
    };
  } catch (error) {
    // IN_PROGRESS is a second tap while the picker opens. The first call receives the file.
    if ([errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(error.code)) {
      return null;
    }
    throw error;
  }
}

export const filePicker = {pickFile};
