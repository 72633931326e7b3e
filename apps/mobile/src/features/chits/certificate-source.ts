import type { CertificateType } from '@chit/domain';
import type { Translator } from '@chit/locales';

import type { DocumentSource } from '../documents';
import type { ChitSummary } from './queries';

export function buildCertificateSource(
  t: Translator,
  chit: Pick<ChitSummary, 'membershipId' | 'groupCode' | 'ticketNumber'>,
  type: CertificateType,
): DocumentSource {
  return {
    path: `/memberships/${chit.membershipId}/certificates/${type}`,
    title: t(`ui.certificateType.${type}`),
    fileName: `${type}-${chit.groupCode}-${chit.ticketNumber}`,
  };
}
