import {useTenant} from '../../context/TenantContext';
import {useUserSession} from '../../context/UserSessionContext';
import {useStore} from '../../hooks/useStore';
import {compareBy, compareDescendingBy} from '../../utils/comparators';
import {shiftDate} from '../../utils/dates';
import {LAST_DATE} from '../../utils/dueDates';
import {isSameLabel} from '../../utils/labels';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useQueuedWrites} from './hooks/useQueuedWrites';
import {useRecordQuery} from './hooks/useRecordQuery';
import {useResourceQuery} from './hooks/useResourceQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const EXPIRY_WARNING_DAY_COUNT = 30;

/** Derived on the phone, because a cached `expiryStatus` goes out of date and a queued write has none. */
export function getExpiryStatus({expiresOn}, today) {
  if (!expiresOn || expiresOn > shiftDate(today, EXPIRY_WARNING_DAY_COUNT)) {
    return 'valid';
  }
  return expiresOn < today ? 'expired' : 'expiring';
}

export const DOCUMENTS = defineCollection({
  name: 'documents',
  dependsOn: ['directory'],
  getSearchText: document => `${document.fileName} ${document.category}`,
  filterMatchers: {
    category: (document, category) => isSameLabel(document.category, category),
    isFlagged: (document, isFlagged, {today}) =>
      (getExpiryStatus(document, today) !== 'valid') === isFlagged,
  },
  getComparator: ({sort}) =>
    sort === 'expiresOn'
      ? compareBy(document => `${document.expiresOn ?? LAST_DATE} ${document.id}`)
      : compareDescendingBy(document => document.createdAt),
});

export function getDocumentContentPath(document) {
  return `${DOCUMENTS.path}/${document.id}/content`;
}

/**
 * @param {import('./schema').operations['listDocuments']['parameters']['query']} filters
 * @returns {{data?: Schemas['Document'][]}}
 */
export function useDocumentsQuery(filters) {
  return useListQuery(DOCUMENTS, filters);
}

/** @returns {{data?: Schemas['Document']}} */
export function useDocumentQuery(id) {
  return useRecordQuery(DOCUMENTS, id);
}

/** @returns {{data?: Schemas['DocumentSuggestions']}} */
export function useDocumentSuggestionsQuery() {
  return useResourceQuery({path: '/documents/suggestions', dependsOn: ['documents']});
}

/** The sent fraction of the upload of `documentId`, or null while it is not being sent. */
export function useUploadFraction(documentId) {
  return useStore(useUserSession().writeQueue.store, ({entries, uploadProgress}) => {
    const entry = uploadProgress && entries.find(({id}) => id === uploadProgress.entryId);
    return entry?.request.body.id === documentId ? uploadProgress.fraction : null;
  });
}

/** The sent fraction of the upload for which a form is waiting, or null. */
export function useAwaitedUploadFraction() {
  return useStore(useUserSession().writeQueue.store, ({awaitedIds, uploadProgress}) =>
    awaitedIds.includes(uploadProgress?.entryId) ? uploadProgress.fraction : null,
  );
}

export function useDocumentWrites() {
  const {userId} = useTenant();
  const writes = useQueuedWrites(DOCUMENTS);
  return {
    /** @param {Schemas['DocumentUpdate'] & {employeeId: string}} body */
    uploadDocument: (body, {file, employeeName}) =>
      writes.createRecord({
        label: `New document: ${body.fileName}`,
        body,
        file,
        predictedValues: {
          employeeName,
          contentType: file.mimeType,
          sizeBytes: file.size,
          uploadedBy: userId,
        },
      }),
    /** @param {Schemas['DocumentUpdate']} body */
    updateDocument: (document, body) =>
      writes.updateRecord({
        label: `Change to document: ${document.fileName}`,
        id: document.id,
        body,
      }),
    deleteDocument: document =>
      writes.deleteRecord({label: `Delete document: ${document.fileName}`, id: document.id}),
  };
}
