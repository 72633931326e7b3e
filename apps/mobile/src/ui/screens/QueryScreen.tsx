import type { ReactNode } from 'react';

import { QueryFallback, StaleDataNotice, type QueryViewProps } from './QueryView';
import { Screen, type ScreenProps } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';

interface QueryScreenProps<Data>
  extends QueryViewProps<Data>, Omit<ScreenProps, 'children' | 'footer' | 'scroll'> {
  footer?: (data: Data) => ReactNode;
}

/** A screen with the loading, error and offline states of `query`, and pull to refresh. */
export function QueryScreen<Data>({
  query,
  skeleton,
  footer,
  children,
  ...screenProps
}: QueryScreenProps<Data>) {
  const { data } = query;

  return (
    <Screen
      onRefresh={query.refetch}
      {...screenProps}
      footer={data !== undefined && footer?.(data)}
    >
      <StaleDataNotice query={query} />
      {data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data)}
    </Screen>
  );
}

/** Like `QueryScreen` until there is data. Then `children` renders a whole `Screen` of its own. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
  ...headerProps
}: QueryViewProps<Data> & ScreenHeaderProps) {
  if (query.data !== undefined) return children(query.data);

  return (
    <Screen {...headerProps}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
