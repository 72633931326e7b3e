import { useTranslation } from 'react-i18next';

import { Notice } from '../../../ui';
import { ReviewActions } from '../../queues/ReviewActions';
import { SelfApprovalNotice } from '../../queues/SelfApprovalNotice';
import { useCompleteRequest, useRejectRequest, type OperatorRequest } from './queries';

const REASONS_BY_TYPE = {
  Transfer: ['dues', 'unconfirmed', 'visit'],
  PledgeRelease: ['surety', 'dues'],
  NumberChange: ['unconfirmed', 'visit'],
} as const;

export function RequestDecision({ request }: { request: OperatorRequest }) {
  const { t } = useTranslation();
  const complete = useCompleteRequest();
  const reject = useRejectRequest();
  const { type, refusal } = request;
  const path = { requestId: request.id };

  if (request.isOwn) return <SelfApprovalNotice />;
  return (
    <>
      {refusal !== null && <Notice tone="warning" message={t(`errors.${refusal}`)} />}
      <ReviewActions
        owner={{ id: request.userId, language: request.userLanguage }}
        approval={{
          label: t('serviceRequests.operator.complete'),
          disabled: refusal !== null,
          title: t(`serviceRequests.operator.confirmTitles.${type}`, request),
          message: t(`serviceRequests.operator.confirmMessages.${type}`),
          successMessage: t(`serviceRequests.outcomes.${type}`),
          sendDecision: () => complete.mutateAsync({ path }),
        }}
        rejection={{
          title: t('serviceRequests.operator.rejectTitle'),
          message: t('serviceRequests.closingMessage'),
          successMessage: t('ui.serviceRequestState.Rejected'),
          reasonKeys: REASONS_BY_TYPE[type].map(
            (reason) => `serviceRequests.operator.reasons.${reason}` as const,
          ),
          sendDecision: (reason) => reject.mutateAsync({ path, body: { reason } }),
        }}
      />
    </>
  );
}
