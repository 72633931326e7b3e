import type { Language } from '@chit/domain';
import { getTranslator, listTransferFields, type Transfer, type Translator } from '@chit/locales';

import type { Context } from '../../context.ts';
import type { PdfBlock } from '../../documents/pdf-document.ts';
import { renderPdf } from '../../documents/render-pdf.ts';
import type { DownloadFile } from '../../http/file-response.ts';
import { getDocumentIssuer } from '../company/get-document-issuer.ts';

interface VoucherTicket {
  groupId: string;
  groupCode: string;
  ticketNumber: number;
  userId: string | null;
  userName: string | null;
  language: Language | null;
}

/** PV marks a prize voucher, and RV a refund voucher. */
type VoucherPrefix = 'PV' | 'RV';

interface VoucherContent {
  title: string;
  numberPrefix: VoucherPrefix;
  transfer: Transfer & { voucherNumber: number };
  transferPaise: number;
  note: string;
  /** Signed amounts that sum to `transferPaise`. */
  lines: { label: string; amountPaise: number }[];
}

/** A voucher is in its payee's language. The foreman has none, so his are in English. */
export async function renderVoucher(
  context: Context,
  ticket: VoucherTicket,
  buildContent: (t: Translator) => VoucherContent,
): Promise<DownloadFile> {
  const language = ticket.language ?? 'en';
  const t = getTranslator(language);
  const { title, numberPrefix, transfer, transferPaise, note, lines } = buildContent(t);
  const issuer = await getDocumentIssuer(context, t, ticket.groupId);
  const voucherNumber = formatVoucherNumber(numberPrefix, transfer.voucherNumber);
  const payeeName = ticket.userId === null ? issuer.name : ticket.userName;

  const blocks: PdfBlock[] = [
    { type: 'amount', label: t('prizes.amounts.transferred'), amountPaise: transferPaise, note },
    {
      type: 'fields',
      rows: [
        { label: t('prizes.voucher.payee'), value: payeeName ?? '' },
        { label: t('prizes.voucher.group'), value: ticket.groupCode },
        { label: t('prizes.voucher.ticket'), value: String(ticket.ticketNumber) },
        ...listTransferFields(t, transfer),
      ],
    },
    {
      type: 'table',
      columns: [
        { label: t('prizes.voucher.item'), isWide: true },
        { label: t('prizes.voucher.amount'), align: 'right' },
      ],
      rows: lines.map(({ label, amountPaise }) => [label, { amountPaise }]),
      totalRow: [t('prizes.amounts.transferred'), { amountPaise: transferPaise }],
    },
    { type: 'signatures', labels: [t('prizes.voucher.company'), t('prizes.voucher.recipient')] },
  ];
  return {
    fileName: `voucher-${voucherNumber}.pdf`,
    contentType: 'application/pdf',
    bytes: await renderPdf({ language, issuer, title, subtitle: voucherNumber, blocks }),
  };
}

export function formatVoucherNumber(prefix: VoucherPrefix, voucherNumber: number): string {
  return `${prefix}-${String(voucherNumber).padStart(6, '0')}`;
}
