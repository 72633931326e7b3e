import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FilterTabs, type Option } from '../../ui';
import { QueueScreen } from '../queues/QueueScreen';
import { useQueueFilter } from '../queues/use-queue-filter';
import { usePaymentQueue, type QueueState } from './queries';
import { QueuedPaymentCard } from './QueuedPaymentCard';

export function PaymentQueueScreen() {
  const { t } = useTranslation();
  const [state, setState] = useState<QueueState>('Unconfirmed');
  const { filter, filterProps } = useQueueFilter(
    state === 'Unconfirmed'
      ? {
          illustration: 'inbox',
          title: t('operatorPayments.queue.emptyTitle'),
          message: t('operatorPayments.queue.emptyMessage'),
        }
      : { illustration: 'inbox', title: t('operatorPayments.queue.emptyHistoryTitle') },
  );
  const query = usePaymentQueue({ state, ...filter });

  const tabs: Option<QueueState>[] = [
    { value: 'Unconfirmed', label: t('operatorPayments.queue.waiting') },
    { value: 'Failed', label: t('ui.paymentState.Failed') },
    { value: 'Confirmed', label: t('ui.paymentState.Confirmed') },
    { value: 'Reversed', label: t('ui.paymentState.Reversed') },
  ];

  return (
    <QueueScreen
      {...filterProps}
      title={t('operatorPayments.queue.title')}
      searchLabel={t('operatorPayments.queue.search')}
      query={query}
      skeleton={['ticket', 'ticket', 'ticket']}
      header={<FilterTabs options={tabs} value={state} onChange={setState} />}
      getItemKey={(payment) => payment.id}
      renderItem={(payment) => <QueuedPaymentCard payment={payment} />}
      footer={
        <Button
          label={t('operatorPayments.counter.title')}
          onPress={() => router.push('/operator/record-payment')}
        />
      }
    />
  );
}
