import type { Cells, TableLayout, TableRow } from '../../../spreadsheets/table.ts';

const COLUMN_NAMES = {
  date: [
    'Transaction Date',
    'Transaction Date Time',
    'Transaction Date and Time',
    'Date',
    'Date Time',
    'Date and Time',
    'Date of Transaction',
    'Transaction Posted Date',
    'Post Date',
    'Posting Date',
    'Payment Date',
    'Created At',
    'Value Date',
  ],
  narration: [
    'Description',
    'Narration',
    'Particulars',
    'Details',
    'Transaction Remarks',
    'Transaction Details',
    'Transaction Description',
    'Transaction Particulars',
  ],
  note: ['Remarks', 'Note', 'Payment Note', 'Comment'],
  credit: [
    'Credit',
    'Credit Amount',
    'Deposit',
    'Deposit Amount',
    'Deposit (Cr)',
    'Deposits (Cr)',
    'Amount (Cr)',
    'Amount Credited',
  ],
  debit: [
    'Debit',
    'Debit Amount',
    'Withdrawal',
    'Withdrawal Amount',
    'Withdrawal (Dr)',
    'Withdrawals (Dr)',
    'Withdraws',
    'Amount (Dr)',
    'Amount Debited',
  ],
  amount: ['Amount', 'Transaction Amount', 'Payment Amount', 'Withdrawal (Dr) / Deposit (Cr)'],
  direction: ['Dr / Cr', 'Cr / Dr', 'DRCR', 'CRDR', 'D / C', 'Dr / Cr Indicator'],
  type: ['Transaction Type', 'Type'],
  balance: ['Balance', 'Closing Balance', 'Available Balance', 'Running Balance', 'Balance Amount'],
  // RRN is first: in a report that has both, the UTR is that of the day's settlement.
  utr: [
    'RRN',
    'RRN No',
    'Bank RRN',
    'UTR / RRN',
    'RRN / UTR',
    'UPI Ref No',
    'Transaction UTR',
    'UTR',
    'UTR No',
    'Bank UTR',
  ],
  reference: [
    'Bank Reference',
    'Bank Reference No',
    'UPI Transaction ID',
    'Chq / Ref No',
    'Ref No / Cheque No',
    'Cheque No / Ref No',
    'Ref / Chq No',
    'Reference No',
    'Reference',
    'Transaction Reference',
  ],
  cheque: ['Cheque No', 'CHQNO', 'Cheque Details', 'Instrument No'],
  status: ['Transaction Status', 'Payment Status', 'Status'],
  payerName: ['Payer Name', 'Customer Name', 'Remitter Name', 'Payer'],
  payerUpiAddress: [
    'Payer VPA',
    'Customer VPA',
    'Payer UPI ID',
    'Customer UPI ID',
    'VPA',
    'UPI ID',
  ],
};

const AMOUNT_COLUMNS = ['credit', 'amount'] as const;
/** Without one of these, every credit would silently lack its bank reference. */
const IDENTIFYING_COLUMNS = ['narration', 'note', 'utr', 'reference'] as const;

export type StatementColumn = keyof typeof COLUMN_NAMES;
export type StatementCells = Cells<StatementColumn>;
export type StatementRow = TableRow<StatementColumn>;

export const STATEMENT_LAYOUT: TableLayout<StatementColumn> = {
  columnNames: COLUMN_NAMES,
  requiredColumnSets: AMOUNT_COLUMNS.flatMap((amountColumn) =>
    IDENTIFYING_COLUMNS.map(
      (identifyingColumn) => ['date', amountColumn, identifyingColumn] satisfies StatementColumn[],
    ),
  ),
  // A second "Dr / Cr" column describes the balance.
  adjacentColumns: { direction: 'amount' },
};
