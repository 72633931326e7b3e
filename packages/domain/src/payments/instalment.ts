import { isOverdue } from '../dates/due-date.ts';
import type { InstalmentState } from '../vocabulary.ts';

/** Returns the displayed state. Pending masks Overdue, so bid eligibility must use `isOverdue`. */
export function getInstalmentState(
  instalment: { netPaise: number; paidPaise: number; dueDate: string; hasPendingPayment: boolean },
  today: string,
): InstalmentState {
  if (instalment.paidPaise >= instalment.netPaise) return 'Paid';
  if (instalment.hasPendingPayment) return 'Pending';
  return isOverdue(instalment.dueDate, today) ? 'Overdue' : 'Due';
}

/** Returns the amount paid on each of `netsPaise` (oldest first). An excess stays unallocated. */
export function allocatePayments(totalPaidPaise: number, netsPaise: readonly number[]): number[] {
  if (totalPaidPaise < 0) {
    throw new RangeError(`totalPaidPaise (${totalPaidPaise}) must not be negative`);
  }
  let remainingPaise = totalPaidPaise;
  return netsPaise.map((netPaise) => {
    const paidPaise = Math.min(netPaise, remainingPaise);
    remainingPaise -= paidPaise;
    return paidPaise;
  });
}
