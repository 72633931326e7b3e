import type { ChitSummary } from '../chits/queries';

/** Saves a request for most chits: an excess becomes refundable only in the last month. */
export function canHaveRefund({ phase, currentMonthNumber, memberCount }: ChitSummary): boolean {
  return phase === 'Removed' || phase === 'Cancelled' || currentMonthNumber === memberCount;
}
