import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, ListScreen, Text } from '../../ui';
import { useBranches } from './queries';

export function OperatorBranchListScreen() {
  const { t } = useTranslation();
  const query = useBranches();

  return (
    <ListScreen
      title={t('branches.title')}
      query={{ ...query, data: query.data?.items }}
      layout="joined"
      getItemKey={({ id }) => id}
      renderItem={({ id, name, city, address, hours }) => (
        <ListRow
          icon={MapPin}
          title={`${name}, ${city}`}
          subtitle={address}
          onPress={() => router.push(`/operator/branches/${id}`)}
        >
          <Text variant="caption">{hours}</Text>
        </ListRow>
      )}
      empty={{
        illustration: 'branch',
        title: t('branches.emptyTitle'),
        message: t('branches.emptyMessage'),
      }}
      footer={
        <Button
          icon={Plus}
          label={t('branches.newBranch')}
          onPress={() => router.push('/operator/branches/new')}
        />
      }
    />
  );
}
