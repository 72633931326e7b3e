import { ApiError } from '../errors/api-error.ts';

export const MAXIMUM_SPREADSHEET_MEGABYTES = 10;
export const MAXIMUM_SPREADSHEET_BYTES = MAXIMUM_SPREADSHEET_MEGABYTES * 1024 * 1024;
/** Counts the non-blank rows below the header. */
export const MAXIMUM_ROW_COUNT = 50_000;

export function createRowLimitError(): ApiError {
  return new ApiError('SPREADSHEET_TOO_MANY_ROWS', `row count exceeds ${MAXIMUM_ROW_COUNT}`, {
    maximumRowCount: MAXIMUM_ROW_COUNT,
  });
}
