import { useTranslation } from 'react-i18next';

import { Chip, KycBadge } from '../../ui';
import type { SubscriberSummary } from './queries';

interface AccountStateChipProps {
  subscriber: Pick<SubscriberSummary, 'deletedAt' | 'isImported' | 'kycState'>;
}

export function AccountStateChip({ subscriber }: AccountStateChipProps) {
  const { t } = useTranslation();

  if (subscriber.deletedAt !== null) {
    return <Chip tone="danger" label={t('subscribers.profile.deleted')} />;
  }
  if (subscriber.isImported) return <Chip tone="info" label={t('subscribers.profile.imported')} />;
  return <KycBadge state={subscriber.kycState} />;
}
