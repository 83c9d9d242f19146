import { useMemo } from 'react';

import { api, type MediaPage } from '../api/generated';
import { useServerEvent } from '../realtime/useServerEvent';

const PAGE_MESSAGE_COUNT = 30;

const { useListMediaPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listMediaPages: build.infiniteQuery<MediaPage, string, number | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => (page.hasMore ? page.items.at(-1)?.sequence : undefined),
      },
      query: ({ queryArg: groupId, pageParam: beforeSequence }) => ({
        url: `/groups/${groupId}/media`,
        params: { beforeSequence, limit: PAGE_MESSAGE_COUNT },
      }),
    }),
  }),
});

/** The group's photos and videos, newest first. `items` is undefined until the first page loads. */
export function useGroupMedia(groupId: string) {
  const query = useListMediaPagesInfiniteQuery(groupId);
  const { currentData, isFetching, hasNextPage, fetchNextPage, refetch } = query;

  const refetchIf = (isChanged: boolean) => void (isChanged && refetch());
  useServerEvent('message:new', (message) =>
    refetchIf(message.groupId === groupId && message.attachments.length > 0),
  );
  const items = useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);
  const isListed = (messageId: string) =>
    items?.some((item) => item.messageId === messageId) ?? false;
  useServerEvent('message:edit', (message) => refetchIf(isListed(message.id)));
  useServerEvent('message:delete', (message) => refetchIf(isListed(message.id)));

  return {
    items,
    error: isFetching ? undefined : query.error,
    hasMore: hasNextPage,
    isFetching,
    loadMore: () => void (hasNextPage && fetchNextPage()),
    retryLoading: () => void (query.isFetchNextPageError ? fetchNextPage() : refetch()),
  };
}
