import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui';

/** Replaces the actions on an item that is the operator's own. */
export function SelfApprovalNotice() {
  const { t } = useTranslation();
  return <Notice tone="warning" message={t('errors.SELF_APPROVAL')} />;
}
