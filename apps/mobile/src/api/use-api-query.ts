import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  keepPreviousData,
  noop,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ApiClient } from './api-client';
import type { ApiPath, RequestInput, ResponseBody, ResponseItem } from './api-types';
import { useApi } from './ApiProvider';
import type { UntypedInput } from './http-client';

interface QueryOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
  /** Shows the previous input's data while the next loads: for search fields and filters. */
  keepsPreviousData?: boolean;
  /** Stores the data on the phone for offline use. Default: true, except under `/operator`. */
  isPersisted?: boolean;
}

/** `input` is optional for an endpoint that requires no parameter. */
type QueryArguments<Input> = object extends Input
  ? [input?: Input, options?: QueryOptions]
  : [input: Input, options?: QueryOptions];

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

function resolveOptions(path: string, options: QueryOptions = {}) {
  // Operator responses hold other people's data, and a stale work queue would mislead.
  const { isPersisted = !path.startsWith('/operator'), keepsPreviousData, ...rest } = options;
  return {
    ...rest,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    gcTime: isPersisted ? Infinity : 0,
    meta: { isPersisted },
  };
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

function buildQueryOptions<Path extends ApiPath<'get'>>(
  api: ApiClient,
  path: Path,
  input: UntypedInput = {},
  options?: QueryOptions,
) {
  return {
    ...resolveOptions(path, options),
    queryKey: [path, input],
    queryFn: () => api.sendRequest('get', path, input as RequestInput<'get', Path>),
  };
}

function buildPagedQueryOptions<Path extends ApiPath<'get'>>(
  api: ApiClient,
  path: Path,
  input: UntypedInput = {},
  options?: QueryOptions,
) {
  async function fetchPage({ pageParam: cursor }: { pageParam: string | null }) {
    // openapi-fetch omits a null query parameter.
    const pageInput: UntypedInput = { ...input, query: { ...input.query, cursor } };
    const page = await api.sendRequest('get', path, pageInput as RequestInput<'get', Path>);
    return page as unknown as Page<ResponseItem<Path>>;
  }

  return {
    ...resolveOptions(path, options),
    queryKey: [path, input, 'pages'],
    queryFn: fetchPage,
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage: Page<ResponseItem<Path>>) => lastPage.nextCursor,
  };
}

/** Reads a GET endpoint. The query key is `[path, input]`. */
export function useApiQuery<Path extends ApiPath<'get'>>(
  path: Path,
  ...[input, options]: QueryArguments<RequestInput<'get', Path>>
): UseQueryResult<ResponseBody<'get', Path>> {
  const api = useApi();
  return useQuery<unknown, Error, ResponseBody<'get', Path>>(
    buildQueryOptions(api, path, input, options),
  );
}

/** Reads a cursor-paginated GET endpoint. `data` holds the items of all loaded pages. */
export function usePagedQuery<Path extends ApiPath<'get'>>(
  path: Path,
  ...[input, options]: QueryArguments<RequestInput<'get', Path>>
): UseInfiniteQueryResult<ResponseItem<Path>[]> {
  const api = useApi();
  const query = useInfiniteQuery({
    ...buildPagedQueryOptions(api, path, input, options),
    select: flattenPages<ResponseItem<Path>>,
  });
  const itemCount = query.data?.length ?? 0;

  /** A refetch takes precedence and reloads only the earlier pages, so the request is repeated. */
  async function fetchNextPage(): Promise<typeof query> {
    const result = await query.fetchNextPage({ cancelRefetch: false });
    const isPageMissing = result.isSuccess && result.hasNextPage && result.data.length <= itemCount;
    return isPageMissing ? fetchNextPage() : result;
  }

  return { ...query, fetchNextPage };
}

/** Fills the cache for a later `useApiQuery` or `usePagedQuery`. A failed request is ignored. */
export function usePrefetcher() {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMemo(
    () => ({
      prefetchQuery: <Path extends ApiPath<'get'>>(path: Path, input: RequestInput<'get', Path>) =>
        queryClient.query(buildQueryOptions(api, path, input)).catch(noop),
      prefetchPages: <Path extends ApiPath<'get'>>(path: Path, input: RequestInput<'get', Path>) =>
        queryClient.infiniteQuery(buildPagedQueryOptions(api, path, input)).catch(noop),
    }),
    [api, queryClient],
  );
}
