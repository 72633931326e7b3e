import { useTranslation } from 'react-i18next';

import { Screen } from '../../../ui';

export default function ExploreRoute() {
  const { t } = useTranslation();
  return (
    <Screen large title={t('ui.tabs.explore')}>
      {null}
    </Screen>
  );
}
