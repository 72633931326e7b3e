import { useTranslation } from 'react-i18next';

import { Screen } from '../../../ui';

export default function ChitsRoute() {
  const { t } = useTranslation();
  return (
    <Screen large title={t('ui.tabs.chits')}>
      {null}
    </Screen>
  );
}
