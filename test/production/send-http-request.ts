import { randomUUID } from 'node:crypto';

const REQUEST_TIMEOUT_MS = 30_000;

export interface HttpRequest {
  method: string;
  path: string;
  body?: object;
  accessToken?: string;
  idempotencyKey?: string;
}

/** Calls a listening server. Like the in-process client, it resolves to `data` or `error`. */
export async function sendHttpRequest(baseUrl: string, request: HttpRequest) {
  const { method, path, body, accessToken, idempotencyKey = randomUUID() } = request;
  const isFile = Buffer.isBuffer(body);
  const response = await fetch(`${baseUrl}${path}`, {
    method,
    body: isFile ? body : JSON.stringify(body),
    headers: {
      'idempotency-key': idempotencyKey,
      ...(body && { 'content-type': isFile ? 'application/octet-stream' : 'application/json' }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  const content = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
  return {
    status: response.status,
    headers: response.headers,
    data: response.ok ? content : undefined,
    error: response.ok ? undefined : content,
  };
}
