import type { ErrorCode } from '@chit/locales';

/** Values for the placeholders of the code's user message. */
export type ErrorDetails = Record<string, string | number>;

/**
 * A refusal that the caller can act on. `message` is for programmers; the app shows the
 * translation of `code`, filled in with `details`.
 */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

/** Also used for another user's resource, so that a response does not reveal that it exists. */
export function createNotFoundError(resourceName: string, id: string | number): ApiError {
  return new ApiError('NOT_FOUND', `${resourceName} ${id} does not exist`);
}
