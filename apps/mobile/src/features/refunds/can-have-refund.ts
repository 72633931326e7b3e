import { hasEndedEarly } from '../chits/has-ended-early';
import type { ChitSummary } from '../chits/queries';

/** Saves a request for most chits: an excess becomes refundable only in the last month. */
export function canHaveRefund(chit: ChitSummary): boolean {
  return hasEndedEarly(chit) || chit.currentMonthNumber === chit.memberCount;
}
