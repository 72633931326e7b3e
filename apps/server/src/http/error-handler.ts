import type { ErrorCode } from '@chit/locales';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../errors/api-error.ts';

/** Every other code is a business rule that refuses a well-formed request. */
const REFUSAL_STATUS = 409;
const STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  INVALID_REQUEST: 400,
  UNAUTHENTICATED: 401,
  FORBIDDEN: 403,
  SELF_APPROVAL: 403,
  NOT_FOUND: 404,
  REQUEST_TOO_LARGE: 413,
  FILE_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
};

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError('REQUEST_TOO_LARGE', error.message);
  if (statusCode === 429) return new ApiError('RATE_LIMITED', error.message);
  if (statusCode < 500) return new ApiError('INVALID_REQUEST', error.message);
  return new ApiError('INTERNAL_ERROR', 'unexpected error; see the log for this x-request-id');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = convertToApiError(error);
  if (code === 'INTERNAL_ERROR') request.log.error(error, 'request failed');
  reply.status(STATUS_BY_CODE[code] ?? REFUSAL_STATUS).send({ code, message, details });
}
