import { addDays, countDaysBetween, toInstant } from '../dates/business-date.ts';
import { DUE_NOTICE_DAYS, GRACE_PERIOD_DAYS, isOverdue } from '../dates/due-date.ts';

/** The server alerts in the morning and the phone in the evening, so that they never coincide. */
export const DUE_ALERT_HOUR = 9;
const LOCAL_REMINDER_TIME = '18:00';

const LOCAL_REMINDERS = [
  { type: 'dueTomorrow', daysAfterDueDate: -1 },
  { type: 'dueToday', daysAfterDueDate: 0 },
  { type: 'graceEndsTomorrow', daysAfterDueDate: GRACE_PERIOD_DAYS - 1 },
] as const;

/**
 * Returns the server's alert for an unpaid instalment, if any applies on `today`. The notice
 * applies until the due date, because an instalment can be created after the first day's run.
 */
export function getDueAlertType(dueDate: string, today: string) {
  if (isOverdue(dueDate, today)) return 'instalmentOverdue';
  const remainingDayCount = countDaysBetween(today, dueDate);
  if (remainingDayCount === 0) return 'instalmentDueToday';
  return remainingDayCount > 0 && remainingDayCount <= DUE_NOTICE_DAYS ? 'instalmentDueSoon' : null;
}

/** Returns the reminders after `now` that the phone schedules for an unpaid instalment. */
export function listLocalReminders(dueDate: string, now: Date) {
  return LOCAL_REMINDERS.map(({ type, daysAfterDueDate }) => ({
    type,
    triggerAt: toInstant(addDays(dueDate, daysAfterDueDate), LOCAL_REMINDER_TIME),
  })).filter(({ triggerAt }) => triggerAt > now);
}
