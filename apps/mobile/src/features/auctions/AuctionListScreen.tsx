import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterTabs, ListScreen } from '../../ui';
import { AuctionCard } from './AuctionCard';
import { AUCTION_FILTERS, useAuctions, type AuctionFilter } from './queries';

const STATES_BY_FILTER = { live: 'Live', upcoming: 'Scheduled', closed: 'Closed' } as const;

export function AuctionListScreen() {
  const { t } = useTranslation();
  const [selectedFilter, setSelectedFilter] = useState<AuctionFilter | null>(null);
  const liveCount = useAuctions('live').data?.length ?? 0;
  const filter = selectedFilter ?? (liveCount > 0 ? 'live' : 'upcoming');
  const query = useAuctions(filter, { followsBids: filter === 'live' && liveCount > 0 });

  const options = AUCTION_FILTERS.map((value) => {
    const label = t(`ui.auctionState.${STATES_BY_FILTER[value]}`);
    return { value, label: value === 'live' && liveCount > 0 ? `${label} · ${liveCount}` : label };
  });
  const emptyAction =
    filter === 'upcoming'
      ? { label: t('explore.seePlans'), onPress: () => router.navigate('/explore') }
      : { label: t('auctions.seeUpcoming'), onPress: () => setSelectedFilter('upcoming') };

  return (
    <ListScreen
      large
      title={t('ui.tabs.auctions')}
      query={query}
      header={<FilterTabs options={options} value={filter} onChange={setSelectedFilter} />}
      getItemKey={(auction) => auction.id}
      renderItem={(auction) => <AuctionCard auction={auction} />}
      empty={{
        illustration: 'auction',
        title: t(`auctions.empty.${filter}.title`),
        message: t(`auctions.empty.${filter}.message`),
        action: emptyAction,
      }}
    />
  );
}
