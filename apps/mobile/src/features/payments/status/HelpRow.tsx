import { router } from 'expo-router';
import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../../ui';

export function HelpRow() {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <ListRow
        icon={Headset}
        title={t('payments.help.title')}
        subtitle={t('payments.help.hint')}
        onPress={() => router.push('/support')}
      />
    </RowGroup>
  );
}
