import { calculateBidLimits, FOREMAN_TICKET_NUMBER } from '@chit/domain';

import type { CellProblemCode } from '../../../spreadsheets/table.ts';
import type { ImportTerms } from '../schemas.ts';
import type { ReportProblem, SheetTicket } from './parse-ticket-row.ts';

interface SheetRules extends ImportTerms {
  /** The number of months whose due date has arrived. */
  dueMonthCount: number;
}

function isReservedTicket(rules: SheetRules, { ticketNumber }: SheetTicket): boolean {
  return ticketNumber === FOREMAN_TICKET_NUMBER && rules.foremanMonthNumber !== null;
}

function validateHolder(rules: SheetRules, ticket: SheetTicket): CellProblemCode | null {
  const { holder, prizedMonthNumber, totalPaidPaise } = ticket;
  if (isReservedTicket(rules, ticket)) {
    return holder.kind === 'foreman' ? null : 'CELL_FOREMAN_EXPECTED';
  }
  // The foreman never bids, so he gets an unreserved ticket only when it wins while vacant.
  if (holder.kind === 'foreman' && prizedMonthNumber === null) return 'CELL_FOREMAN_UNEXPECTED';
  const hasHistory = prizedMonthNumber !== null || totalPaidPaise > 0;
  return holder.kind === 'vacant' && hasHistory ? 'CELL_HOLDER_MISSING' : null;
}

function validatePrizedMonth(rules: SheetRules, ticket: SheetTicket): CellProblemCode | null {
  const { prizedMonthNumber } = ticket;
  if (prizedMonthNumber === null) return null;
  if (prizedMonthNumber > rules.memberCount) return 'CELL_ABOVE_MEMBER_COUNT';
  if (prizedMonthNumber > rules.dueMonthCount) return 'CELL_MONTH_IN_FUTURE';
  const isForemanMonth = prizedMonthNumber === rules.foremanMonthNumber;
  return isForemanMonth === isReservedTicket(rules, ticket) ? null : 'CELL_FOREMAN_MONTH_MISMATCH';
}

function validateDiscount(rules: SheetRules, ticket: SheetTicket): CellProblemCode | null {
  const { holder, prizedMonthNumber, discountPaise } = ticket;
  if (prizedMonthNumber === null || discountPaise === null) return null;
  const isForeman = holder.kind === 'foreman';
  if (isForeman && isReservedTicket(rules, ticket)) {
    return discountPaise === 0 ? null : 'CELL_FOREMAN_DISCOUNT';
  }

  const { commissionPaise, capPaise } = calculateBidLimits(rules);
  if (isForeman && discountPaise < commissionPaise) return 'CELL_FOREMAN_MONTH_UNDECLARED';
  // A larger discount would yield a dividend, and no instalment is left for it to reduce.
  if (prizedMonthNumber === rules.memberCount && discountPaise !== commissionPaise) {
    return 'CELL_LAST_MONTH_DISCOUNT';
  }
  const isInRange = discountPaise >= commissionPaise && discountPaise <= capPaise;
  return isInRange ? null : 'CELL_DISCOUNT_OUT_OF_RANGE';
}

/** Reports each cell of the ticket's row that contradicts the group's terms. */
export function checkTicket(
  rules: SheetRules,
  ticket: SheetTicket,
  reportProblem: ReportProblem,
): void {
  const results = [
    ['ticketNumber', ticket.ticketNumber > rules.memberCount ? 'CELL_ABOVE_MEMBER_COUNT' : null],
    ['name', validateHolder(rules, ticket)],
    ['prizedMonthNumber', validatePrizedMonth(rules, ticket)],
    ['discount', validateDiscount(rules, ticket)],
    ['totalPaid', ticket.totalPaidPaise > rules.chitValuePaise ? 'CELL_ABOVE_CHIT_VALUE' : null],
  ] as const;
  for (const [column, code] of results) {
    if (code !== null) reportProblem(column, code);
  }
}
