import { sumPaise } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { AmountHeading, Skeleton, SummaryCard } from '../../ui';
import { AmountLines } from '../payouts/AmountLines';
import { useArrearsTotals } from './queries';

/** Heads the list of defaulters, which reports any failure to load. */
export function ArrearsSummary({ branchId }: { branchId: string | undefined }) {
  const { t } = useTranslation();
  const { data, isLoading } = useArrearsTotals(branchId);
  if (isLoading) return <Skeleton shapes={['summary']} />;
  const bands = data?.bands.filter(({ ticketCount }) => ticketCount > 0) ?? [];
  if (bands.length === 0) return null;
  const count = bands.reduce((total, { ticketCount }) => total + ticketCount, 0);

  return (
    <SummaryCard gap="sm">
      <AmountHeading
        label={t('defaulters.total', { count })}
        amountPaise={sumPaise(bands.map(({ overduePaise }) => overduePaise))}
      />
      <AmountLines
        lines={bands.map(({ ageBand, overduePaise }) => ({
          label: t(`defaulters.ageBand.${ageBand}`),
          amountPaise: overduePaise,
        }))}
      />
    </SummaryCard>
  );
}
