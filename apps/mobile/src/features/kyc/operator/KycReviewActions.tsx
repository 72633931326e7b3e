import { useTranslation } from 'react-i18next';

import { ReviewActions } from '../../queues/ReviewActions';
import { useApproveKyc, useRejectKyc, type KycReview } from '../queries';

const COMMON_REASON_KEYS = [
  'unreadable',
  'faceMismatch',
  'detailsMismatch',
  'wrongNumber',
] as const;
const AADHAAR_REASON_KEYS = [...COMMON_REASON_KEYS, 'unmasked'] as const;

export function KycReviewActions({ review }: { review: KycReview }) {
  const { t } = useTranslation();
  const approveKyc = useApproveKyc();
  const rejectKyc = useRejectKyc();
  const { name } = review.user;
  const path = { submissionId: review.id };
  const reasonKeys = review.idType === 'Aadhaar' ? AADHAAR_REASON_KEYS : COMMON_REASON_KEYS;

  return (
    <ReviewActions
      owner={review.user}
      approval={{
        label: t('ui.actions.approve'),
        title: t('kyc.review.approveTitle'),
        message: t('kyc.review.approveMessage', { name }),
        successMessage: t('kyc.review.approved'),
        sendDecision: () => approveKyc.mutateAsync({ path }),
      }}
      rejection={{
        title: t('kyc.review.rejectTitle'),
        message: t('kyc.review.rejectMessage', { name }),
        reasonKeys: reasonKeys.map((key) => `kyc.review.reasons.${key}` as const),
        successMessage: t('kyc.review.rejected'),
        sendDecision: (reason) => rejectKyc.mutateAsync({ path, body: { reason } }),
      }}
    />
  );
}
