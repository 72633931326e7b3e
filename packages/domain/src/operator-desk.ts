import { countDaysBetween, type DateRange } from './dates/business-date.ts';

/** In the order in which the operator's home screen and the daily email list them. */
export const WORK_QUEUE_TYPES = [
  'Payments',
  'BankCredits',
  'Prizes',
  'Refunds',
  'SuspendedAuctions',
  'UnscheduledGroups',
  'FullGroups',
  'Kyc',
  'ImportedHolders',
  'BankAccounts',
  'ServiceRequests',
  'Defaulters',
] as const;
export type WorkQueueType = (typeof WORK_QUEUE_TYPES)[number];

export const EXPORT_TYPES = ['register', 'day-book', 'arrears', 'gst'] as const;
export type ExportType = (typeof EXPORT_TYPES)[number];

export const MAXIMUM_EXPORT_ROW_COUNT = 100_000;
export const MAXIMUM_EXPORT_DAY_COUNT = 366;

/** The other exports state the present. */
export function hasDateRange(exportType: ExportType): exportType is 'day-book' | 'gst' {
  return exportType === 'day-book' || exportType === 'gst';
}

export function isValidExportRange({ fromDate, toDate }: DateRange): boolean {
  return fromDate <= toDate && countDaysBetween(fromDate, toDate) < MAXIMUM_EXPORT_DAY_COUNT;
}
