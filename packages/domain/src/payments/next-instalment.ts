import { addDays } from '../dates/business-date.ts';
import { calculateNextDueDate, DUE_NOTICE_DAYS, isOverdue } from '../dates/due-date.ts';
import { sumPaise } from '../money/paise.ts';
import { allocatePayments } from './instalment.ts';

/** An Upcoming instalment does not exist yet: the next auction will set its dividend. */
export const NEXT_INSTALMENT_STATES = ['Overdue', 'Due', 'Pending', 'Upcoming'] as const;

export type NextInstalment = {
  state: (typeof NEXT_INSTALMENT_STATES)[number];
  firstMonthNumber: number;
  lastMonthNumber: number;
  dueDate: string;
  /** For an Upcoming instalment this is the gross, which is its upper limit. */
  amountPaise: number;
};

type Instalment = {
  monthNumber: number;
  dueDate: string;
  grossPaise: number;
  outstandingPaise: number;
};

interface Dues {
  /** Oldest first. */
  instalments: readonly Instalment[];
  unconfirmedPaise: number;
}

/** `instalments` holds every instalment created so far. */
interface Ticket extends Dues {
  startDate: string;
  memberCount: number;
}

function hasNoticeStarted({ dueDate }: { dueDate: string }, today: string): boolean {
  return dueDate <= addDays(today, DUE_NOTICE_DAYS);
}

/** Merges the oldest open instalment with the later ones that are due, or due soon. */
function mergeOpenInstalments(instalments: readonly Instalment[], today: string) {
  const [first, ...others] = instalments.filter(({ outstandingPaise }) => outstandingPaise > 0);
  if (first === undefined) return null;
  const merged = [first, ...others.filter((instalment) => hasNoticeStarted(instalment, today))];
  return {
    firstMonthNumber: first.monthNumber,
    lastMonthNumber: Math.max(...merged.map(({ monthNumber }) => monthNumber)),
    dueDate: first.dueDate,
    amountPaise: sumPaise(merged.map(({ outstandingPaise }) => outstandingPaise)),
  };
}

function deductUnconfirmedPayments({ instalments, unconfirmedPaise }: Dues): Instalment[] {
  const allocationsPaise = allocatePayments(
    unconfirmedPaise,
    instalments.map(({ outstandingPaise }) => outstandingPaise),
  );
  return instalments.map((instalment, index) => ({
    ...instalment,
    outstandingPaise: instalment.outstandingPaise - (allocationsPaise[index] ?? 0),
  }));
}

/** Returns the amount that she is asked for today. Null if unconfirmed payments cover her dues. */
export function getPayableInstalment(dues: Dues, today: string) {
  return mergeOpenInstalments(deductUnconfirmedPayments(dues), today);
}

/** Returns what a ticket pays next, with all arrears as one amount. Null once the term is paid. */
export function getNextInstalment(ticket: Ticket, today: string): NextInstalment | null {
  const payable = getPayableInstalment(ticket, today);
  if (payable) return { ...payable, state: isOverdue(payable.dueDate, today) ? 'Overdue' : 'Due' };

  const unconfirmed = mergeOpenInstalments(ticket.instalments, today);
  if (unconfirmed) return { ...unconfirmed, state: 'Pending' };

  const latest = ticket.instalments.at(-1);
  if (latest === undefined || latest.monthNumber === ticket.memberCount) return null;
  const monthNumber = latest.monthNumber + 1;
  return {
    state: 'Upcoming',
    firstMonthNumber: monthNumber,
    lastMonthNumber: monthNumber,
    dueDate: calculateNextDueDate({ startDate: ticket.startDate, monthNumber, settledDate: today }),
    amountPaise: latest.grossPaise,
  };
}

export function isPayable({ state }: NextInstalment): boolean {
  return state === 'Overdue' || state === 'Due';
}

/** Whether it is payable, and its due date is past or within `DUE_NOTICE_DAYS`. */
export function isDueSoon(instalment: NextInstalment, today: string): boolean {
  return isPayable(instalment) && hasNoticeStarted(instalment, today);
}
