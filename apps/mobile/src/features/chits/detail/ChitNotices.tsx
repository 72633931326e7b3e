import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../ui';
import { hasEndedEarly } from '../has-ended-early';
import type { Chit } from '../queries';
import { RemovalNotice } from '../RemovalNotice';

export function ChitNotices({ chit }: { chit: Chit }) {
  const { t } = useTranslation();
  const { phase } = chit;
  // The notice would promise a refund that is already paid, and the refund's card states its cause.
  const isRefunded = hasEndedEarly(chit) && chit.refundedPaise > 0;

  return (
    <>
      {phase !== 'Running' && !isRefunded && (
        <Notice
          tone={phase === 'Closed' ? 'success' : 'info'}
          message={t(`chits.notices.${phase}`)}
        />
      )}
      <ArrearsNotice chit={chit} />
      {chit.isPledged && (
        <Notice
          icon={Lock}
          title={t('chits.pledged')}
          message={t('chits.notices.pledged')}
          onPress={() => router.push('/service-requests/pledge-release')}
        />
      )}
    </>
  );
}

function ArrearsNotice({ chit }: { chit: Chit }) {
  const { t } = useTranslation();
  const { removalNoticeAt, nextInstalment, status } = chit;
  if (removalNoticeAt !== null) {
    return (
      <RemovalNotice sentAt={removalNoticeAt} isPaymentPending={chit.isNoticePaymentPending} />
    );
  }
  if (nextInstalment?.state !== 'Overdue') return null;

  return (
    <Notice
      tone="danger"
      title={t('dashboard.payments.overdue', nextInstalment)}
      message={t(status === 'NPS' ? 'chits.notices.overdue' : 'chits.notices.overduePrized')}
    />
  );
}
