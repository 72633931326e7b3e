import { formatRupees } from '@chit/domain';
import {
  describePaymentMonths,
  getTranslator,
  listPaymentFields,
  type Translator,
} from '@chit/locales';

import type { Context } from '../../context.ts';
import type { ContentBlock } from '../../documents/document-content.ts';
import { renderMail } from '../../documents/render-mail.ts';
import { renderPdf } from '../../documents/render-pdf.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import type { DownloadFile } from '../../http/file-response.ts';
import { getDocumentIssuer } from '../company/get-document-issuer.ts';
import { getPaymentDetail, type PaymentDetail } from './payment-detail.ts';
import type { PaymentJobPayload } from './queues.ts';

type Receipt = Awaited<ReturnType<typeof buildReceipt>>;

function buildAmountBlocks(t: Translator, payment: PaymentDetail): ContentBlock[] {
  const { amountPaise, reversedAt, reason } = payment;
  if (reversedAt !== null) {
    return [
      { type: 'warning', text: t('payments.document.reversed', { reversedAt, reason }) },
      { type: 'amount', label: t('payments.document.reversedAmount'), amountPaise, isVoid: true },
    ];
  }
  const note = payment.isRefundable
    ? t('payments.document.refundable')
    : describePaymentMonths(t, payment);
  return [{ type: 'amount', label: t('payments.document.amount'), amountPaise, note }];
}

/** A receipt is in its payer's language. The foreman has none, so his are in English. */
async function buildReceipt(context: Context, payment: PaymentDetail) {
  if (payment.receiptNumber === null) throw createNotFoundError('receipt of payment', payment.id);
  const language = payment.language ?? 'en';
  const t = getTranslator(language);
  const fields: ContentBlock = {
    type: 'fields',
    rows: [
      ...listPaymentFields(t, payment),
      { label: t('payments.fields.registrationNumber'), value: payment.registrationNumber ?? '' },
    ],
  };
  const isReversed = payment.reversedAt !== null;
  return {
    language,
    issuer: await getDocumentIssuer(context, t, payment.groupId),
    title: t(isReversed ? 'payments.document.reversedTitle' : 'payments.document.title'),
    receiptNumber: payment.receiptNumber,
    blocks: [...buildAmountBlocks(t, payment), fields],
    footer: t('payments.document.footer'),
  };
}

async function renderReceiptFile({ receiptNumber, ...content }: Receipt): Promise<DownloadFile> {
  return {
    fileName: `receipt-${receiptNumber.replace('/', '-')}.pdf`,
    contentType: 'application/pdf',
    bytes: await renderPdf({ ...content, subtitle: receiptNumber }),
  };
}

export async function renderReceipt(
  context: Context,
  payment: PaymentDetail,
): Promise<DownloadFile> {
  return renderReceiptFile(await buildReceipt(context, payment));
}

export async function emailReceipt(context: Context, { paymentId }: PaymentJobPayload) {
  const payment = await getPaymentDetail(context, paymentId);
  if (payment.email === null || payment.receiptEmailedAt !== null) return;
  const receipt = await buildReceipt(context, payment);
  const { fileName, contentType, bytes } = await renderReceiptFile(receipt);
  const attachmentNote: ContentBlock = {
    type: 'paragraph',
    text: getTranslator(receipt.language)('payments.document.attached'),
  };

  await context.mailSender.sendMail({
    to: payment.email,
    subject: [receipt.title, formatRupees(payment.amountPaise), receipt.receiptNumber].join(' · '),
    ...renderMail({ ...receipt, blocks: [...receipt.blocks, attachmentNote] }),
    attachments: [{ filename: fileName, contentType, content: bytes }],
  });
  await context.database
    .updateTable('payments')
    .set({ receiptEmailedAt: context.clock.getTime() })
    .where('id', '=', paymentId)
    .execute();
}
