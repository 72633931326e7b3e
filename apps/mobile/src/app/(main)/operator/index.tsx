import { useTranslation } from 'react-i18next';

import { Screen } from '../../../ui';

export default function OperatorHomeRoute() {
  const { t } = useTranslation();
  return (
    <Screen large title={t('ui.role.operator')}>
      {null}
    </Screen>
  );
}
