import { LegendList } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { ErrorNotice } from '../feedback/ErrorNotice';
import type { SkeletonShape } from '../feedback/Skeleton';
import { Stack } from '../primitives/Stack';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';
import { JoinedRow } from './JoinedRow';
import { QueryFallback, StaleDataNotice, type QueryState } from './QueryView';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './use-refresh-control';

const SKELETONS = { cards: ['card', 'card', 'card'], joined: ['rows'] } satisfies Record<
  string,
  SkeletonShape[]
>;

/** The result of `usePagedQuery`, or of an unpaged query whose data is an array. */
interface PagedQueryState<Item> extends QueryState<readonly Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface ListScreenProps<Item> extends ScreenHeaderProps {
  query: PagedQueryState<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  getItemKey: (item: Item) => string;
  /** `cards` spaces items that are cards. `joined` draws one card around items that are rows. */
  layout?: keyof typeof SKELETONS;
  skeleton?: readonly SkeletonShape[];
  /** Search, filters or a summary. It scrolls with the list and stays mounted in every state. */
  header?: ReactNode;
  empty: EmptyStateProps;
  footer?: ReactNode;
}

/** A virtualized list of a query's items, with every state of that query. */
export function ListScreen<Item>({
  query,
  renderItem,
  getItemKey,
  layout = 'cards',
  skeleton = SKELETONS[layout],
  header,
  empty,
  ...screenProps
}: ListScreenProps<Item>) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const items = query.data ?? [];

  function renderRow({ item, index }: { item: Item; index: number }) {
    const content = renderItem(item, index);
    if (layout === 'cards') return <View style={styles.card}>{content}</View>;
    return (
      <JoinedRow isFirst={index === 0} isLast={index === items.length - 1}>
        {content}
      </JoinedRow>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <Screen {...screenProps} scroll={false}>
      <LegendList
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderRow}
        // The list memoizes rows, so it must be told when the values that they close over change.
        extraData={renderRow}
        recycleItems={false}
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <Stack gap="md">
            {!query.isFetchNextPageError && <StaleDataNotice query={query} />}
            {header}
            {/* Adds a gap under the header only when the header has content. */}
            <View />
          </Stack>
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState {...empty} />
          ) : (
            <QueryFallback query={query} skeleton={skeleton} />
          )
        }
        ListFooterComponent={<NextPageStatus query={query} />}
        style={styles.list}
        contentContainerStyle={{
          paddingLeft: SPACING.lg,
          paddingRight: SPACING.lg,
          paddingTop: SPACING.xs,
          paddingBottom: SPACING.xl + insets.bottom,
        }}
      />
    </Screen>
  );
}

function NextPageStatus({ query }: { query: PagedQueryState<unknown> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!query.isFetchingNextPage && !query.isFetchNextPageError) return null;

  return (
    <Stack paddingY="md">
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label={t('ui.loading')} color={colors.primary} />
      ) : (
        <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  card: { paddingBottom: SPACING.md },
});
