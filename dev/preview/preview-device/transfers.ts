import type { HttpResponse, Transfers, UploadRequest } from '@chit/mobile/src/device';
import { downloadFile } from '@chit/mobile/src/device/download-file';

import { writeFile } from './files';

/** Uses `XMLHttpRequest` because `fetch` reports no upload progress. */
async function uploadFile({
  url,
  headers,
  file,
  onProgress,
  signal,
}: UploadRequest): Promise<HttpResponse> {
  const body = await (await fetch(file.uri, { signal })).arrayBuffer();

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.setRequestHeader('content-type', 'application/octet-stream');
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new TypeError(`Upload to url (${url}) failed`));
    request.onabort = () => reject(new DOMException('The upload was aborted', 'AbortError'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export const transfers: Transfers = {
  uploadFile,
  downloadFile: (request) => downloadFile(request, writeFile),
};
