import type { Translator } from '@chit/locales';
import { router, useIsFocused } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';

import { ListRow, LiveBadge, RowGroup, Section } from '../../ui';
import { openFilteredList } from '../branches/use-branch-filter';
import { usePolledAuctions, type OperatorHome } from './queries';

const ICONS_BY_STATE = { Scheduled: Clock, Live: Gavel, Tie: Gavel, Closed: Check };

function describeAuction(t: Translator, auction: OperatorHome['auctions'][number]): string {
  const { result, startsAt, eligibleCount, presentCount, topDiscountPaise } = auction;
  if (result !== null) {
    const { winnerTicketNumber, prizePaise } = result;
    return t('operatorHome.auctions.won', { winnerTicketNumber, prizePaise });
  }
  if (auction.suspensionCause !== null) return t('operatorAuctions.card.suspended');
  if (auction.state === 'Scheduled') {
    return t('operatorHome.auctions.scheduled', { startsAt, eligibleCount });
  }
  if (topDiscountPaise === null) return t('operatorHome.auctions.live', { presentCount });
  return t('operatorHome.auctions.liveWithBid', { presentCount, topDiscountPaise });
}

/** A bid invalidates no query, so the figures of a Live auction are polled. */
function useLiveFigures(auctions: OperatorHome['auctions']) {
  const isFocused = useIsFocused();
  const isPolling = isFocused && auctions.some(({ state }) => state === 'Live');
  const polledAuctions = usePolledAuctions({ enabled: isPolling }).data ?? [];
  return auctions.map((auction) => {
    const polledAuction = polledAuctions.find(({ id }) => id === auction.id);
    return auction.state === 'Live' && polledAuction?.state === 'Live' ? polledAuction : auction;
  });
}

export function TodaysAuctions(props: Pick<OperatorHome, 'auctions' | 'branchId'>) {
  const { t } = useTranslation();
  const auctions = useLiveFigures(props.auctions);
  const openMonitor = () => openFilteredList('/operator/auctions', props.branchId);

  return (
    <Section title={t('operatorHome.auctions.title')}>
      <RowGroup>
        {auctions.map((auction) => (
          <ListRow
            key={auction.id}
            icon={ICONS_BY_STATE[auction.state]}
            title={t('operatorHome.auctions.name', {
              groupCode: auction.groupCode,
              monthNumber: auction.monthNumber,
            })}
            subtitle={describeAuction(t, auction)}
            trailing={auction.state === 'Live' && <LiveBadge />}
            onPress={() => router.push(`/auctions/${auction.id}`)}
          />
        ))}
        {auctions.length === 0 ? (
          <ListRow
            icon={Gavel}
            tone="neutral"
            title={t('operatorHome.auctions.none')}
            onPress={openMonitor}
          />
        ) : (
          <ListRow
            icon={CalendarClock}
            tone="neutral"
            title={t('ui.actions.seeAll')}
            onPress={openMonitor}
          />
        )}
      </RowGroup>
    </Section>
  );
}
