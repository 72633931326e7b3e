import { randomUUID } from 'node:crypto';

import type { App } from '@chit/server/http/app.ts';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type Headers = Record<string, string>;

/**
 * Calls the HTTP API in process. A response has `data` (JSON, or a Buffer for a file) on success
 * and `error` otherwise. Each request has a new idempotency key unless `headers` gives one.
 */
export function createApiClient(app: App, getAccessToken?: () => string) {
  async function sendRequest(method: Method, url: string, body?: object, headers?: Headers) {
    const response = await app.inject({
      method,
      url,
      body,
      headers: {
        'idempotency-key': randomUUID(),
        ...(getAccessToken && { authorization: `Bearer ${getAccessToken()}` }),
        ...(Buffer.isBuffer(body) && { 'content-type': 'application/octet-stream' }),
        ...headers,
      },
    });
    const isJson = String(response.headers['content-type']).startsWith('application/json');
    const content = isJson ? response.json() : response.rawPayload;
    const isSuccess = response.statusCode < 400;
    return {
      status: response.statusCode,
      headers: response.headers,
      data: isSuccess ? content : undefined,
      error: isSuccess ? undefined : content,
    };
  }

  return {
    sendRequest,
    get: (url: string, headers?: Headers) => sendRequest('GET', url, undefined, headers),
    post: (url: string, body?: object, headers?: Headers) =>
      sendRequest('POST', url, body, headers),
    put: (url: string, body?: object, headers?: Headers) => sendRequest('PUT', url, body, headers),
    patch: (url: string, body?: object) => sendRequest('PATCH', url, body),
    delete: (url: string) => sendRequest('DELETE', url),
  };
}

/** Returns the code of each response that is an error. */
export function listErrorCodes(responses: { error?: { code: string } }[]) {
  return responses.flatMap(({ error }) => error?.code ?? []);
}
