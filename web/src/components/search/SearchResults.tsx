import type { GroupData } from '@engawa/core/api/generated';
import { useSearch } from '@engawa/core/search/useSearch';
import type { UIEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { MdSearch, MdSearchOff } from 'react-icons/md';

import { Button } from '@/components/ui/Button';
import { EmptyStateView } from '@/components/ui/EmptyStateView';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { ProfileListSkeleton } from '@/components/ui/ProfileListSkeleton';
import { UserText } from '@/components/ui/UserText';

import { SearchResultRow } from './SearchResultRow';

const PAGING_DISTANCE_PX = 400;

export function SearchResults({ group, input }: { group: GroupData; input: string }) {
  const { t } = useTranslation();
  const { query, status, messages, hasMore, errorText, loadNextPage, retrySearch } = useSearch(
    group.id,
    input,
  );
  const values = { groupName: group.name, query };
  const countKey = hasMore ? 'search.partialResultCount' : 'search.resultCount';

  function loadPageNearEnd({ currentTarget: { scrollHeight, scrollTop, clientHeight } }: UIEvent) {
    if (scrollHeight - scrollTop - clientHeight < PAGING_DISTANCE_PX) loadNextPage();
  }

  return (
    <div className="grow overflow-y-auto overscroll-contain" onScroll={loadPageNearEnd}>
      {status === 'tooShort' && (
        <EmptyStateView
          icon={MdSearch}
          title={t('search.promptTitle')}
          description={<UserText dir="ltr">{t('search.promptMessage', values)}</UserText>}
        />
      )}
      {status === 'searching' && (
        <div className="p-4">
          <ProfileListSkeleton />
        </div>
      )}
      <div role="status">
        {status === 'noMatches' && (
          <EmptyStateView
            icon={MdSearchOff}
            tone="neutral"
            title={t('search.noMatchesTitle')}
            description={<UserText dir="ltr">{t('search.noMatchesMessage', values)}</UserText>}
          />
        )}
        {status === 'results' && (
          <UserText dir="ltr" className="block px-4 pb-1 pt-4 text-labelMedium text-textMuted">
            {t(countKey, { ...values, count: messages.length })}
          </UserText>
        )}
      </div>
      {status === 'results' && (
        <ul>
          {messages.map((message) => (
            <SearchResultRow key={message.id} message={message} query={query} />
          ))}
        </ul>
      )}
      {status === 'invalid' && errorText && <InlineAlert message={errorText} className="m-4" />}
      {(status === 'failed' || status === 'results') && errorText && (
        <InlineAlert
          title={t('search.failed')}
          message={errorText}
          action={{ label: t('common.retry'), onClick: retrySearch }}
          className="m-4"
        />
      )}
      {status === 'results' && hasMore && !errorText && (
        <div className="p-2 text-center">
          <Button variant="text" label={t('webChat.moreResults')} onClick={loadNextPage} />
        </div>
      )}
    </div>
  );
}
