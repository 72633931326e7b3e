import type { RequestQueueFilter } from '@chit/domain';
import { formatDate } from '@chit/locales';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../../session';
import { Chip, FilterTabs, ListRow, Row, type Option } from '../../../ui';
import { QueueScreen } from '../../queues/QueueScreen';
import { useQueueFilter } from '../../queues/use-queue-filter';
import { WaitingTimeChip } from '../../queues/WaitingTimeChip';
import { describeSubject, isAwaitingRecipient } from '../describe-request';
import type { RequestSummary } from '../queries';
import { REQUEST_TYPES } from '../request-types';
import { RequestStateChip } from '../RequestStateChip';
import { useRequestQueue } from './queries';

export function RequestQueueScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<RequestQueueFilter>('Waiting');
  const { filter, filterProps } = useQueueFilter({
    illustration: 'inbox',
    title: t('serviceRequests.operator.emptyTitle'),
    message: t('serviceRequests.operator.emptyMessage'),
  });
  const query = useRequestQueue({ filter: tab, ...filter });
  const tabs: Option<RequestQueueFilter>[] = [
    { value: 'Waiting', label: t('serviceRequests.operator.waiting') },
    { value: 'Done', label: t('ui.serviceRequestState.Done') },
    { value: 'Rejected', label: t('ui.serviceRequestState.Rejected') },
  ];

  return (
    <QueueScreen
      {...filterProps}
      title={t('serviceRequests.title')}
      searchLabel={t('subscribers.search')}
      query={query}
      layout="joined"
      header={<FilterTabs options={tabs} value={tab} onChange={setTab} />}
      getItemKey={({ id }) => id}
      renderItem={(request) => <QueuedRequestRow request={request} />}
    />
  );
}

function QueuedRequestRow({ request }: { request: RequestSummary }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();

  return (
    <ListRow
      icon={REQUEST_TYPES[request.type].icon}
      title={request.userName ?? ''}
      subtitle={`${t(`ui.serviceRequestType.${request.type}`)}\n${describeSubject(t, request)}`}
      onPress={() => router.push(`/operator/service-requests/${request.id}`)}
    >
      <Row wrap>
        {isAwaitingRecipient(request) ? (
          <Chip label={t('serviceRequests.steps.awaitingRecipient')} />
        ) : (
          <RequestStateChip request={request} />
        )}
        {request.closedAt === null ? (
          <WaitingTimeChip since={request.createdAt} />
        ) : (
          <Chip label={formatDate(request.closedAt, language)} />
        )}
      </Row>
    </ListRow>
  );
}
