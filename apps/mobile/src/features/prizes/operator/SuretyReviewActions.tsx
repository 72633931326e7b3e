import { useTranslation } from 'react-i18next';

import { ReviewActions } from '../../queues/ReviewActions';
import { useAcceptSurety, useRejectSurety, type Prize } from '../queries';

const REASON_KEYS = ['unreadable', 'insufficient', 'unconfirmed'] as const;

export function SuretyReviewActions({ prize }: { prize: Prize }) {
  const { t } = useTranslation();
  const acceptSurety = useAcceptSurety();
  const rejectSurety = useRejectSurety();
  const { surety, userId, language, transferPaise } = prize;
  if (surety === null || userId === null || language === null) return null;
  const path = { suretyId: surety.id };

  return (
    <ReviewActions
      key={surety.id}
      staysOnScreen
      owner={{ id: userId, language }}
      approval={{
        label: t('prizes.review.accept'),
        title: t('prizes.review.acceptTitle'),
        message: t('prizes.review.acceptEffect', { transferPaise }),
        successMessage: t('prizes.timeline.accepted'),
        sendDecision: () => acceptSurety.mutateAsync({ path }),
      }}
      rejection={{
        title: t('prizes.review.rejectTitle'),
        message: t('prizes.review.rejectEffect'),
        reasonKeys: REASON_KEYS.map((key) => `prizes.review.reasons.${key}` as const),
        successMessage: t('prizes.timeline.rejected'),
        sendDecision: (reason) => rejectSurety.mutateAsync({ path, body: { reason } }),
      }}
    />
  );
}
