import { useTranslation } from 'react-i18next';

import { useToday } from '../../api';
import { Notice } from '../../ui';
import { describeRemovalNotice } from './describe-chit';

export function RemovalNotice({ sentAt }: { sentAt: string }) {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <Notice
      tone="danger"
      title={t('chits.notices.removalTitle')}
      message={describeRemovalNotice(t, sentAt, today)}
    />
  );
}
