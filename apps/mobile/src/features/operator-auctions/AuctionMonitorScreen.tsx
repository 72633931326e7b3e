import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterTabs, Notice } from '../../ui';
import { QueueScreen } from '../queues/QueueScreen';
import { useQueueFilter } from '../queues/use-queue-filter';
import { AuctionCard } from './AuctionCard';
import {
  useMonitorCounts,
  useMonitoredAuctions,
  useUnscheduledGroups,
  type MonitoredAuction,
  type UnscheduledGroup,
} from './queries';
import { UnscheduledGroupRow } from './UnscheduledGroupRow';

const TABS = ['unsettled', 'unscheduled', 'closed'] as const;

export function AuctionMonitorScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams();
  const [tab, setTab] = useState(TABS.find((name) => name === parameters.tab) ?? 'unsettled');
  const showsGroups = tab === 'unscheduled';
  const { filter, filterProps } = useQueueFilter({
    illustration: showsGroups ? 'success' : 'auction',
    title: t(`operatorAuctions.empty.${tab}.title`),
    message: t(`operatorAuctions.empty.${tab}.message`),
  });
  const auctions = useMonitoredAuctions(showsGroups ? 'unsettled' : tab, filter, !showsGroups);
  const groups = useUnscheduledGroups(filter, showsGroups);
  const unscheduledGroupCount = useMonitorCounts(filter.branchId).data?.unscheduledGroupCount ?? 0;

  const header = (
    <>
      <FilterTabs
        options={TABS.map((value) => ({ value, label: t(`operatorAuctions.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'unsettled' && unscheduledGroupCount > 0 && (
        <Notice
          tone="warning"
          message={t('operatorAuctions.unscheduledGroups', { count: unscheduledGroupCount })}
          onPress={() => setTab('unscheduled')}
        />
      )}
    </>
  );

  return (
    <QueueScreen<MonitoredAuction | UnscheduledGroup>
      {...filterProps}
      title={t('operatorAuctions.title')}
      searchLabel={t('groups.search')}
      header={header}
      query={showsGroups ? groups : auctions}
      layout={showsGroups ? 'joined' : 'cards'}
      getItemKey={({ id }) => id}
      renderItem={(item) =>
        'state' in item ? <AuctionCard auction={item} /> : <UnscheduledGroupRow group={item} />
      }
    />
  );
}
