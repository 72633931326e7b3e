import type { ChitSummary } from './queries';

/** True if the chit ended before its term, which makes her payments refundable. */
export function hasEndedEarly({ phase }: ChitSummary): boolean {
  return phase === 'Removed' || phase === 'Cancelled';
}
