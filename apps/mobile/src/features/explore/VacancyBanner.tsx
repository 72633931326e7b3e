import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice, TicketBadge } from '../../ui';
import { useVacancyCount } from './queries';

export function VacancyBanner() {
  const { t } = useTranslation();
  const ticketCount = useVacancyCount().data?.ticketCount ?? 0;
  if (ticketCount === 0) return null;

  const countLabel = t('explore.ticketsLeft', { count: ticketCount });
  return (
    <Notice
      tone="warning"
      leading={
        <TicketBadge
          highlighted
          ticketNumber={ticketCount}
          text={String(ticketCount)}
          accessibilityLabel={countLabel}
        />
      }
      title={t('explore.vacancies.title')}
      message={t('explore.vacancies.benefit')}
      onPress={() => router.push('/vacant-tickets')}
    />
  );
}
