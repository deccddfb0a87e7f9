import type { UploadRequest, UploadResponse } from '../../src/services/device';

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export const uploadBlob = (
  { url, headers, fields, onProgress, signal }: UploadRequest,
  blob: Blob,
): Promise<UploadResponse> =>
  new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', blob);

    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = event => onProgress?.(event.loaded / event.total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new TypeError(`upload file: network failure, url=${url}`));
    request.onabort = () => reject(signal?.reason);
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
