import { hash } from 'node:crypto';

import { countDaysBetween } from '@chit/domain';

import type { Transfer } from './get-credit.ts';

/** Longer than any posting delay, and shorter than the time between two instalments. */
const MAXIMUM_DATE_DIFFERENCE_DAYS = 20;

/** Returns a key that is equal in every report of one transfer. */
export function buildTransferKey(transfer: Transfer): string {
  const { amountPaise, bankReferences, date, narration, balancePaise } = transfer;
  // Export formats differ in letter case, padding and line wrapping.
  const identity =
    bankReferences.length > 0
      ? bankReferences.toSorted()
      : [date, narration.toUpperCase().replaceAll(/\s/g, ''), balancePaise];
  return hash('sha256', JSON.stringify([amountPaise, identity]), 'base64url');
}

/** A gateway reports the day of a transfer, and a bank the day on which it posted that transfer. */
export function isWithinPostingDelay(firstDate: string, secondDate: string): boolean {
  return Math.abs(countDaysBetween(firstDate, secondDate)) <= MAXIMUM_DATE_DIFFERENCE_DAYS;
}
