import { addDays, toBusinessDate } from './dates/business-date.ts';
import { isOverdue } from './dates/due-date.ts';
import type { MembershipStatus } from './vocabulary.ts';

/** Days after a removal notice in which paying restores the ticket. */
export const REMOVAL_NOTICE_DAYS = 7;

export const REMOVAL_STAGES = [
  'NotOverdue',
  'Prized',
  'Pledged',
  'NoticeNeeded',
  'NoticeRunning',
  'Removable',
  'Removed',
] as const;
export type RemovalStage = (typeof REMOVAL_STAGES)[number];

interface RemovalFacts {
  status: MembershipStatus;
  isPledged: boolean;
  overduePaise: number;
  removalNoticeAt: Date | null;
  removedAt: Date | null;
}

/** The last day on which the ticket cannot yet be removed. */
export function calculateNoticeDeadline(removalNoticeAt: Date): string {
  return addDays(toBusinessDate(removalNoticeAt), REMOVAL_NOTICE_DAYS);
}

/** A removal notice demands what was Overdue on its date. Later arrears need a new notice. */
export function isDemandedByNotice(dueDate: string, removalNoticeAt: Date | null): boolean {
  return removalNoticeAt !== null && isOverdue(dueDate, toBusinessDate(removalNoticeAt));
}

/** A prized ticket is never removed. Nor is a pledged one, whose refund would empty the surety. */
export function getRemovalStage(ticket: RemovalFacts, today: string): RemovalStage {
  if (ticket.removedAt !== null) return 'Removed';
  if (ticket.overduePaise === 0) return 'NotOverdue';
  if (ticket.status !== 'NPS') return 'Prized';
  if (ticket.isPledged) return 'Pledged';
  if (ticket.removalNoticeAt === null) return 'NoticeNeeded';
  return today > calculateNoticeDeadline(ticket.removalNoticeAt) ? 'Removable' : 'NoticeRunning';
}
