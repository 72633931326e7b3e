import { formatDate } from '@chit/locales';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../session';
import { Card, DetailRow, Section } from '../../ui';
import type { Subscriber } from './queries';

export function SubscriberDetails({ subscriber }: { subscriber: Subscriber }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const { dateOfBirth, email, upiAddress, createdAt } = subscriber;

  return (
    <Section title={t('settings.account.title')}>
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
    </Section>
  );
}
