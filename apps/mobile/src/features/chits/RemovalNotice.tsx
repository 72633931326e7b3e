import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui';
import { describeRemovalNotice } from './describe-chit';

export function RemovalNotice({ sentAt }: { sentAt: string }) {
  const { t } = useTranslation();

  return (
    <Notice
      tone="danger"
      title={t('chits.notices.removalTitle')}
      message={describeRemovalNotice(t, sentAt)}
    />
  );
}
