import { router } from 'expo-router';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../../ui';
import type { Subscriber } from '../../subscribers/queries';
import { getMatchState } from './match-state';

export function HolderMatchRow({ holder }: { holder: Subscriber }) {
  const { t } = useTranslation();
  const state = getMatchState(holder);

  return (
    <RowGroup>
      <ListRow
        icon={UserCheck}
        tone={state === 'waiting' ? 'warning' : 'neutral'}
        title={t('groupImports.match.title')}
        subtitle={t(`groupImports.match.states.${state}`)}
        onPress={() => router.push(`/operator/imported-holders/${holder.id}`)}
      />
    </RowGroup>
  );
}
