import { formatPhoneNumber, toBusinessDate } from '@chit/domain';
import { getTranslator } from '@chit/locales';

import type { Context } from '../../context.ts';
import { renderPdf } from '../../documents/render-pdf.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { DownloadFile } from '../../http/file-response.ts';
import { getOwnChit } from '../chits/select-chits.ts';
import { getDocumentIssuer } from '../company/get-document-issuer.ts';
import { getUser } from '../users/queries.ts';
import { listOwnEntries } from './list-own-entries.ts';
import type { LedgerFilter } from './schemas.ts';
import { buildAccountBlocks } from './statement-blocks.ts';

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
    { label: t('payments.fields.subscriber'), value: name ?? '' },
    { label: t('records.columns.phone'), value: formatPhoneNumber(phone) },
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
    issuer: await getDocumentIssuer(context, t, chit?.groupId),
    title: t('ledger.statement.title'),
    subtitle: t('ledger.statement.subtitle', { now }),
    blocks: [{ type: 'fields', rows: fields }, ...buildAccountBlocks(language, entries)],
    footer: t('ledger.statement.footer'),
  });
  const fileName = `statement-${toBusinessDate(now)}.pdf`;
  return { fileName, contentType: 'application/pdf', bytes };
}
