import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../../ui';
import type { Auction } from '../queries';
import { useOpenMinutes } from '../use-open-minutes';

export function RecordRows({ auction }: { auction: Auction }) {
  const { t } = useTranslation();
  const openMinutes = useOpenMinutes();

  return (
    <RowGroup>
      {auction.bidCount > 0 && (
        <ListRow
          icon={MessagesSquare}
          title={t('auctionRoom.history')}
          subtitle={t('auctionRoom.result.bidCount', { count: auction.bidCount })}
          onPress={() => router.push(`/auctions/${auction.id}/history`)}
        />
      )}
      <ListRow
        icon={FileText}
        title={t('settlements.minutes.title')}
        subtitle={t('auctionRoom.result.minutesHint')}
        onPress={() => openMinutes(auction)}
      />
    </RowGroup>
  );
}
