import {getDocumentContentPath} from '../../services/api/documents';
import {getDownloadName} from './documentFiles';

/** Returns the FileViewer route's params, or null until the server has the file. */
export function getViewerParams(document) {
  if (!document.storagePath) {
    return null;
  }
  return {
    title: document.fileName,
    path: getDocumentContentPath(document),
    fileName: getDownloadName(document),
    mimeType: document.contentType,
  };
}
