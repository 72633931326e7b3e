import { addDays, toBusinessDate, toInstant } from '../dates/business-date.ts';

/** A rejected surety returns its prize to SuretyNeeded. */
export const PRIZE_STAGES = ['SuretyNeeded', 'SuretyReview', 'Payable', 'Paid'] as const;
export type PrizeStage = (typeof PRIZE_STAGES)[number];

/** The last day of the payout period that begins at `startedAt`. */
export function calculatePayoutDeadline(startedAt: Date, payoutPeriodDays: number): string {
  return addDays(toBusinessDate(startedAt), payoutPeriodDays);
}

/** Returns the cutoff for SQL: a payout period that began before it has ended by `today`. */
export function calculateLatePrizeCutoff(payoutPeriodDays: number, today: string): Date {
  return toInstant(addDays(today, -payoutPeriodDays), '00:00');
}

/** Whether the company has kept a prize in its current stage for longer than the payout period. */
export function isPrizeLate(
  { stage, stageStartedAt }: { stage: PrizeStage; stageStartedAt: Date },
  payoutPeriodDays: number,
  today: string,
): boolean {
  if (stage !== 'SuretyReview' && stage !== 'Payable') return false;
  return stageStartedAt < calculateLatePrizeCutoff(payoutPeriodDays, today);
}
