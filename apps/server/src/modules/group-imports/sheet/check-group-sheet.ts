import { calculateDueDate, MAXIMUM_MEMBER_COUNT } from '@chit/domain';

import { ApiError } from '../../../errors/api-error.ts';
import type { ImportTerms } from '../schemas.ts';
import { checkTicket } from './check-ticket.ts';
import { GROUP_SHEET_LAYOUT } from './group-sheet-layout.ts';
import { parseGroupSheet } from './parse-group-sheet.ts';

/** Enough for a problem in every cell of the largest group. */
const MAXIMUM_LISTED_CELL_COUNT =
  MAXIMUM_MEMBER_COUNT * Object.keys(GROUP_SHEET_LAYOUT.columnNames).length;

/** Checks a sheet against `terms`. `tickets` is complete only when `problems` is null. */
export async function checkGroupSheet(bytes: Uint8Array, terms: ImportTerms, today: string) {
  // A group has as many months as tickets.
  const numbers = Array.from({ length: terms.memberCount }, (_, index) => index + 1);
  const dueMonthNumbers = numbers.filter(
    (month) => calculateDueDate(terms.startDate, month) <= today,
  );
  const rules = { ...terms, dueMonthCount: dueMonthNumbers.length };

  const ticketNumbers = new Set<number>();
  const prizedMonths = new Set<number | null>();
  const { tickets, problems: cells } = await parseGroupSheet(bytes, (ticket, reportProblem) => {
    ticketNumbers.add(ticket.ticketNumber);
    prizedMonths.add(ticket.prizedMonthNumber);
    checkTicket(rules, ticket, reportProblem);
  });

  const lastPrizedMonth = dueMonthNumbers.findLast((month) => prizedMonths.has(month)) ?? 0;
  const missingMonthNumbers = numbers
    .slice(0, lastPrizedMonth)
    .filter((month) => !prizedMonths.has(month));
  const missingTicketNumbers = numbers.filter((number) => !ticketNumbers.has(number));
  const count = cells.length + missingMonthNumbers.length + missingTicketNumbers.length;
  if (count > 0) {
    const listedCells = cells.slice(0, MAXIMUM_LISTED_CELL_COUNT);
    return {
      tickets,
      problems: { count, cells: listedCells, missingTicketNumbers, missingMonthNumbers },
    };
  }

  // An unfilled template is otherwise a valid sheet of vacant tickets.
  if (!tickets.some(({ holder }) => holder.kind === 'subscriber')) {
    throw new ApiError('GROUP_IMPORT_NO_SUBSCRIBERS', 'no row of the sheet names a subscriber');
  }
  return {
    tickets: tickets.toSorted((first, second) => first.ticketNumber - second.ticketNumber),
    problems: null,
  };
}
