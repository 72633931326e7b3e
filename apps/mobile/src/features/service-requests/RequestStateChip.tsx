import { useTranslation } from 'react-i18next';

import { Chip, ServiceRequestStateChip } from '../../ui';
import type { RequestSummary } from './queries';

/** A withdrawn or declined request is stored as Rejected, but the branch did not reject it. */
export function RequestStateChip({ request }: { request: RequestSummary }) {
  const { t } = useTranslation();
  const { state, rejectionCause } = request;

  if (rejectionCause === 'Withdrawn' || rejectionCause === 'Declined') {
    return <Chip label={t(`serviceRequests.outcomes.${rejectionCause}`)} />;
  }
  return <ServiceRequestStateChip state={state} />;
}
