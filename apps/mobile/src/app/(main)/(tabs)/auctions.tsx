import { useTranslation } from 'react-i18next';

import { Screen } from '../../../ui';

export default function AuctionsRoute() {
  const { t } = useTranslation();
  return (
    <Screen large title={t('ui.tabs.auctions')}>
      {null}
    </Screen>
  );
}
