import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../session';
import { ListRow, RowGroup } from '../../../ui';
import type { Subscriber } from '../../subscribers/queries';
import { REQUEST_TYPES } from '../request-types';

/** Absent on the operator's own page, and for a user who cannot sign in. */
export function LostSimRow({ subscriber }: { subscriber: Subscriber }) {
  const { t } = useTranslation();
  const isOwnPage = useCurrentUser().id === subscriber.id;
  if (isOwnPage || subscriber.isImported || subscriber.deletedAt !== null) return null;

  return (
    <RowGroup>
      <ListRow
        icon={REQUEST_TYPES.NumberChange.icon}
        title={t('serviceRequests.lostSim.title')}
        subtitle={t('serviceRequests.lostSim.hint')}
        onPress={() => router.push(`/operator/subscribers/${subscriber.id}/lost-sim`)}
      />
    </RowGroup>
  );
}
