import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../api/limits.generated';
import { useErrorText } from '../i18n/errorText';
import { countCodePoints, isBlank } from '../text/characters';
import { getFieldRules, normalizeField } from '../text/fields';
import { useSearchPagesInfiniteQuery } from './searchApi';

const DEBOUNCE_MS = 250;

type SearchStatus = 'tooShort' | 'invalid' | 'searching' | 'failed' | 'noMatches' | 'results';

function useDebouncedValue(value: string): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

/** Searches the group for `input`, the text as typed. Results of an earlier input are never shown. */
export function useSearch(groupId: string, input: string) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const query = normalizeField('searchQuery', input);
  const validationText = getFieldRules(t, 'searchQuery').validate(query);
  const canSearch = useDebouncedValue(query) === query && !validationText;
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useSearchPagesInfiniteQuery(canSearch ? { groupId, q: query } : skipToken);
  const messages = useMemo(
    () => currentData?.pages.flatMap((page) => page.items) ?? [],
    [currentData],
  );
  const failureText = error && !isFetching ? getErrorText(error) : undefined;

  function getStatus(): SearchStatus {
    if (isBlank(query) || countCodePoints(query) < LIMITS.searchQueryMinLength) return 'tooShort';
    if (validationText) return 'invalid';
    if (messages.length > 0) return 'results';
    if (failureText) return 'failed';
    return currentData ? 'noMatches' : 'searching';
  }

  return {
    query,
    status: getStatus(),
    /** Newest first. */
    messages,
    hasMore: hasNextPage,
    /** Set for `invalid` and `failed`, and for `results` when a later page failed. */
    errorText: validationText ?? failureText,
    loadNextPage: () => {
      if (hasNextPage && !isFetching && !error) void fetchNextPage();
    },
    retrySearch: () => void (hasNextPage ? fetchNextPage() : refetch()),
  };
}
