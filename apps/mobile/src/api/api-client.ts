import type { HttpResponse, LocalFile, Transfers } from '../device';
import { createResponseError } from './api-error';
import type { FilePurpose, ResponseBody } from './api-types';
import type { Authenticator } from './authenticator';
import type { SendRequest } from './http-client';
import { runWithTimeout } from './run-with-timeout';

const UPLOAD_TIMEOUT_MS = 180_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;
const FIRST_UNSUCCESSFUL_STATUS = 300;
const API_RELATIVE_PATH_PATTERN = /^(\/[\w-][\w.%-]*)+(\?[\w.%=&+:-]*)?$/;

type UploadedFile = ResponseBody<'post', '/files'>;

export interface ApiClient {
  sendRequest: SendRequest;
  uploadFile: (
    purpose: FilePurpose,
    file: LocalFile,
    onProgress?: (fraction: number) => void,
  ) => Promise<UploadedFile>;
  /** `path` has its parameters filled in, as in `/files/4f1c…`. */
  downloadFile: (path: string, fileName: string) => Promise<LocalFile>;
}

interface ApiClientOptions {
  apiUrl: string;
  sendRequest: SendRequest;
  authenticator: Authenticator;
  transfers: Transfers;
}

/** False for text that could point to another host or directory once appended to the API's URL. */
export function isApiRelativePath(path: string): boolean {
  return API_RELATIVE_PATH_PATTERN.test(path);
}

function parseBody({ status, body }: HttpResponse): unknown {
  try {
    return JSON.parse(body);
  } catch {
    throw createResponseError(status, body);
  }
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, sendRequest, transfers } = options;
  const { runAuthenticated } = options.authenticator;

  return {
    sendRequest: (method, path, input, extraHeaders) =>
      runAuthenticated((headers) =>
        sendRequest(method, path, input, { ...extraHeaders, ...headers }),
      ),

    uploadFile: (purpose, file, onProgress) =>
      runAuthenticated(async (headers) => {
        const url = `${apiUrl}/files?purpose=${purpose}`;
        const response = await runWithTimeout(UPLOAD_TIMEOUT_MS, (signal) =>
          transfers.uploadFile({ url, headers, file, onProgress, signal }),
        );
        const body = parseBody(response);
        if (response.status >= FIRST_UNSUCCESSFUL_STATUS) {
          throw createResponseError(response.status, body);
        }
        return body as UploadedFile;
      }),

    downloadFile: (path, fileName) =>
      runAuthenticated(async (headers) => {
        if (!isApiRelativePath(path)) {
          throw new RangeError(`path (${path}) must be relative to the API's URL`);
        }
        const result = await runWithTimeout(DOWNLOAD_TIMEOUT_MS, (signal) =>
          transfers.downloadFile({ url: apiUrl + path, headers, fileName, signal }),
        );
        if (!result.ok) throw createResponseError(result.status, parseBody(result));
        return result.file;
      }),
  };
}
