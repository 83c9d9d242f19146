import type { GroupData } from '@engawa/core/api/generated';
import { useSearch } from '@engawa/core/search/useSearch';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyStateView } from '@/components/feedback/EmptyStateView';
import { InlineAlert } from '@/components/feedback/InlineAlert';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { AppText } from '@/components/ui/AppText';
import { Spinner } from '@/components/ui/Spinner';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { SearchResultItem } from './SearchResultItem';

export function SearchResults({ group, input }: { group: GroupData; input: string }) {
  const { t } = useTranslation();
  const { query, status, messages, hasMore, errorText, loadNextPage, retrySearch } = useSearch(
    group.id,
    input,
  );
  const groupName = group.name;
  const summaryKey = hasMore ? 'search.partialResultCount' : 'search.resultCount';
  const summary = t(summaryKey, { count: messages.length, groupName });
  useAnnouncement(status === 'results' || status === 'noMatches' ? summary : undefined);

  const errorAlert = errorText ? (
    <InlineAlert
      className="m-4"
      title={t('search.failed')}
      message={errorText}
      action={status === 'invalid' ? undefined : { label: t('common.retry'), onPress: retrySearch }}
    />
  ) : null;

  switch (status) {
    case 'tooShort':
      return (
        <EmptyStateView
          icon="search"
          title={t('search.promptTitle')}
          message={t('search.promptMessage', { groupName })}
        />
      );
    case 'invalid':
      return errorAlert;
    case 'searching':
    case 'failed':
      return (
        <>
          {errorAlert}
          <ListSkeleton isStopped={status === 'failed'} />
        </>
      );
    case 'noMatches':
      return (
        <EmptyStateView
          icon="search-off"
          title={t('search.noMatchesTitle')}
          message={t('search.noMatchesMessage', { groupName, query })}
        />
      );
    case 'results':
      return (
        <FlashList
          testID="searchResults"
          data={messages}
          keyExtractor={(message) => message.id}
          renderItem={({ item }) => (
            <SearchResultItem
              message={item}
              query={query}
              isOwn={item.senderProfileId === group.currentProfile.id}
            />
          )}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            <AppText variant="labelMedium" color="textMuted" className="px-4 pt-4">
              {summary}
            </AppText>
          }
          ListFooterComponent={errorAlert ?? <View className="p-4">{hasMore && <Spinner />}</View>}
          onEndReached={loadNextPage}
        />
      );
  }
}
