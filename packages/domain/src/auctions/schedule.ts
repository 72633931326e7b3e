import { addDays, addMonths, toBusinessDate, toInstant } from '../dates/business-date.ts';
import { calculateDueDate } from '../dates/due-date.ts';
import { HOUR_MS } from '../dates/durations.ts';

/** Days after a month's due date, or after today if that is later. It catches a mistyped year. */
export const MAXIMUM_AUCTION_DELAY_DAYS = 90;

/** The least notice that members get of an auction that is moved to an earlier time. */
export const EARLIER_START_NOTICE_HOURS = 24;

type GroupMonths = {
  startDate: string;
  memberCount: number;
  settledMonthCount: number;
  foremanMonthNumber: number | null;
};

export type AuctionStart = { monthNumber: number; startsAt: Date };

type AuctionStartRefusal =
  | 'MONTH_HAS_NO_AUCTION'
  | 'AUCTION_START_IN_PAST'
  | 'AUCTION_START_TOO_LATE'
  | 'AUCTION_BEFORE_EARLIER_MONTH'
  | 'AUCTION_AFTER_LATER_MONTH';

/** Returns the unsettled months, except the foreman's and the last, which have no auction. */
export function listAuctionMonths(group: GroupMonths): number[] {
  return Array.from({ length: group.memberCount - 1 }, (_, index) => index + 1).filter(
    (monthNumber) =>
      monthNumber > group.settledMonthCount && monthNumber !== group.foremanMonthNumber,
  );
}

/** Gives each of the ascending `monthNumbers` the same day of the month and time as the first. */
export function buildAuctionCalendar(
  monthNumbers: readonly number[],
  first: { date: string; time: string },
): AuctionStart[] {
  const firstMonthNumber = Math.min(...monthNumbers);
  return monthNumbers.map((monthNumber) => ({
    monthNumber,
    startsAt: toInstant(addMonths(first.date, monthNumber - firstMonthNumber), first.time),
  }));
}

function isAfterEarlierMonths(
  group: GroupMonths,
  calendar: readonly AuctionStart[],
  { monthNumber, startsAt }: AuctionStart,
): boolean {
  const previousMonthNumber = monthNumber - 1;
  const precedesForemanMonth =
    previousMonthNumber === group.foremanMonthNumber &&
    previousMonthNumber > group.settledMonthCount &&
    toBusinessDate(startsAt) <= calculateDueDate(group.startDate, previousMonthNumber);
  if (precedesForemanMonth) return false;

  return listAuctionMonths(group)
    .filter((earlierMonthNumber) => earlierMonthNumber < monthNumber)
    .every((earlierMonthNumber) =>
      calendar.some(
        (other) => other.monthNumber === earlierMonthNumber && other.startsAt < startsAt,
      ),
    );
}

/** `calendar` holds the start of each unsettled auction of the group that has one. */
export function validateAuctionStart(
  group: GroupMonths,
  calendar: readonly AuctionStart[],
  start: AuctionStart,
  now: Date,
): AuctionStartRefusal | null {
  const { monthNumber, startsAt } = start;
  if (!listAuctionMonths(group).includes(monthNumber)) return 'MONTH_HAS_NO_AUCTION';
  if (startsAt < now) return 'AUCTION_START_IN_PAST';

  const isTooLate = [calculateDueDate(group.startDate, monthNumber), toBusinessDate(now)].every(
    (date) => toBusinessDate(startsAt) > addDays(date, MAXIMUM_AUCTION_DELAY_DAYS),
  );
  if (isTooLate) return 'AUCTION_START_TOO_LATE';

  if (!isAfterEarlierMonths(group, calendar, start)) return 'AUCTION_BEFORE_EARLIER_MONTH';
  const isAfterLaterMonth = calendar.some(
    (other) => other.monthNumber > monthNumber && other.startsAt <= startsAt,
  );
  return isAfterLaterMonth ? 'AUCTION_AFTER_LATER_MONTH' : null;
}

/** Returns the earliest time to which an auction can move. Once opened, it moves only later. */
export function calculateEarliestStart(
  { startsAt, hasOpened }: { startsAt: Date; hasOpened: boolean },
  now: Date,
): Date {
  if (startsAt <= now) return now;
  const noticeEndsAt = new Date(now.getTime() + EARLIER_START_NOTICE_HOURS * HOUR_MS);
  return hasOpened || startsAt < noticeEndsAt ? startsAt : noticeEndsAt;
}
