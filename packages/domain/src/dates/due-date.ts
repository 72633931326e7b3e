import { addDays, addMonths } from './business-date.ts';

/** Days after the due date on which an unpaid instalment is not yet Overdue. */
export const GRACE_PERIOD_DAYS = 5;
/** Days of notice before a due date: the first reminder, and the least time to pay. */
export const DUE_NOTICE_DAYS = 3;

/** Counts from `startDate`, not from the previous due date, so a short month causes no drift. */
export function calculateDueDate(startDate: string, monthNumber: number): string {
  if (!Number.isInteger(monthNumber) || monthNumber < 1) {
    throw new RangeError(`monthNumber (${monthNumber}) must be a positive integer`);
  }
  return addMonths(startDate, monthNumber - 1);
}

/** Returns the due date of the new instalment `monthNumber`, created on `settledDate`. */
export function calculateNextDueDate(instalment: {
  startDate: string;
  monthNumber: number;
  settledDate: string;
}): string {
  const scheduledDate = calculateDueDate(instalment.startDate, instalment.monthNumber);
  const earliestDate = addDays(instalment.settledDate, DUE_NOTICE_DAYS);
  return scheduledDate > earliestDate ? scheduledDate : earliestDate;
}

/** Returns the cutoff for SQL: an unpaid instalment is Overdue when `due_date <= cutoff`. */
export function getLatestOverdueDueDate(today: string): string {
  return addDays(today, -(GRACE_PERIOD_DAYS + 1));
}

export function isOverdue(dueDate: string, today: string): boolean {
  return dueDate <= getLatestOverdueDueDate(today);
}
