import type { Page } from '@machiakari/core/api/common';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

/** What `RowList` needs in order to show every state of a list. */
export interface Rows<Item> {
  /** Undefined until the first answer. */
  items: Item[] | undefined;
  error: unknown;
  refresh: () => Promise<unknown>;
  /** Set while there is more to load. */
  loadMore?: () => void;
}

interface Options<Loaded> {
  queryKey: unknown[];
  load: (cursor: string | undefined, signal: AbortSignal) => Promise<Loaded>;
  enabled?: boolean;
  /** When the key changes, the old rows stay until the new ones have come. */
  keepPrevious?: boolean;
}

/** A list that the API serves page by page. */
export function usePages<Loaded extends Page<unknown>>({
  queryKey,
  load,
  enabled,
  keepPrevious,
}: Options<Loaded>) {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    queryFn: ({ pageParam, signal }) => load(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const rows: Rows<Loaded['items'][number]> = {
    items: data?.pages.flatMap((page) => page.items),
    error,
    refresh: () => refetch(),
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
  };
  return { ...rows, firstPage: data?.pages[0] };
}
