import {
  formatPhoneNumber,
  formatRupees,
  sumPaise,
  toBusinessDate,
  type Language,
} from '@chit/domain';
import { describeLedgerEntry, formatDate, getTranslator, type Translator } from '@chit/locales';

import type { Context } from '../../context.ts';
import type { PdfBlock } from '../../documents/pdf-document.ts';
import { renderPdf } from '../../documents/render-pdf.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { DownloadFile } from '../../http/file-response.ts';
import { getOwnChit } from '../chits/select-chits.ts';
import { getDocumentIssuer } from '../company/get-company-settings.ts';
import { getUser } from '../users/queries.ts';
import { listOwnEntries, type OwnEntry } from './list-own-entries.ts';
import type { LedgerFilter } from './schemas.ts';

/** The whole terms of about thirty 50-month chits. */
const MAXIMUM_ENTRY_COUNT = 3000;

async function listStatementEntries(context: Context, userId: string, filter: LedgerFilter) {
  const page = await listOwnEntries(context, userId, { ...filter, limit: MAXIMUM_ENTRY_COUNT });
  if (page.nextCursor !== null) {
    throw new ApiError(
      'LEDGER_STATEMENT_TOO_LONG',
      `the filter matches more than ${MAXIMUM_ENTRY_COUNT} entries`,
    );
  }
  return page.items.toReversed();
}

function describeParticulars(t: Translator, entry: OwnEntry): string {
  const text = `${t(`ui.ledgerEntryType.${entry.type}`)} · ${describeLedgerEntry(t, entry)}`;
  return entry.isCorrection ? `${t('ledger.correction')} · ${text}` : text;
}

function buildEntryTable(language: Language, entries: OwnEntry[]): PdfBlock {
  const t = getTranslator(language);
  const totalPaise = sumPaise(entries.map(({ amountPaise }) => amountPaise));
  return {
    type: 'table',
    columns: [
      { label: t('ledger.date') },
      { label: t('payments.fields.ticket') },
      { label: t('ledger.statement.particulars'), isWide: true },
      { label: t('ledger.statement.amount'), align: 'right' },
      { label: t('ledger.balance'), align: 'right' },
    ],
    rows: entries.map((entry) => [
      formatDate(entry.postedAt, language),
      entry.ticketNumber === null ? entry.groupCode : `${entry.groupCode} / ${entry.ticketNumber}`,
      describeParticulars(t, entry),
      formatRupees(entry.amountPaise),
      formatRupees(entry.balancePaise),
    ]),
    totalRow: ['', '', t('ledger.statement.total'), formatRupees(totalPaise), ''],
  };
}

/** Her entries that match `filter`, oldest first, as a PDF in her language. */
export async function renderStatement(
  context: Context,
  userId: string,
  filter: LedgerFilter,
): Promise<DownloadFile> {
  const { membershipId, type } = filter;
  const entries = await listStatementEntries(context, userId, filter);
  const chit = membershipId === undefined ? null : await getOwnChit(context, userId, membershipId);
  const { name, phone, language } = await getUser(context, userId);
  const t = getTranslator(language);
  const now = context.clock.getTime();
  const fields = [
    {
      label: t('payments.fields.subscriber'),
      value: `${name ?? ''} · ${formatPhoneNumber(phone)}`,
    },
    {
      label: t('payments.fields.chit'),
      value: chit ? t('chits.name', chit) : t('ledger.allChits'),
    },
    {
      label: t('ledger.type'),
      value: type ? t(`ui.ledgerEntryType.${type}`) : t('ledger.allTypes'),
    },
  ];

  const bytes = await renderPdf({
    language,
    issuer: await getDocumentIssuer(context),
    title: t('ledger.statement.title'),
    subtitle: formatDate(now, language, 'dateTime'),
    blocks: [
      { type: 'fields', rows: fields },
      buildEntryTable(language, entries),
      { type: 'paragraph', text: t('ledger.balanceExplanation') },
    ],
  });
  const fileName = `statement-${toBusinessDate(now)}.pdf`;
  return { fileName, contentType: 'application/pdf', bytes };
}
