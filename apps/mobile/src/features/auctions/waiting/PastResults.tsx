import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, Section, Text, TicketBadge } from '../../../ui';
import type { Auction } from '../queries';
import { findTicket } from '../tickets';

const COLLAPSED_RESULT_COUNT = 3;

function ResultRow({ result, isOwn }: { result: Auction['pastResults'][number]; isOwn: boolean }) {
  const { t } = useTranslation();
  const { auctionId, method, monthNumber, discountPaise, prizePaise, dividendPaise } = result;

  return (
    <ListRow
      leading={<TicketBadge ticketNumber={result.winnerTicketNumber} highlighted={isOwn} />}
      title={t('auctionRoom.waiting.pastResult', { monthNumber, discountPaise })}
      subtitle={t('auctionRoom.outcome', { prizePaise, dividendPaise })}
      onPress={auctionId === null ? undefined : () => router.push(`/auctions/${auctionId}`)}
    >
      {method !== 'HighestBid' && (
        <Text variant="caption" color="textMuted">
          {t(`ui.settlementMethod.${method}`)}
        </Text>
      )}
    </ListRow>
  );
}

export function PastResults({ auction: { pastResults, tickets } }: { auction: Auction }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (pastResults.length === 0) return null;

  const results = isExpanded ? pastResults : pastResults.slice(0, COLLAPSED_RESULT_COUNT);
  return (
    <Section title={t('auctionRoom.waiting.pastResults')}>
      <RowGroup>
        {results.map((result) => (
          <ResultRow
            key={result.monthNumber}
            result={result}
            isOwn={findTicket(tickets, result.winnerTicketNumber) !== undefined}
          />
        ))}
      </RowGroup>
      {results.length < pastResults.length && (
        <Button variant="text" label={t('ui.actions.seeAll')} onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}
