import {
  addDays,
  calculateDueDate,
  listAuctionMonths,
  toBusinessDate,
  toBusinessTime,
  validateAuctionStart,
  type AuctionStart,
} from '@chit/domain';

import type { GroupSchedule } from './queries';

const DEFAULT_START_TIME = '18:00';

export function listUnscheduledMonths({ group, auctions }: GroupSchedule): number[] {
  return listAuctionMonths(group).filter(
    (monthNumber) => !auctions.some((auction) => auction.monthNumber === monthNumber),
  );
}

/** Suggests the month's due date or, if that cannot be used, the first day that can. */
export function suggestStart({ group, auctions }: GroupSchedule, monthNumber: number, now: Date) {
  const previousAuction = auctions.at(-1);
  const previousStart = previousAuction && new Date(previousAuction.startsAt);
  const earliestDate = addDays(toBusinessDate(previousStart ?? now), 1);
  const dueDate = calculateDueDate(group.startDate, monthNumber);
  return {
    date: dueDate > earliestDate ? dueDate : earliestDate,
    time: previousStart ? toBusinessTime(previousStart) : DEFAULT_START_TIME,
  };
}

/** Returns the refusal that the server would give to the first invalid start, if any. */
export function findStartRefusal(
  { group, auctions }: GroupSchedule,
  newStarts: AuctionStart[],
  now: Date,
) {
  const scheduledStarts = auctions
    .filter(({ suspensionCause }) => suspensionCause === null)
    .map(({ monthNumber, startsAt }) => ({ monthNumber, startsAt: new Date(startsAt) }));
  for (const start of newStarts) {
    const code = validateAuctionStart(group, [...scheduledStarts, ...newStarts], start, now);
    if (code !== null) return { code, monthNumber: start.monthNumber };
  }
  return null;
}
