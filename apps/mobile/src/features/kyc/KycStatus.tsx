import type { KycState } from '@chit/domain';
import { formatDate, translateReason } from '@chit/locales';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../session';
import {
  Card,
  DetailRow,
  IconTile,
  KycBadge,
  Notice,
  Stack,
  StatusTimeline,
  Text,
  useTitleVariant,
} from '../../ui';
import type { OwnKyc } from './queries';

type SubmittedKyc = OwnKyc & { kycState: Exclude<KycState, 'None'> };

const APPEARANCES = {
  Submitted: { icon: Hourglass, tone: 'info' },
  Verified: { icon: ShieldCheck, tone: 'success' },
  Rejected: { icon: ShieldAlert, tone: 'danger' },
} as const;
const CHECK_STEP_STATES = { Submitted: 'current', Verified: 'done', Rejected: 'failed' } as const;

export function KycStatus({ kycState, kycReason, submission }: SubmittedKyc) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const titleVariant = useTitleVariant();

  return (
    <>
      <Stack aria-live="polite" align="center" gap="sm" padding="sm">
        <IconTile large {...APPEARANCES[kycState]} />
        <Text role="heading" variant={titleVariant} align="center">
          {t(`kyc.status.${kycState}.title`)}
        </Text>
        <KycBadge state={kycState} />
        <Text color="textMuted" align="center">
          {t(`kyc.status.${kycState}.message`)}
        </Text>
      </Stack>
      {kycReason !== null && (
        <Notice
          tone="danger"
          title={t('kyc.status.reason')}
          message={translateReason(kycReason, language)}
        />
      )}
      <SubmissionSummary kycState={kycState} submission={submission} />
    </>
  );
}

function SubmissionSummary({
  kycState,
  submission,
}: Pick<SubmittedKyc, 'kycState' | 'submission'>) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  if (submission === null) return null;
  const { submittedAt, reviewedAt } = submission;

  return (
    <>
      <Card>
        <StatusTimeline
          steps={[
            {
              title: t('kyc.status.sent'),
              subtitle: formatDate(submittedAt, language, 'dateTime'),
              state: 'done',
            },
            {
              title: t('kyc.status.checking'),
              subtitle:
                reviewedAt === null ? undefined : formatDate(reviewedAt, language, 'dateTime'),
              state: CHECK_STEP_STATES[kycState],
            },
            { title: t('kyc.status.ready'), state: kycState === 'Verified' ? 'done' : 'upcoming' },
          ]}
        />
      </Card>
      <Card gap="sm">
        <DetailRow
          label={t(`ui.idType.${submission.idType}`)}
          value={`•••• ${submission.idNumberLastFour}`}
        />
        <DetailRow label={t('kyc.pan')} value={`•••• ${submission.panLastFour}`} />
      </Card>
    </>
  );
}
