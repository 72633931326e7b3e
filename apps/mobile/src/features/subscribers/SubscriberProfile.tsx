import { formatDate } from '@chit/locales';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../session';
import { Card, Chip, DetailRow, Notice } from '../../ui';
import { AccountStateChip } from './AccountStateChip';
import { ContactButtons } from './ContactButtons';
import { ProfileCard } from './ProfileCard';
import type { Subscriber } from './queries';

export function SubscriberProfile({ subscriber }: { subscriber: Subscriber }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const { phone, dateOfBirth, email, upiAddress, createdAt, deletedAt } = subscriber;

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
      <Card gap="sm">
        <DetailRow
          label={t('subscribers.profile.registeredAt')}
          value={formatDate(createdAt, language, 'date')}
        />
        {dateOfBirth !== null && (
          <DetailRow
            label={t('kyc.dateOfBirth')}
            value={formatDate(dateOfBirth, language, 'date')}
          />
        )}
        {email !== null && <DetailRow label={t('subscribers.profile.email')} value={email} />}
        {upiAddress !== null && (
          <DetailRow label={t('subscribers.profile.upiAddress')} value={upiAddress} />
        )}
      </Card>
    </>
  );
}
