import type { UploadRequest, UploadResponse } from './types';

/** Android's HTTP client has no timeout, and a total one would cut off a large PDF. */
export const UPLOAD_IDLE_TIMEOUT_MS = 60_000;

/**
 * Uses XMLHttpRequest because `fetch` reports no upload progress. `appendFile` adds the last part,
 * whose representation depends on the platform.
 */
export const sendMultipart = (
  { url, headers, fields, onProgress, signal }: UploadRequest,
  appendFile: (body: FormData) => void,
): Promise<UploadResponse> =>
  new Promise((resolve, reject) => {
    const rejectUpload = (cause: string) => reject(new Error(`upload file: ${cause}, url=${url}`));
    if (signal?.aborted) {
      rejectUpload('aborted');
      return;
    }

    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    appendFile(body);

    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    let idleTimer = setTimeout(abortRequest, UPLOAD_IDLE_TIMEOUT_MS);

    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = event => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortRequest, UPLOAD_IDLE_TIMEOUT_MS);
      onProgress?.(event.total > 0 ? event.loaded / event.total : 0);
    };
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => rejectUpload('network failure');
    request.ontimeout = () => rejectUpload('timeout');
    request.onabort = () => rejectUpload(signal?.aborted ? 'aborted' : 'timeout');
    request.onloadend = () => {
      clearTimeout(idleTimer);
      signal?.removeEventListener('abort', abortRequest);
    };
    signal?.addEventListener('abort', abortRequest);
    request.send(body);
  });
