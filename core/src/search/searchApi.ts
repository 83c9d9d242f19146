import { api, type MessagePage, type SearchMessagesApiArg } from '../api/generated';

type SearchQuery = Pick<SearchMessagesApiArg, 'groupId' | 'q'>;

/** The paged form of `searchMessages`. The page parameter is `beforeSequence`. */
export const { useSearchPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    searchPages: build.infiniteQuery<MessagePage, SearchQuery, number | null>({
      query: ({ queryArg: { groupId, q }, pageParam }) => ({
        url: `/groups/${groupId}/search`,
        params: { q, beforeSequence: pageParam },
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => (page.hasMore ? page.items.at(-1)?.sequence : undefined),
      },
      // A cached result could show a message that has since been deleted.
      keepUnusedDataFor: 0,
    }),
  }),
});
