import { useTranslation } from 'react-i18next';

import { Chip, Notice } from '../../ui';
import { AccountStateChip } from './AccountStateChip';
import { ContactButtons } from './ContactButtons';
import { ProfileCard } from './ProfileCard';
import type { Subscriber } from './queries';

export function SubscriberProfile({ subscriber }: { subscriber: Subscriber }) {
  const { t } = useTranslation();
  const { phone, deletedAt } = subscriber;

  return (
    <>
      <ProfileCard user={subscriber}>
        <AccountStateChip subscriber={subscriber} />
        {subscriber.role === 'operator' && <Chip tone="accent" label={t('ui.role.operator')} />}
      </ProfileCard>
      {phone !== '' && <ContactButtons phone={phone} />}
      {subscriber.isImported && <Notice message={t('subscribers.profile.importedMessage')} />}
      {deletedAt !== null && (
        <Notice tone="warning" message={t('subscribers.profile.deletedMessage', { deletedAt })} />
      )}
    </>
  );
}
