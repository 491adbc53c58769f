import {serializeForStorage} from './serializeForStorage';
import {readRowsWithPrefix, removeRows} from './storageRows';

/** Stored with each entry. A release that changes the entry's format must migrate older entries. */
const QUEUE_FORMAT_VERSION = 1;

/** Keeps one user's queue entries, one row each, and the files that they upload. */
export function createQueueStorage({storage, userId, fileStorage}) {
  const prefix = `queue/${encodeURIComponent(userId)}/`;

  async function loadEntries() {
    const rows = await readRowsWithPrefix(storage, prefix);
    return rows
      .map(row => row.entry)
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  }

  function saveEntries(entries) {
    const rows = entries.map(entry => [
      prefix + entry.id,
      serializeForStorage({version: QUEUE_FORMAT_VERSION, entry}),
    ]);
    return storage.setMany(Object.fromEntries(rows));
  }

  function deleteFiles(entries) {
    const files = entries.map(entry => entry.request.file).filter(Boolean);
    return Promise.allSettled(files.map(file => fileStorage.deleteFile(file)));
  }

  /** Returns the entry as stored. A picked file is copied first, because its own address can expire. */
  async function insertEntry(entry) {
    const file = entry.request.file && (await fileStorage.copyToAppStorage(entry.request.file));
    const storedEntry = file ? {...entry, request: {...entry.request, file}} : entry;
    await saveEntries([storedEntry]).catch(async error => {
      await deleteFiles([storedEntry]);
      throw error;
    });
    return storedEntry;
  }

  async function deleteEntries(entries) {
    await removeRows(
      storage,
      entries.map(entry => prefix + entry.id),
    );
    await deleteFiles(entries);
  }

  return {loadEntries, insertEntry, saveEntries, deleteEntries};
}
