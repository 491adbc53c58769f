import {buildHeaders} from './createHttpClient';
import {RequestError} from './RequestError';

const UPLOAD_TIMEOUT_MS = 10 * 60 * 1000;
const DOWNLOAD_ERROR_CODES = {403: 'permission_denied', 404: 'not_found', 429: 'rate_limited'};

function toDownloadError({status, message}) {
  const code = status ? (DOWNLOAD_ERROR_CODES[status] ?? 'unexpected_response') : 'network_error';
  return new RequestError({status, code, detail: message});
}

function throwFileError({code, message}) {
  throw new RequestError({
    code: code === 'ENOENT' ? 'file_missing' : 'storage_failed',
    detail: message,
  });
}

/** Sends requests as `userId`, and as nobody else. */
export function createUserApi({userId, authSession, httpClient, fileStorage}) {
  function runWithAccessToken(sendWithToken) {
    return authSession.runWithAccessToken(userId, sendWithToken);
  }

  async function buildUploadRequest({body = {}, file, ...request}) {
    const formData = new FormData();
    Object.entries(body)
      .filter(([, value]) => value !== null && value !== undefined)
      .forEach(([name, value]) => formData.append(name, String(value)));
    const filePart = await fileStorage.createFormDataPart(file).catch(throwFileError);
    formData.append('file', filePart);
    return {timeoutMs: UPLOAD_TIMEOUT_MS, ...request, body: formData};
  }

  /** @param {import('./createHttpClient').ApiRequest & {file?: object}} request With `file`, the body is multipart. */
  async function sendRequest(request) {
    const preparedRequest = request.file ? await buildUploadRequest(request) : request;
    return runWithAccessToken(accessToken =>
      httpClient.sendRequest({...preparedRequest, accessToken}),
    );
  }

  /** Saves the response in the cache directory and returns `{uri, name, mimeType}`. */
  function downloadFile({path, query, tenantId, fileName}) {
    return runWithAccessToken(accessToken =>
      fileStorage
        .downloadFile({
          url: httpClient.buildUrl({path, query}),
          headers: buildHeaders({accessToken, tenantId}),
          fileName,
        })
        .catch(error => {
          throw toDownloadError(error);
        }),
    );
  }

  return {sendRequest, downloadFile, runWithAccessToken};
}
