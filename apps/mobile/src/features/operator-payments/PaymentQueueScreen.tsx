import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FilterTabs,
  ListScreen,
  SearchField,
  useDebouncedValue,
  type Option,
} from '../../ui';
import { BranchFilter } from '../branches/BranchFilter';
import { useBranchFilter } from '../branches/use-branch-filter';
import { usePaymentQueue, type QueueState } from './queries';
import { QueuedPaymentCard } from './QueuedPaymentCard';

export function PaymentQueueScreen() {
  const { t } = useTranslation();
  const [state, setState] = useState<QueueState>('Unconfirmed');
  const [branchId, setBranchId] = useBranchFilter();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = usePaymentQueue({ state, search, branchId });

  const tabs: Option<QueueState>[] = [
    { value: 'Unconfirmed', label: t('operatorPayments.queue.waiting') },
    { value: 'Failed', label: t('ui.paymentState.Failed') },
    { value: 'Confirmed', label: t('ui.paymentState.Confirmed') },
    { value: 'Reversed', label: t('ui.paymentState.Reversed') },
  ];
  const emptyText = search
    ? { title: t('ui.noResults.title'), message: t('ui.noResults.message') }
    : {
        title: t(
          state === 'Unconfirmed'
            ? 'operatorPayments.queue.emptyTitle'
            : 'operatorPayments.queue.emptyHistoryTitle',
        ),
        message: state === 'Unconfirmed' ? t('operatorPayments.queue.emptyMessage') : undefined,
      };

  return (
    <ListScreen
      title={t('operatorPayments.queue.title')}
      query={query}
      header={
        <>
          <SearchField
            label={t('operatorPayments.queue.search')}
            value={searchText}
            onChange={setSearchText}
          />
          <FilterTabs options={tabs} value={state} onChange={setState} />
          <BranchFilter branchId={branchId} onChange={setBranchId} />
        </>
      }
      getItemKey={(payment) => payment.id}
      renderItem={(payment) => <QueuedPaymentCard payment={payment} />}
      empty={{ illustration: search ? 'search' : 'inbox', ...emptyText }}
      footer={
        <Button
          label={t('operatorPayments.counter.title')}
          onPress={() => router.push('/operator/record-payment')}
        />
      }
    />
  );
}
