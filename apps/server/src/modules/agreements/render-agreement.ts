import { formatPhoneNumber } from '@chit/domain';
import { getTranslator } from '@chit/locales';

import type { Context } from '../../context.ts';
import type { PdfBlock } from '../../documents/pdf-document.ts';
import { renderPdf } from '../../documents/render-pdf.ts';
import { getDocumentIssuer } from '../company/get-document-issuer.ts';
import type { OwnAgreement } from './queries.ts';
import type { SignerDetails } from './schemas.ts';

/** The clauses that she read, followed by the record of her consent. */
export async function renderAgreement(
  context: Context,
  agreement: OwnAgreement,
  consent: SignerDetails & { signedAt: Date },
): Promise<Buffer> {
  const { language, groupCode, ticketNumber, textHash } = agreement;
  const t = getTranslator(language);
  const clauseBlocks = agreement.clauses.flatMap(({ heading, body }): PdfBlock[] => [
    { type: 'heading', text: heading },
    { type: 'paragraph', text: body },
  ]);
  const consentFields = [
    { label: t('payments.fields.subscriber'), value: agreement.subscriberName },
    { label: t('agreements.form.address'), value: consent.address.replace(/[\s,]*\n\s*/g, ', ') },
    { label: t('agreements.form.nomineeName'), value: consent.nomineeName },
    { label: t('agreements.record.nomineeRelationship'), value: consent.nomineeRelationship },
    { label: t('agreements.record.phone'), value: formatPhoneNumber(agreement.phone) },
    { label: t('agreements.record.signedAt'), value: t('agreements.record.time', consent) },
    { label: t('agreements.record.textHash'), value: textHash },
  ];

  return renderPdf({
    language,
    issuer: await getDocumentIssuer(context, t, agreement.groupId),
    title: t('agreements.title'),
    subtitle: t('chits.groupTicket', { groupCode, ticketNumber }),
    footer: t('agreements.record.footer'),
    blocks: [
      ...clauseBlocks,
      { type: 'heading', text: t('agreements.record.title') },
      { type: 'fields', rows: consentFields },
    ],
  });
}
