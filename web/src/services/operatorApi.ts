import {
  api,
  type ReportPage,
  type ReportReason,
  type ReportStatus,
} from '@engawa/core/api/generated';

export interface ReportFilter {
  status: ReportStatus;
  reason?: ReportReason;
}

/** The generated endpoints, with a paged report list that every action refreshes. */
export const operatorApi = api
  .enhanceEndpoints({
    addTagTypes: ['ReportList'],
    endpoints: { createReportAction: { invalidatesTags: ['ReportList'] } },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listReportPages: build.infiniteQuery<ReportPage, ReportFilter, { beforeId?: string }>({
        query: ({ queryArg, pageParam }) => ({
          url: '/operator/reports',
          params: { ...queryArg, ...pageParam },
        }),
        infiniteQueryOptions: {
          initialPageParam: {},
          getNextPageParam: ({ hasMore, items }) =>
            hasMore ? { beforeId: items.at(-1)?.id } : undefined,
        },
        providesTags: ['ReportList'],
      }),
    }),
  });
