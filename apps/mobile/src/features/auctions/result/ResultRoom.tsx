import type { AuctionResult } from '@chit/domain';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../device';
import {
  Button,
  DrawWheel,
  Illustration,
  Notice,
  Screen,
  Stack,
  StaleDataNotice,
  Text,
  type QueryState,
} from '../../../ui';
import { ExpiredBidNotice } from '../bidding/ExpiredBidNotice';
import type { BidDelivery } from '../bidding/use-bid-sender';
import type { Auction, Ticket } from '../queries';
import { hasFinalEvent, type RoomState } from '../room/room-state';
import { useKeepAwake } from '../room/use-keep-awake';
import { findTicket } from '../tickets';
import { checkDraw, isNoBidMethod } from './check-draw';
import { DrawCheckRow } from './DrawCheckRow';
import { LosingBidNotice } from './LosingBidNotice';
import { RecordRows } from './RecordRows';
import { ResultSummary } from './ResultSummary';

interface ResultRoomProps {
  room: RoomState;
  query: QueryState<Auction>;
  result: AuctionResult;
  delivery: BidDelivery;
  committedSeedHash: string | null | undefined;
  /** True when the result is new to the user: the wheel spins before the winner is named. */
  animated: boolean;
}

function ChitButton({ ticket, isWinner }: { ticket: Ticket; isWinner: boolean }) {
  const { t } = useTranslation();
  const needsSurety = isWinner && ticket.status !== 'PS';

  return (
    <Button
      variant="accent"
      label={t(needsSurety ? 'auctionRoom.result.claimPrize' : 'auctionRoom.result.viewChit')}
      onPress={() => router.push(`/chits/${ticket.membershipId}`)}
    />
  );
}

export function ResultRoom({
  room,
  query,
  result,
  delivery,
  committedSeedHash,
  animated,
}: ResultRoomProps) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { auction } = room;
  const { planName, chitValuePaise, monthNumber, tickets } = auction;
  const { candidateTicketNumbers, winnerTicketNumber } = result;
  // A winner outside the candidates has no segment; the failed check reports that result.
  const hasWheel =
    candidateTicketNumbers.length > 1 && candidateTicketNumbers.includes(winnerTicketNumber);
  const [isSpinning, setIsSpinning] = useState(hasWheel && animated);
  const winningTicket = findTicket(tickets, winnerTicketNumber);
  const isWinner = winningTicket !== undefined;
  const isCandidate = tickets.some(({ ticketNumber }) =>
    candidateTicketNumbers.includes(ticketNumber),
  );
  const ticket = winningTicket ?? tickets[0];
  const check =
    hasFinalEvent(room) && committedSeedHash !== undefined
      ? checkDraw(room, result, committedSeedHash)
      : null;
  const hasCheckFailed = check?.verdict === 'failed';
  const method =
    result.method === 'TieDraw'
      ? t('auctionRoom.tiedCount', { ticketCount: candidateTicketNumbers.length })
      : t(`ui.settlementMethod.${result.method}`);
  useKeepAwake(isSpinning);

  useEffect(() => {
    if (animated && isWinner && !isSpinning) haptics.playFeedback('success');
  }, [haptics, animated, isWinner, isSpinning]);

  return (
    <Screen
      title={t('auctions.planTitle', { planName, chitValuePaise })}
      subtitle={t('auctionRoom.result.subtitle', { monthNumber, method })}
      footer={ticket && !isSpinning && <ChitButton ticket={ticket} isWinner={isWinner} />}
    >
      <StaleDataNotice query={query} />
      <ExpiredBidNotice delivery={delivery} />
      {hasCheckFailed && <DrawCheckRow check={check} result={result} />}
      {hasWheel ? (
        <DrawWheel
          ticketNumbers={candidateTicketNumbers}
          winnerTicketNumber={winnerTicketNumber}
          animated={animated}
          onSettled={() => setIsSpinning(false)}
        />
      ) : (
        <Illustration name={isWinner ? 'trophy' : 'auction'} />
      )}
      {isSpinning ? (
        <Stack align="center">
          <Text variant="heading">{t('auctionRoom.result.drawing')}</Text>
          {isCandidate && <Text color="accent">{t('auctionRoom.standing.tied')}</Text>}
        </Stack>
      ) : (
        <>
          <ResultSummary auction={auction} result={result} />
          {isNoBidMethod(result.method) && (
            <Notice message={t(`auctionRoom.result.noBids.${result.method}`)} />
          )}
          {!isWinner && <LosingBidNotice room={room} />}
          {hasWheel && check === null && <Notice message={t('auctionRoom.draw.pending')} />}
          {hasWheel && check !== null && !hasCheckFailed && (
            <DrawCheckRow check={check} result={result} />
          )}
          <RecordRows auction={auction} />
        </>
      )}
    </Screen>
  );
}
