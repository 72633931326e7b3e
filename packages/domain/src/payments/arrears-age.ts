/** Bands of the days since a ticket's oldest unpaid due date, youngest first. */
export const ARREARS_AGE_BANDS = ['UpTo30', 'UpTo60', 'UpTo90', 'Over90'] as const;
export type ArrearsAgeBand = (typeof ARREARS_AGE_BANDS)[number];
