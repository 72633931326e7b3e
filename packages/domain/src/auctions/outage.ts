import { addDays, toBusinessDate, toBusinessTime, toInstant } from '../dates/business-date.ts';

const OPENING_TIMEOUT_MS = 60_000;
/** An auction settles only if a server process recorded a heartbeat this close to its end. */
export const CLOSING_HEARTBEAT_WINDOW_MS = 15_000;

export function hasMissedOpening(startsAt: Date, now: Date): boolean {
  return now.getTime() - startsAt.getTime() > OPENING_TIMEOUT_MS;
}

/** Returns the same time of day as `startsAt`, on the day after the outage was noticed. */
export function calculateStartAfterOutage(startsAt: Date, now: Date): Date {
  return toInstant(addDays(toBusinessDate(now), 1), toBusinessTime(startsAt));
}
