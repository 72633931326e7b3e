import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../device';
import { EmptyState } from '../feedback/EmptyState';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { ErrorState } from '../feedback/ErrorState';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Skeleton, type SkeletonShape } from '../feedback/Skeleton';

/** The fields of a React Query result that determine a screen's state. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: readonly SkeletonShape[];
  children: (data: Data) => ReactNode;
}

/** A part of a screen that has its own query. The screen itself shows the offline banner. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const isOnline = useIsOnline();
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;

  return (
    <>
      {isOnline && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      {children(query.data)}
    </>
  );
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = ['card', 'rows'],
}: Omit<QueryViewProps<unknown>, 'children'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        illustration="offline"
        title={t('ui.offline.title')}
        message={t('ui.offline.noData')}
      />
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton shapes={skeleton} />;
}

/** Says why the cached data on screen may be out of date. */
export function StaleDataNotice({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data === undefined) return null;
  if (!isOnline) return <OfflineBanner updatedAtMs={query.dataUpdatedAt} />;
  if (!query.error) return null;

  const updatedAt = new Date(query.dataUpdatedAt).toISOString();
  return (
    <ErrorNotice
      title={t('ui.offline.lastUpdated', { updatedAt })}
      error={query.error}
      onRetry={query.refetch}
    />
  );
}
