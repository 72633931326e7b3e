import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FilterTabs, ListScreen, SearchField, useSearch, type Option } from '../../ui';
import { BranchFilter } from '../branches/BranchFilter';
import { useBranchFilter } from '../branches/use-branch-filter';
import { usePaymentQueue, type QueueState } from './queries';
import { QueuedPaymentCard } from './QueuedPaymentCard';

export function PaymentQueueScreen() {
  const { t } = useTranslation();
  const [state, setState] = useState<QueueState>('Unconfirmed');
  const [branchId, setBranchId] = useBranchFilter();
  const { search, fieldProps, empty } = useSearch(
    state === 'Unconfirmed'
      ? {
          illustration: 'inbox',
          title: t('operatorPayments.queue.emptyTitle'),
          message: t('operatorPayments.queue.emptyMessage'),
        }
      : { illustration: 'inbox', title: t('operatorPayments.queue.emptyHistoryTitle') },
  );
  const query = usePaymentQueue({ state, search, branchId });

  const tabs: Option<QueueState>[] = [
    { value: 'Unconfirmed', label: t('operatorPayments.queue.waiting') },
    { value: 'Failed', label: t('ui.paymentState.Failed') },
    { value: 'Confirmed', label: t('ui.paymentState.Confirmed') },
    { value: 'Reversed', label: t('ui.paymentState.Reversed') },
  ];

  return (
    <ListScreen
      title={t('operatorPayments.queue.title')}
      query={query}
      skeleton={['ticket', 'ticket', 'ticket']}
      header={
        <>
          <SearchField label={t('operatorPayments.queue.search')} {...fieldProps} />
          <FilterTabs options={tabs} value={state} onChange={setState} />
          <BranchFilter branchId={branchId} onChange={setBranchId} />
        </>
      }
      getItemKey={(payment) => payment.id}
      renderItem={(payment) => <QueuedPaymentCard payment={payment} />}
      empty={empty}
      footer={
        <Button
          label={t('operatorPayments.counter.title')}
          onPress={() => router.push('/operator/record-payment')}
        />
      }
    />
  );
}
