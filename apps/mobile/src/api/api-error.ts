import type { ErrorCode } from '@chit/locales';

const FIRST_SERVER_ERROR_STATUS = 500;
/** A reverse proxy sends these when the server's response does not reach it. */
const GATEWAY_ERROR_STATUSES = [502, 504];

type ErrorDetails = Partial<Record<string, string | number>>;

interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: ErrorDetails;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(status: number | null, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.details = body.details ?? {};
  }
}

class ProxyError extends ApiError {}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** A proxy in front of the server can respond with a body of its own, such as an HTML page. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (isErrorBody(body)) return new ApiError(status, body);
  return new ProxyError(status, {
    code: 'SERVICE_UNAVAILABLE',
    message: `The response with status ${status} has no error code`,
  });
}

export function createNetworkError(cause: unknown): ApiError {
  return new ApiError(null, { code: 'NETWORK_ERROR', message: `No response: ${String(cause)}` });
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True for a 4xx response. After any other failure the request may still have been executed. */
export function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.status !== null && error.status < FIRST_SERVER_ERROR_STATUS
  );
}

/** Excludes the rate limiter's refusal, which comes before the server looks at the request. */
export function isFinalRejection(error: unknown): boolean {
  return isRejection(error) && error.code !== 'RATE_LIMITED';
}

/** True when the server's own response never arrived, so the request's outcome is unknown. */
export function isResponseLost(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null || GATEWAY_ERROR_STATUSES.includes(error.status))
  );
}

/** True when the server itself responded that it cannot execute the request now. */
export function isTemporaryRefusal(error: unknown): boolean {
  return (
    !(error instanceof ProxyError) && hasErrorCode(error, 'RATE_LIMITED', 'SERVICE_UNAVAILABLE')
  );
}
