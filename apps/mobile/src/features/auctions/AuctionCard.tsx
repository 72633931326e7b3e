import { formatRupees } from '@chit/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gavel from 'lucide-react-native/icons/gavel';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Amount,
  Button,
  Card,
  Chip,
  Divider,
  Icon,
  LiveBadge,
  Row,
  Stack,
  Stat,
  StatRow,
  Text,
  ThemeScope,
} from '../../ui';
import { AuctionTiming } from './AuctionTiming';
import type { ListedAuction } from './queries';
import { ELIGIBILITY_TONES, findTicket, getEligibility } from './tickets';

interface CardProps {
  auction: ListedAuction;
}

function Heading({ auction, badge }: CardProps & { badge?: ReactNode }) {
  const { t } = useTranslation();
  const { planName, chitValuePaise, groupCode, monthNumber } = auction;

  return (
    <Row justify="between" align="start" wrap>
      <Stack>
        <Text variant="heading">{t('auctions.planTitle', { planName, chitValuePaise })}</Text>
        <Text variant="caption" color="textMuted">
          {t('auctions.groupMonth', { groupCode, monthNumber })}
        </Text>
      </Stack>
      {badge}
    </Row>
  );
}

function TicketChips({ auction: { tickets, advanceBid } }: CardProps) {
  const { t } = useTranslation();

  return (
    <Row wrap>
      {tickets.map((ticket) => {
        const eligibility = getEligibility(ticket);
        const label = t(`auctions.eligibility.${eligibility}`, {
          ticketNumber: ticket.ticketNumber,
        });
        return (
          <Chip key={ticket.membershipId} tone={ELIGIBILITY_TONES[eligibility]} label={label} />
        );
      })}
      {advanceBid && (
        <Chip
          tone="info"
          label={t('auctions.advanceBidUpTo', {
            maximumDiscountPaise: advanceBid.maximumDiscountPaise,
          })}
        />
      )}
    </Row>
  );
}

function LiveSummary({ auction }: CardProps) {
  const { t } = useTranslation();

  return (
    <>
      <Heading auction={auction} badge={<LiveBadge />} />
      <Row justify="between" align="start" wrap>
        <Stack>
          <Text variant="caption" color="textMuted">
            {t('auctions.topDiscount')}
          </Text>
          {auction.topDiscountPaise === null ? (
            <Text variant="heading">{t('auctions.noBids')}</Text>
          ) : (
            <Amount variant="display" color="accent" amountPaise={auction.topDiscountPaise} />
          )}
        </Stack>
        <AuctionTiming auction={auction} />
      </Row>
      <TicketChips auction={auction} />
    </>
  );
}

function ClosedSummary({
  auction,
  result,
}: CardProps & { result: NonNullable<ListedAuction['result']> }) {
  const { t } = useTranslation();
  const ticketNumber = result.winnerTicketNumber;
  const winnerChip = findTicket(auction.tickets, ticketNumber) ? (
    <Chip tone="accent" icon={Trophy} label={t('auctions.youWon')} />
  ) : (
    <Chip icon={Trophy} label={t('ui.ticket', { ticketNumber })} />
  );

  return (
    <>
      <Heading auction={auction} badge={winnerChip} />
      <StatRow>
        <Stat label={t('auctions.prize')} value={formatRupees(result.prizePaise)} />
        <Stat
          label={t('auctions.dividendEach')}
          value={formatRupees(result.dividendPaise)}
          color="earnings"
        />
      </StatRow>
    </>
  );
}

export function AuctionCard({ auction }: CardProps) {
  const { t } = useTranslation();

  function openRoom() {
    router.push(`/auctions/${auction.id}`);
  }

  if (auction.state === 'Live') {
    return (
      <ThemeScope scheme="dark">
        <Card>
          <LiveSummary auction={auction} />
          <Button variant="accent" icon={Gavel} label={t('auctions.enter')} onPress={openRoom} />
        </Card>
      </ThemeScope>
    );
  }
  return (
    <Card onPress={openRoom}>
      {auction.result ? (
        <ClosedSummary auction={auction} result={auction.result} />
      ) : (
        <>
          <Heading auction={auction} />
          <TicketChips auction={auction} />
        </>
      )}
      <Divider dashed />
      <Row>
        <Icon icon={CalendarClock} color="textMuted" />
        <Stack flex>
          <AuctionTiming auction={auction} />
        </Stack>
        <Icon icon={ChevronRight} />
      </Row>
    </Card>
  );
}
