import { DAY_MS, formatRupees, type AuctionResult } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../../api';
import { AmountHeading, Card, Stack, Stat, StatRow, SummaryCard, Text } from '../../../ui';
import { previewWin } from '../bidding/preview-win';
import type { Auction, Ticket } from '../queries';
import { useIsCompact } from '../room/use-is-compact';
import { findTicket } from '../tickets';

/** After this, the instalment that a result lowered is no longer the next one. */
const NEXT_INSTALMENT_PERIOD_MS = 28 * DAY_MS;

interface ResultSummaryProps {
  auction: Auction;
  result: AuctionResult;
}

function PayoutCard({ auction, result, ticket }: ResultSummaryProps & { ticket: Ticket }) {
  const { t } = useTranslation();
  const { gstPaise, setOffPaise, transferPaise } = previewWin(
    auction,
    result.discountPaise,
    ticket.overduePaise,
  );
  const label =
    setOffPaise > 0
      ? t('prizes.card.unpaidAfterDues', { gstPaise, setOffPaise })
      : t('prizes.card.unpaid', { gstPaise });

  return (
    <SummaryCard gap="none">
      <AmountHeading label={label} amountPaise={transferPaise} />
      <Text variant="caption" color="textMuted">
        {t('auctionRoom.confirm.surety')}
      </Text>
    </SummaryCard>
  );
}

export function ResultSummary({ auction, result }: ResultSummaryProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { winnerTicketNumber: ticketNumber, dividendPaise, nextInstalmentPaise } = result;
  const isRecent =
    useCurrentTime().getTime() - Date.parse(auction.endsAt) < NEXT_INSTALMENT_PERIOD_MS;
  const winningTicket = findTicket(auction.tickets, ticketNumber);
  // The ticket is still NPS until the snapshot is refetched.
  const awaitsSurety = winningTicket !== undefined && winningTicket.status !== 'PS';
  // The one large amount is always the user's own: another ticket's prize would be read as hers.
  const isDividendFeatured =
    !awaitsSurety && dividendPaise > 0 && result.candidateTicketNumbers.length === 1;
  // The amounts are per ticket, so they are the user's own only if she holds exactly one.
  const audience = auction.tickets.length === 1 ? 'own' : 'perTicket';
  const dividendLabel = t(
    audience === 'own' ? 'auctionRoom.result.ownDividend' : 'auctions.dividendEach',
  );

  return (
    <>
      <Stack aria-live="polite">
        <Text role="heading" variant={isCompact ? 'heading' : 'headline'} align="center">
          {t(winningTicket ? 'auctionRoom.result.ownWin' : 'auctionRoom.result.winner', {
            ticketNumber,
          })}
        </Text>
        {isRecent && (
          <Text color="textMuted" align="center">
            {t(`auctionRoom.result.nextInstalment.${audience}`, { nextInstalmentPaise })}
          </Text>
        )}
      </Stack>
      {awaitsSurety && <PayoutCard auction={auction} result={result} ticket={winningTicket} />}
      {isDividendFeatured && (
        <SummaryCard>
          <AmountHeading label={dividendLabel} amountPaise={dividendPaise} />
        </SummaryCard>
      )}
      <Card>
        <StatRow>
          <Stat label={t('auctions.prize')} value={formatRupees(result.prizePaise)} />
          <Stat
            label={t('ui.ledgerEntryType.Discount')}
            value={formatRupees(result.discountPaise)}
          />
          {!isDividendFeatured && (
            <Stat label={dividendLabel} value={formatRupees(dividendPaise)} color="earnings" />
          )}
        </StatRow>
      </Card>
    </>
  );
}
