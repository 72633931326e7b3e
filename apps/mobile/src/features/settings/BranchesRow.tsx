import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui';

export function BranchesRow() {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={MapPin}
      tone="info"
      title={t('settings.more.branches')}
      subtitle={t('settings.more.branchesHint')}
      onPress={() => router.push('/branches')}
    />
  );
}
