import { calculateDueDate } from '@chit/domain';

import type { GroupImport } from './read-import.ts';

/** Returns the months that the sheet's prized tickets won, in order. */
export function listPastMonths({ terms, tickets }: GroupImport) {
  return tickets
    .flatMap(({ ticketNumber, prizedMonth, discountPaise, isPrizePaid }) => {
      if (prizedMonth === null || discountPaise === null) return [];
      return {
        monthNumber: prizedMonth,
        dueDate: calculateDueDate(terms.startDate, prizedMonth),
        isForemanMonth: prizedMonth === terms.foremanMonthNumber,
        winnerTicketNumber: ticketNumber,
        discountPaise,
        isPrizePaid,
      };
    })
    .toSorted((first, second) => first.monthNumber - second.monthNumber);
}
