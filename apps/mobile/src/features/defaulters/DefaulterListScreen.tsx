import { ARREARS_AGE_BANDS, type ArrearsAgeBand } from '@chit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterTabs, ListScreen, SearchField, useSearch, type Option } from '../../ui';
import { BranchFilter } from '../branches/BranchFilter';
import { useBranchFilter } from '../branches/use-branch-filter';
import { ArrearsSummary } from './ArrearsSummary';
import { DefaulterCard } from './DefaulterCard';
import { useDefaulters } from './queries';

export function DefaulterListScreen() {
  const { t } = useTranslation();
  const [ageBand, setAgeBand] = useState<ArrearsAgeBand>();
  const [branchId, setBranchId] = useBranchFilter();
  const { search, fieldProps, empty } = useSearch({
    illustration: 'success',
    title: t('defaulters.emptyTitle'),
    message: t('defaulters.emptyMessage'),
  });
  const query = useDefaulters({ ageBand, search, branchId });
  const tabs: Option<ArrearsAgeBand | undefined>[] = [
    { value: undefined, label: t('ui.all') },
    ...ARREARS_AGE_BANDS.map((value) => ({ value, label: t(`defaulters.ageBand.${value}`) })),
  ];

  return (
    <ListScreen
      title={t('defaulters.title')}
      query={query}
      skeleton={['ticket', 'ticket', 'ticket']}
      header={
        <>
          <ArrearsSummary branchId={branchId} />
          <SearchField label={t('subscribers.search')} {...fieldProps} />
          <FilterTabs options={tabs} value={ageBand} onChange={setAgeBand} />
          <BranchFilter branchId={branchId} onChange={setBranchId} />
        </>
      }
      empty={empty}
      getItemKey={({ membershipId }) => membershipId}
      renderItem={(defaulter) => <DefaulterCard defaulter={defaulter} />}
    />
  );
}
