import createClient from 'openapi-fetch';

import { createResponseError } from './api-error';
import type { ApiPath, HttpMethod, RequestInput, ResponseBody } from './api-types';
import { runWithTimeout } from './run-with-timeout';

export const REQUEST_TIMEOUT_MS = 15_000;
/** The server may queue a spreadsheet behind others, and then parse it for up to 30 s. */
const IMPORT_TIMEOUT_MS = 120_000;
const IMPORT_PATH_PATTERN = /^\/operator\/(statement|group)-imports/;

export type RequestHeaders = Record<string, string>;

/** Resolves to the response's body, or rejects with an `ApiError`. */
export type SendRequest = <Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  input: RequestInput<Method, Path>,
  headers?: RequestHeaders,
) => Promise<ResponseBody<Method, Path>>;

export interface UntypedInput {
  path?: object;
  query?: object;
  body?: unknown;
}

/** openapi-fetch cannot check a call whose path is generic; `SendRequest` checks its callers. */
interface UntypedOperation {
  parameters: Omit<UntypedInput, 'body'>;
  requestBody?: { content: { 'application/json': unknown } };
  responses: Record<200 | 'default', { content: { 'application/json': unknown } }>;
}

export function createAuthorizationHeader(accessToken: string): RequestHeaders {
  return { Authorization: `Bearer ${accessToken}` };
}

/** Returns a function that sends one JSON request, with no authentication and no retry. */
export function createHttpClient(apiUrl: string): SendRequest {
  const client = createClient<Record<string, Record<HttpMethod, UntypedOperation>>>({
    baseUrl: apiUrl,
  });

  async function sendRequest(
    method: HttpMethod,
    path: string,
    { body, ...params }: UntypedInput,
    headers?: RequestHeaders,
  ): Promise<unknown> {
    const isImport = method === 'post' && IMPORT_PATH_PATTERN.test(path);
    const timeoutMs = isImport ? IMPORT_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const { data, error, response } = await runWithTimeout(timeoutMs, (signal) =>
      client.request(method, path, { params, body, headers, signal }),
    );
    if (!response.ok) throw createResponseError(response.status, error);
    return data;
  }

  return sendRequest as SendRequest;
}
