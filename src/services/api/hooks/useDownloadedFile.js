import {useEffect, useState} from 'react';
import {useIsOnline, usePlatformAdapters} from '../../../context/ServicesContext';
import {useTenantApi} from './useTenantApi';

/**
 * Downloads a file, and deletes it when the caller unmounts, also if the download finishes later.
 * @returns {import('./queryState').QueryState & {data?: {uri: string, name: string, mimeType: string}}}
 */
export function useDownloadedFile({path, fileName}) {
  const {downloadFile} = useTenantApi();
  const {fileStorage} = usePlatformAdapters();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [{file, error}, setResult] = useState({});
  // Losing the connection must not delete a file that is on screen.
  const isEnabled = isOnline || Boolean(file);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let isCurrent = true;
    const download = downloadFile({path, fileName});
    download.then(
      downloadedFile => isCurrent && setResult({file: downloadedFile}),
      downloadError => isCurrent && setResult({error: downloadError}),
    );
    return () => {
      isCurrent = false;
      setResult({});
      // A failed download leaves no file, and `deleteDownloads` removes one that cannot be deleted now.
      download.then(fileStorage.deleteFile).catch(() => {});
    };
  }, [attemptCount, downloadFile, fileName, fileStorage, isEnabled, path]);

  const refetch = () => setAttemptCount(count => count + 1);
  if (file) {
    return {status: 'ready', data: file, error: null, refetch};
  }
  if (!isOnline) {
    return {status: 'offline', error: null, refetch};
  }
  return {status: error ? 'failed' : 'loading', error, refetch};
}
