import { RequestError } from '@engawa/core/api/errors';
import type { UploadRequest } from '@engawa/core/media/localMedia';

const INACTIVITY_TIMEOUT_MS = 60_000;

/** Uses `XMLHttpRequest`, because `fetch` reports no upload progress. */
export function uploadBlob(
  blob: Blob,
  { url, method, token, signal, onProgress }: UploadRequest,
): Promise<{ status: number; body: string }> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    let timer = setTimeout(abortRequest, INACTIVITY_TIMEOUT_MS);

    signal.addEventListener('abort', abortRequest);
    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, INACTIVITY_TIMEOUT_MS);
      onProgress(loaded / total || 0);
    };
    request.onloadend = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', abortRequest);
      if (request.status === 0) {
        reject(new RequestError('network_error'));
      } else {
        resolve({ status: request.status, body: request.responseText });
      }
    };

    const body = new FormData();
    body.append('file', blob);
    request.open(method, url);
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.send(body);
  });
}
