import { useTranslation } from 'react-i18next';

import { useToday } from '../../api';
import { Notice } from '../../ui';
import { describeRemovalNotice } from './describe-chit';

interface RemovalNoticeProps {
  sentAt: string;
  isPaymentPending: boolean;
}

export function RemovalNotice({ sentAt, isPaymentPending }: RemovalNoticeProps) {
  const { t } = useTranslation();
  const today = useToday();
  const title = t('chits.notices.removalTitle');

  return isPaymentPending ? (
    <Notice tone="warning" title={title} message={t('chits.notices.removalPending')} />
  ) : (
    <Notice tone="danger" title={title} message={describeRemovalNotice(t, sentAt, today)} />
  );
}
