import { formatRupees } from '@chit/domain';
import { describePaymentMonths, getTranslator, listPaymentFields } from '@chit/locales';

import type { Context } from '../../context.ts';
import type { PdfBlock } from '../../documents/pdf-document.ts';
import { renderMail } from '../../documents/render-mail.ts';
import { renderPdf } from '../../documents/render-pdf.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import type { DownloadFile } from '../../http/file-response.ts';
import { getDocumentIssuer } from '../company/get-company-settings.ts';
import { getPaymentDetail, type PaymentDetail } from './payment-detail.ts';
import type { PaymentJobPayload } from './queues.ts';

/** A receipt is in its payer's language. The foreman has none, so his are in English. */
function buildReceiptText(payment: PaymentDetail) {
  const language = payment.language ?? 'en';
  const t = getTranslator(language);
  const { reversedAt, reason } = payment;
  const isReversed = reversedAt !== null;
  const rows = [
    ...listPaymentFields(t, payment),
    { label: t('payments.fields.registrationNumber'), value: payment.registrationNumber ?? '' },
  ];
  const purpose = payment.isRefundable
    ? t('payments.document.refundable')
    : describePaymentMonths(t, payment);
  return {
    language,
    rows,
    title: t(isReversed ? 'payments.document.reversedTitle' : 'payments.document.title'),
    amountLabel: t(isReversed ? 'payments.document.reversedAmount' : 'payments.document.amount'),
    note: isReversed ? t('payments.document.reversed', { reversedAt, reason }) : purpose,
    footer: t('payments.document.footer'),
  };
}

export async function renderReceipt(
  context: Context,
  payment: PaymentDetail,
): Promise<DownloadFile> {
  const { receiptNumber, amountPaise } = payment;
  if (receiptNumber === null) throw createNotFoundError('receipt of payment', payment.id);
  const { rows, amountLabel, note, ...text } = buildReceiptText(payment);
  const blocks: PdfBlock[] = [
    { type: 'amount', label: amountLabel, amountPaise, note },
    { type: 'fields', rows },
  ];
  const issuer = await getDocumentIssuer(context);
  return {
    fileName: `receipt-${receiptNumber.replace('/', '-')}.pdf`,
    contentType: 'application/pdf',
    bytes: await renderPdf({ ...text, issuer, subtitle: receiptNumber, blocks }),
  };
}

export async function emailReceipt(context: Context, { paymentId }: PaymentJobPayload) {
  const payment = await getPaymentDetail(context, paymentId);
  if (payment.email === null || payment.receiptEmailedAt !== null) return;
  const { language, title, amountLabel, note, rows } = buildReceiptText(payment);
  const { fileName, contentType, bytes } = await renderReceipt(context, payment);
  const issuer = await getDocumentIssuer(context);

  await context.mailSender.sendMail({
    to: payment.email,
    subject: `${title} ${payment.receiptNumber}`,
    ...renderMail({
      language,
      issuerName: issuer.name,
      heading: title,
      paragraphs: [note],
      rows: [{ label: amountLabel, value: formatRupees(payment.amountPaise) }, ...rows],
    }),
    attachments: [{ filename: fileName, contentType, content: bytes }],
  });
  await context.database
    .updateTable('payments')
    .set({ receiptEmailedAt: context.clock.getTime() })
    .where('id', '=', paymentId)
    .execute();
}
