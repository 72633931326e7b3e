import { ARREARS_AGE_BANDS, type ArrearsAgeBand } from '@chit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterTabs, type Option } from '../../ui';
import { QueueScreen } from '../queues/QueueScreen';
import { useQueueFilter } from '../queues/use-queue-filter';
import { ArrearsSummary } from './ArrearsSummary';
import { DefaulterCard } from './DefaulterCard';
import { useDefaulters } from './queries';

export function DefaulterListScreen() {
  const { t } = useTranslation();
  const [ageBand, setAgeBand] = useState<ArrearsAgeBand>();
  const { filter, filterProps } = useQueueFilter({
    illustration: 'success',
    title: t('defaulters.emptyTitle'),
    message: t('defaulters.emptyMessage'),
  });
  const query = useDefaulters({ ageBand, ...filter });
  const tabs: Option<ArrearsAgeBand | undefined>[] = [
    { value: undefined, label: t('ui.all') },
    ...ARREARS_AGE_BANDS.map((value) => ({ value, label: t(`defaulters.ageBand.${value}`) })),
  ];

  return (
    <QueueScreen
      {...filterProps}
      title={t('defaulters.title')}
      searchLabel={t('subscribers.search')}
      query={query}
      skeleton={['ticket', 'ticket', 'ticket']}
      summary={<ArrearsSummary branchId={filter.branchId} />}
      header={<FilterTabs options={tabs} value={ageBand} onChange={setAgeBand} />}
      getItemKey={({ membershipId }) => membershipId}
      renderItem={(defaulter) => <DefaulterCard defaulter={defaulter} />}
    />
  );
}
