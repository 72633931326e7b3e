/** The source of business time. Rules never read `Date.now()` or the database's `now()`. */
export interface Clock {
  getTime(): Date;
}

export const systemClock: Clock = { getTime: () => new Date() };
