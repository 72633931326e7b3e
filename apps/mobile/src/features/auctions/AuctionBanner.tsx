import { router } from 'expo-router';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, LiveBadge, RowGroup, ThemeScope } from '../../ui';
import { AuctionTiming } from './AuctionTiming';
import type { AuctionSummary } from './queries';

/** A dark card for a live or upcoming auction, which opens its room. */
export function AuctionBanner({ auction }: { auction: AuctionSummary }) {
  const { t } = useTranslation();
  const title = t('auctions.bannerTitle', { planName: auction.planName });
  const timing = <AuctionTiming auction={auction} />;

  function openRoom() {
    router.push(`/auctions/${auction.id}`);
  }

  return (
    <ThemeScope scheme="dark">
      <RowGroup>
        {auction.state === 'Live' ? (
          <ListRow
            hasShortWords
            leading={<LiveBadge />}
            title={title}
            subtitle={timing}
            trailing={
              <Button compact variant="accent" label={t('auctions.enter')} onPress={openRoom} />
            }
          />
        ) : (
          <ListRow icon={Gavel} tone="warning" title={title} subtitle={timing} onPress={openRoom} />
        )}
      </RowGroup>
    </ThemeScope>
  );
}
