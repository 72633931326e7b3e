import { calculateDueDate } from '@chit/domain';

import type { GroupImport } from './read-import.ts';

/** Returns the months that the sheet's prized tickets won, in order. */
export function listPastMonths({ terms, tickets }: GroupImport) {
  return tickets
    .flatMap(({ ticketNumber, prizedMonthNumber, discountPaise, isPrizePaid }) => {
      if (prizedMonthNumber === null || discountPaise === null) return [];
      return {
        monthNumber: prizedMonthNumber,
        dueDate: calculateDueDate(terms.startDate, prizedMonthNumber),
        isForemanMonth: prizedMonthNumber === terms.foremanMonthNumber,
        winnerTicketNumber: ticketNumber,
        discountPaise,
        isPrizePaid,
      };
    })
    .toSorted((first, second) => first.monthNumber - second.monthNumber);
}
