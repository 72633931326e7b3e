import { sumPaise, type Language } from '@chit/domain';
import { describeLedgerEntry, formatDate, getTranslator, type Translator } from '@chit/locales';

import type { PdfBlock, PdfCell } from '../../documents/pdf-document.ts';
import type { OwnEntry } from './list-own-entries.ts';

function describeAccount(t: Translator, { planName, groupCode, ticketNumber }: OwnEntry): string {
  if (ticketNumber === null) return t('ledger.entries.unappliedPayment');
  return `${planName} · ${t('chits.groupTicket', { groupCode, ticketNumber })}`;
}

function describeParticulars(t: Translator, entry: OwnEntry): string {
  const parts = [
    entry.isCorrection ? t('ledger.correction') : t(`ui.ledgerEntryType.${entry.type}`),
    describeLedgerEntry(t, entry),
  ];
  // The account for money without a ticket spans all her groups.
  return (entry.ticketNumber === null ? [entry.groupCode, ...parts] : parts).join(' · ');
}

/** Returns the debit cell and the credit cell for `entries`. A side with no amount is blank. */
function buildAmountCells(entries: OwnEntry[]): PdfCell[] {
  const debitPaise = sumPaise(entries.map(({ amountPaise }) => Math.max(-amountPaise, 0)));
  const creditPaise = sumPaise(entries.map(({ amountPaise }) => Math.max(amountPaise, 0)));
  return [debitPaise, creditPaise].map((amountPaise) => (amountPaise > 0 ? { amountPaise } : ''));
}

function buildEntryTable(language: Language, title: string, entries: OwnEntry[]): PdfBlock {
  const t = getTranslator(language);
  return {
    type: 'table',
    title,
    columns: [
      { label: t('ledger.date') },
      { label: t('ledger.statement.particulars'), isWide: true },
      { label: t('ledger.statement.debit'), align: 'right' },
      { label: t('ledger.statement.credit'), align: 'right' },
      { label: t('ledger.balance'), align: 'right' },
    ],
    rows: entries.map((entry) => [
      formatDate(entry.postedAt, language),
      describeParticulars(t, entry),
      ...buildAmountCells([entry]),
      { amountPaise: entry.balancePaise },
    ]),
    totalRow: ['', t('ledger.statement.total'), ...buildAmountCells(entries), ''],
  };
}

/** One table for each account, so that every balance follows from the row above it. */
export function buildAccountBlocks(language: Language, entries: OwnEntry[]): PdfBlock[] {
  const t = getTranslator(language);
  if (entries.length === 0) return [{ type: 'heading', text: t('ledger.noMatches') }];

  const titlesByMembershipId = new Map(
    entries.map((entry) => [entry.membershipId, describeAccount(t, entry)]),
  );
  const accountBlocks = [...titlesByMembershipId].map(([membershipId, title]) => {
    const accountEntries = entries.filter((entry) => entry.membershipId === membershipId);
    return buildEntryTable(language, title, accountEntries);
  });
  return [{ type: 'paragraph', text: t('ledger.balanceExplanation') }, ...accountBlocks];
}
