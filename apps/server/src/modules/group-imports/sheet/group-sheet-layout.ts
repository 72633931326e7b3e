import type { TableLayout } from '../../../spreadsheets/table.ts';

const COLUMN_NAMES = {
  ticketNumber: ['Ticket No', 'Ticket', 'Tkt No'],
  name: ['Name', 'Subscriber Name', 'Member Name', 'Subscriber', 'Member'],
  phone: ['Mobile', 'Mobile No', 'Phone', 'Phone No', 'Contact No'],
  prizedMonthNumber: ['Prized Month', 'Prize Month', 'Month Won'],
  discount: ['Discount', 'Discount Amount', 'Bid Discount'],
  isPrizePaid: ['Prize Paid', 'Prize Paid (Yes/No)', 'Prize Paid (Y/N)'],
  totalPaid: ['Total Paid', 'Total Amount Paid', 'Total Paid Amount', 'Amount Paid'],
};

export type GroupSheetColumn = keyof typeof COLUMN_NAMES;

export const GROUP_SHEET_LAYOUT: TableLayout<GroupSheetColumn> = {
  columnNames: COLUMN_NAMES,
  requiredColumnSets: [
    ['ticketNumber', 'name', 'phone', 'prizedMonthNumber', 'discount', 'isPrizePaid', 'totalPaid'],
  ],
};
