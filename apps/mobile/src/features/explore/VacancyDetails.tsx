import { formatRupees } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { DetailRow, Divider, Stack } from '../../ui';
import { GroupProgress } from '../groups/GroupProgress';
import { ArrearsSummary } from './ArrearsSummary';
import type { Vacancy } from './queries';

/** The content of a card: how far a Running group is, and what joining it costs. */
export function VacancyDetails({ vacancy }: { vacancy: Vacancy }) {
  const { t } = useTranslation();

  function formatDiscount(discountPaise: number | null) {
    return discountPaise === null ? t('explore.vacancies.noBid') : formatRupees(discountPaise);
  }

  return (
    <>
      <GroupProgress group={vacancy} />
      <Stack gap="xs">
        <DetailRow
          label={t('explore.vacancies.subscribers')}
          value={`${vacancy.subscriberCount} / ${vacancy.memberCount}`}
        />
        <DetailRow
          label={t('explore.vacancies.lastDiscount')}
          value={formatDiscount(vacancy.lastDiscountPaise)}
        />
        <DetailRow
          label={t('explore.vacancies.currentBid')}
          value={formatDiscount(vacancy.currentDiscountPaise)}
        />
      </Stack>
      <Divider dashed />
      <ArrearsSummary arrears={vacancy.arrears} />
    </>
  );
}
