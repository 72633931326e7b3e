import type { Translator } from '@chit/locales';
import { sql, type InferResult } from 'kysely';

import type { Context } from '../../../context.ts';
import { buildDateRangeCondition } from '../../../database/date-range.ts';
import { formatVoucherNumber } from '../../payees/render-voucher.ts';
import {
  listTicketColumns,
  TICKET_SELECTION,
  toAmountCell,
  toDateCell,
  toReferenceCell,
} from './cells.ts';
import { renderQueryAsCsv } from './render-query.ts';
import { buildGroupCondition, type ExportScope } from './scope.ts';

type CashEntry = InferResult<ReturnType<typeof selectCashEntries>>[number];

/** The refund of an unapplied payment has no membership, so its payment supplies the ticket. */
const PAYMENT_ID = sql<string>`coalesce(refunds.payment_id, transactions.source_id)`;
const MEMBERSHIP_ID = sql<string>`coalesce(
  payments.membership_id, payouts.membership_id, refunds.membership_id
)`;
const USER_ID = sql<string>`coalesce(refunds.user_id, payments.user_id, memberships.user_id)`;
const BANK_REFERENCE = sql<string | null>`coalesce(
  refunds.bank_reference, payouts.bank_reference, payments.bank_reference, payments.cheque_number
)`;

function selectCashEntries(context: Context, scope: ExportScope) {
  // The limit keeps this an index lookup. A join would read every payment ever made.
  const payment = context.database
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', PAYMENT_ID)
    .limit(1);
  return context.database
    .selectFrom('ledgerTransactions as transactions')
    .innerJoin('groups', 'groups.id', 'transactions.groupId')
    .innerJoin('branches', 'branches.id', 'groups.branchId')
    .innerJoin('ledgerEntries as entries', 'entries.transactionId', 'transactions.id')
    .leftJoin('payouts', 'payouts.id', 'transactions.sourceId')
    .leftJoin('refunds', 'refunds.id', 'transactions.sourceId')
    .leftJoinLateral(payment.as('payments'), (join) => join.onTrue())
    .innerJoin('memberships', (join) => join.on('memberships.id', '=', MEMBERSHIP_ID))
    .leftJoin('users', (join) => join.on('users.id', '=', USER_ID))
    .select([
      ...TICKET_SELECTION,
      'transactions.postedAt',
      'transactions.sourceType',
      'transactions.correctedTransactionId',
      'entries.type',
      'entries.amountPaise',
      'payments.method',
      'payments.receiptNumber',
      'payouts.setOffPaise',
      'payouts.voucherNumber as payoutNumber',
      'refunds.voucherNumber as refundNumber',
      BANK_REFERENCE.as('bankReference'),
    ])
    .where('entries.accountType', '=', 'Cash')
    .where(buildGroupCondition(scope))
    .where(buildDateRangeCondition('transactions.postedAt', scope))
    .orderBy('transactions.postedAt')
    .orderBy('transactions.id');
}

function formatDocumentNumber({ payoutNumber, refundNumber, receiptNumber }: CashEntry) {
  if (payoutNumber !== null) return formatVoucherNumber('PV', payoutNumber);
  if (refundNumber !== null) return formatVoucherNumber('RV', refundNumber);
  return receiptNumber;
}

/** A Cash entry is negative for money received. A set-off moves no money, so it is kept apart. */
function splitAmount({ sourceType, method, amountPaise, setOffPaise }: CashEntry) {
  const blankAmounts = { receivedPaise: null, paidPaise: null, setOffPaise: null };
  if (sourceType !== 'Payment') {
    return { ...blankAmounts, paidPaise: amountPaise - (setOffPaise ?? 0) };
  }
  if (method === 'SetOff') return { ...blankAmounts, setOffPaise: -amountPaise };
  return { ...blankAmounts, receivedPaise: -amountPaise };
}

function describeType(t: Translator, { type, correctedTransactionId }: CashEntry): string {
  return t(
    correctedTransactionId === null ? `ui.ledgerEntryType.${type}` : 'ui.paymentState.Reversed',
  );
}

function describeMethod(t: Translator, { sourceType, method }: CashEntry): string | null {
  return sourceType === 'Payment' && method !== null ? t(`ui.paymentMethod.${method}`) : null;
}

/** One row a movement of money. A reversal is a negative receipt on its own date. */
export function renderDayBook(context: Context, t: Translator, scope: ExportScope) {
  return renderQueryAsCsv(context, selectCashEntries(context, scope), [
    [t('records.columns.date'), (row) => toDateCell(row.postedAt)],
    [t('records.columns.documentNumber'), formatDocumentNumber],
    ...listTicketColumns(t),
    [t('records.columns.type'), (row) => describeType(t, row)],
    [t('records.columns.method'), (row) => describeMethod(t, row)],
    [t('records.columns.reference'), (row) => toReferenceCell(row.bankReference)],
    [t('records.columns.received'), (row) => toAmountCell(splitAmount(row).receivedPaise)],
    [t('records.columns.paid'), (row) => toAmountCell(splitAmount(row).paidPaise)],
    [t('ui.paymentMethod.SetOff'), (row) => toAmountCell(splitAmount(row).setOffPaise)],
  ]);
}
