import { formatDate, translateReason } from '@chit/locales';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../../session';
import { Card, DetailRow, QueryScreen, Notice, RowGroup, Section } from '../../../ui';
import { StoredImage } from '../../documents';
import { WaitingTimeChip } from '../../queues/WaitingTimeChip';
import { SubscriberLinkRow } from '../../subscribers/SubscriberLinkRow';
import { IdentityDetails } from '../IdentityDetails';
import { PhotoPair } from '../PhotoPair';
import { useKycReview, type KycReview } from '../queries';
import { KycReviewActions } from './KycReviewActions';

export function KycReviewScreen() {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useKycReview(userId);

  return (
    <QueryScreen
      title={t('kyc.review.title')}
      query={query}
      skeleton={['notice', 'heading', 'summary', 'details']}
      footer={(review) =>
        review.reviewedAt === null && <KycReviewActions key={review.id} review={review} />
      }
    >
      {(review) => (
        <>
          <RowGroup>
            <SubscriberLinkRow user={review.user}>
              {review.reviewedAt === null && <WaitingTimeChip since={review.submittedAt} />}
            </SubscriberLinkRow>
          </RowGroup>
          <ResultNotice review={review} />
          <Section title={t('kyc.review.compare')} description={t('kyc.review.zoomHint')}>
            <PhotoPair
              renderPhoto={(subject, aspectRatio) => (
                <StoredImage
                  fileId={review[`${subject}FileId`]}
                  title={t(`kyc.photos.${subject}`)}
                  aspectRatio={aspectRatio}
                />
              )}
            />
          </Section>
          <Card gap="sm">
            <IdentityDetails {...review} idNumber={`•••• ${review.idNumberLastFour}`} />
            <DetailRow
              label={t('kyc.review.consentedAt')}
              value={formatDate(review.consentedAt, language, 'dateTime')}
            />
          </Card>
        </>
      )}
    </QueryScreen>
  );
}

function ResultNotice({ review }: { review: KycReview }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const { reviewedAt, reviewerName: name, user } = review;

  if (reviewedAt === null) return null;
  if (user.kycReason === null) {
    return <Notice tone="success" message={t('kyc.review.approvedBy', { name, reviewedAt })} />;
  }
  return (
    <Notice
      tone="danger"
      title={translateReason(user.kycReason, language)}
      message={t('kyc.review.rejectedBy', { name, reviewedAt })}
    />
  );
}
