import { useTranslation } from 'react-i18next';

import { Screen } from '../../../ui';

export default function DashboardRoute() {
  const { t } = useTranslation();
  return (
    <Screen large title={t('ui.tabs.home')}>
      {null}
    </Screen>
  );
}
