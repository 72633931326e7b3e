import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui';

export function ServiceRequestsRow() {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={Inbox}
      title={t('settings.more.serviceRequests')}
      subtitle={t('settings.more.serviceRequestsHint')}
      onPress={() => router.push('/service-requests')}
    />
  );
}
