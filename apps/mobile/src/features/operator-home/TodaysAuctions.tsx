import type { Translator } from '@chit/locales';
import { router, useIsFocused } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';

import { ListRow, LiveBadge, RowGroup, Section } from '../../ui';
import { openFilteredList } from '../branches/use-branch-filter';
import { SuspendedAuctionRow } from '../operator-auctions/SuspendedAuctionRow';
import { usePolledAuctions, type OperatorHome } from './queries';

const ICONS_BY_STATE = { Scheduled: Clock, Live: Gavel, Tie: Gavel, Closed: Check };

type TodaysAuction = OperatorHome['auctions'][number];

function describeAuction(t: Translator, auction: TodaysAuction): string {
  const { result, startsAt, eligibleCount, presentCount, topDiscountPaise } = auction;
  if (result !== null) {
    const { winnerTicketNumber, prizePaise } = result;
    return t('operatorHome.auctions.won', { winnerTicketNumber, prizePaise });
  }
  if (auction.state === 'Scheduled') {
    return t('operatorHome.auctions.scheduled', { startsAt, eligibleCount });
  }
  if (topDiscountPaise === null) return t('operatorHome.auctions.live', { presentCount });
  return t('operatorHome.auctions.liveWithBid', { presentCount, topDiscountPaise });
}

function AuctionRow({ auction }: { auction: TodaysAuction }) {
  const { t } = useTranslation();
  const { id, state, groupId, groupCode, monthNumber } = auction;
  const title = t('auctions.groupMonth', { groupCode, monthNumber });

  if (auction.suspensionCause !== null) {
    return (
      <SuspendedAuctionRow
        title={title}
        onPress={() => router.push(`/operator/groups/${groupId}/schedule`)}
      />
    );
  }
  return (
    <ListRow
      icon={ICONS_BY_STATE[state]}
      title={title}
      subtitle={describeAuction(t, auction)}
      trailing={state === 'Live' && <LiveBadge />}
      onPress={() => router.push(`/auctions/${id}`)}
    />
  );
}

/** A bid invalidates no query, so the figures of a Live auction are polled. */
function useLiveFigures({ auctions, branchId }: OperatorHome) {
  const isFocused = useIsFocused();
  const isPolling = isFocused && auctions.some(({ state }) => state === 'Live');
  const polledAuctions = usePolledAuctions(branchId, { enabled: isPolling }).data ?? [];
  return auctions.map((auction) => {
    const polledAuction = polledAuctions.find(({ id }) => id === auction.id);
    return auction.state === 'Live' && polledAuction?.state === 'Live' ? polledAuction : auction;
  });
}

export function TodaysAuctions({ home }: { home: OperatorHome }) {
  const { t } = useTranslation();
  const auctions = useLiveFigures(home);

  return (
    <Section title={t('operatorHome.auctions.title')}>
      <RowGroup>
        {auctions.map((auction) => (
          <AuctionRow key={auction.id} auction={auction} />
        ))}
        <ListRow
          icon={CalendarClock}
          tone="neutral"
          title={t(auctions.length === 0 ? 'operatorHome.auctions.none' : 'ui.actions.seeAll')}
          onPress={() => openFilteredList('/operator/auctions', home.branchId)}
        />
      </RowGroup>
    </Section>
  );
}
