import { createServer, type IncomingHttpHeaders } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

import { startLocalService } from './local-service.ts';

interface HttpRequest {
  method: string;
  /** Without the query string. */
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface HttpResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

export function createJsonResponse(status: number, value: unknown): HttpResponse {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(value) };
}

export async function startHttpService(handleRequest: (request: HttpRequest) => HttpResponse) {
  const queuedResponses: HttpResponse[] = [];

  function selectResponse(request: HttpRequest): HttpResponse {
    if (service.getState() === 'failing') return { status: 503, body: 'Service Unavailable' };
    return queuedResponses.shift() ?? handleRequest(request);
  }

  const server = createServer(async (request, response) => {
    const rawBody = await buffer(request).catch(() => null);
    // The client disconnected before the end of its request.
    if (rawBody === null) return;

    const { method = '', url = '' } = request;
    const { status, headers, body } = selectResponse({
      method,
      path: url.replace(/\?.*/, ''),
      headers: request.headers,
      body: request.headers['content-encoding'] === 'gzip' ? gunzipSync(rawBody) : rawBody,
    });
    response.writeHead(status, headers).end(body);
  });
  const service = await startLocalService((socket) => server.emit('connection', socket));

  return {
    ...service,
    url: `http://${service.host}:${service.port}`,
    /** Responds to the next request with `response` instead of processing it. */
    queueResponse(response: HttpResponse) {
      queuedResponses.push(response);
    },
    clearQueuedResponses() {
      queuedResponses.length = 0;
    },
  };
}
