import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {v4 as generateUuid} from 'uuid';
import {toFilePath, toFileUri, toSafeFileName} from './filePaths';

const {fs} = ReactNativeBlobUtil;

// The library sets no read timeout on Android, so a stalled download would never end.
const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

// AppDelegate.swift and the Android manifest exclude these directories from backups.
function getStoredFilePath(storageKey) {
  const directory = Platform.OS === 'ios' ? fs.dirs.ApplicationSupportDir : fs.dirs.DocumentDir;
  return `${directory}/upload-${storageKey}`;
}

function getDownloadDirectory() {
  return `${fs.dirs.CacheDir}/downloads`;
}

function getFilePath(file) {
  return file.storageKey ? getStoredFilePath(file.storageKey) : toFilePath(file.uri);
}

// `unlink` is recursive, and rejects a missing path on Android.
async function deletePath(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** The result holds a key and no path, because an iOS app's container moves when it is updated. */
async function copyToAppStorage(file) {
  const storageKey = generateUuid();
  const path = getStoredFilePath(storageKey);
  try {
    await fs.cp(getFilePath(file), path);
  } catch (error) {
    await deletePath(path);
    throw error;
  }
  return {storageKey, name: file.name, size: file.size, mimeType: file.mimeType};
}

function deleteFile(file) {
  return deletePath(getFilePath(file));
}

/** Rejects with code `ENOENT` for a missing file, which a request would report as a network error. */
async function createFormDataPart(file) {
  const path = getFilePath(file);
  if (!(await fs.exists(path))) {
    throw Object.assign(new Error(`file "${file.name}" is missing at ${path}`), {code: 'ENOENT'});
  }
  return {uri: toFileUri(path), name: file.name, type: file.mimeType};
}

async function fetchToPath({url, headers, path}) {
  const task = ReactNativeBlobUtil.config({path}).fetch('GET', url, headers);
  const timer = setTimeout(() => task.cancel(), DOWNLOAD_TIMEOUT_MS);
  try {
    return (await task).info();
  } finally {
    clearTimeout(timer);
  }
}

function getMimeType(responseHeaders) {
  const headerName = Object.keys(responseHeaders).find(name => /^content-type$/i.test(name));
  return responseHeaders[headerName]?.split(';')[0] ?? 'application/octet-stream';
}

/** A rejection has the HTTP `status`, or none after a network failure, and leaves no file. */
async function downloadFile({url, headers, fileName}) {
  // One directory per download lets the file keep its name in the share sheet.
  const directory = `${getDownloadDirectory()}/${generateUuid()}`;
  const path = `${directory}/${toSafeFileName(fileName)}`;
  try {
    const {status, headers: responseHeaders} = await fetchToPath({url, headers, path});
    // The library resolves for every status, and writes an error response's body to `path`.
    if (status !== 200) {
      throw Object.assign(new Error(`GET ${url} answered with status ${status}`), {status});
    }
    return {uri: toFileUri(path), name: fileName, mimeType: getMimeType(responseHeaders)};
  } catch (error) {
    await deletePath(directory);
    throw error;
  }
}

function deleteDownloads() {
  return deletePath(getDownloadDirectory());
}

export const fileStorage = {
  copyToAppStorage,
  deleteFile,
  createFormDataPart,
  downloadFile,
  deleteDownloads,
};
