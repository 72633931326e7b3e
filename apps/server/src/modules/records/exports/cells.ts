import { formatPhoneNumber, toBusinessDate } from '@chit/domain';
import type { Translator } from '@chit/locales';

import type { CsvCell } from '../../../documents/render-csv.ts';
import type { Column } from './render-query.ts';

interface TicketRow {
  branchName: string;
  groupCode: string;
  ticketNumber: number;
  userName: string | null;
  isForeman: boolean;
}

/** Selects a `TicketRow` from a query that joins these four tables. */
export const TICKET_SELECTION = [
  'branches.name as branchName',
  'groups.code as groupCode',
  'memberships.ticketNumber',
  'memberships.isForeman',
  'users.name as userName',
] as const;

export function listTicketColumns(t: Translator): Column<TicketRow>[] {
  return [
    [t('groups.branch'), (row) => row.branchName],
    [t('records.columns.group'), (row) => row.groupCode],
    [t('records.columns.ticket'), (row) => row.ticketNumber],
    [
      t('records.columns.name'),
      (row) =>
        row.userName ?? t(row.isForeman ? 'payments.foreman' : 'groups.roster.filters.vacant'),
    ],
  ];
}

export function toAmountCell(amountPaise: number | null): CsvCell {
  return amountPaise === null ? null : { amountPaise };
}

export function toDateCell(time: Date | null): CsvCell {
  return time && toBusinessDate(time);
}

/** Excel reads a leading plus sign as a formula. The remaining space keeps the cell text. */
export function toPhoneCell(phone: string | null): CsvCell {
  return phone && formatPhoneNumber(phone).replace('+91 ', '');
}

/** Groups digits in fours. Excel would drop a leading zero, and show 12 digits as 7.00944E+11. */
export function toReferenceCell(reference: string | null): CsvCell {
  if (reference === null || /\D/.test(reference)) return reference;
  return reference.replaceAll(/\d{4}(?=\d)/g, '$& ');
}
