import { operatorApi, type ReportFilter } from '@/services/operatorApi';

const POLLING_INTERVAL_MS = 30_000;

export function useReportList({ status, reason }: ReportFilter) {
  const query = operatorApi.useListReportPagesInfiniteQuery(
    { status, reason },
    { pollingInterval: POLLING_INTERVAL_MS },
  );
  const pages = query.currentData?.pages;

  return {
    /** Undefined until the first page of this filter is loaded. */
    reports: pages?.flatMap((page) => page.items),
    matchCount: pages?.[0]?.matchCount ?? 0,
    // The counts are the same for every filter, so those of the previous one stay visible.
    counts: query.data?.pages[0]?.counts,
    fetchedTimeMs: query.fulfilledTimeStamp ?? 0,
    error: query.isFetching ? undefined : query.error,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => void query.fetchNextPage(),
    refetchReports: () => void query.refetch(),
  };
}

export type ReportListState = ReturnType<typeof useReportList>;
