import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../api';
import {
  BlockedState,
  QueryBoundary,
  Screen,
  ThemeScope,
  type QueryState,
  type SkeletonShape,
} from '../../../ui';
import { useAuction, type Auction } from '../queries';

export interface RoomContentProps {
  snapshot: Auction;
  query: QueryState<Auction>;
}

interface RoomBoundaryProps {
  title: string;
  skeleton: readonly SkeletonShape[];
  Content: ComponentType<RoomContentProps>;
}

/** Loads the route's auction, and renders `Content` in the dark scheme once it has a snapshot. */
export function RoomBoundary({ title, skeleton, Content }: RoomBoundaryProps) {
  const { t } = useTranslation();
  const { auctionId } = useLocalSearchParams<{ auctionId: string }>();
  const query = useAuction(auctionId);

  return (
    <ThemeScope scheme="dark">
      {hasErrorCode(query.error, 'NOT_FOUND') ? (
        <Screen title={title}>
          <BlockedState
            title={t('auctionRoom.membersOnly.title')}
            message={t('auctionRoom.membersOnly.message')}
            action={{
              label: t('auctions.seeUpcoming'),
              onPress: () => router.dismissTo('/auctions'),
            }}
          />
        </Screen>
      ) : (
        <QueryBoundary query={query} title={title} skeleton={skeleton}>
          {(snapshot) => <Content key={snapshot.id} snapshot={snapshot} query={query} />}
        </QueryBoundary>
      )}
    </ThemeScope>
  );
}
