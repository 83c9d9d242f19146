import { useCallback, useEffect, useRef, useState } from 'react';

import { type AppError, toAppError } from '../api/errors';
import type { GroupData } from '../api/generated';
import type { AppThunk } from '../store/context';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectChat } from './chatsSlice';
import { containsSequence, type MessageWindow, type PageRequest } from './messageWindow';
import type { UnreadMarker } from './rows';
import { useChatRows } from './useChatRows';

export interface PagingState {
  request: PageRequest;
  /** Null while the request is in flight. */
  error: AppError | null;
}

/** Whether the page replaces the loaded messages instead of extending them. */
export function isJumpRequest(request: PageRequest): boolean {
  return request !== 'older' && request !== 'newer';
}

function needsPage(window: MessageWindow, request: PageRequest): boolean {
  if (typeof request === 'object') {
    return !containsSequence(window, request.aroundSequence);
  }
  return request === 'older' ? window.hasOlder : window.hasNewer;
}

/** Returns null when the cache already has the requested messages. */
function requestPage(groupId: string, request: PageRequest): AppThunk<Promise<void> | null> {
  return (_, getState, { synchronizer }) => {
    const chat = selectChat(getState(), groupId);
    return chat && needsPage(chat, request)
      ? synchronizer.getGroup(groupId).loadPage(request)
      : null;
  };
}

export function buildUnreadMarker({ unreadCount, currentProfile }: GroupData): UnreadMarker | null {
  const { lastReadSequence } = currentProfile;
  return unreadCount > 0 ? { lastReadSequence, count: unreadCount } : null;
}

/**
 * The rows and paging of a group that `useGroup` has loaded. The chat opens around its first
 * unread message, or else at its latest.
 */
export function useChat(group: GroupData) {
  const groupId = group.id;
  const dispatch = useAppDispatch();
  const chat = useAppSelector((state) => selectChat(state, groupId));
  const [unreadMarker, setUnreadMarker] = useState(() => buildUnreadMarker(group));
  const [initialRequest] = useState<PageRequest>(
    unreadMarker ? { aroundSequence: unreadMarker.lastReadSequence } : 'latest',
  );
  const [initialRevision] = useState(group.revision);
  const [isPositioned, setIsPositioned] = useState(() => !chat || !needsPage(chat, initialRequest));
  const [paging, setPaging] = useState<PagingState | null>(null);
  const [windowKey, setWindowKey] = useState(0);
  const activeRequests = useRef(new Set<PageRequest>());

  /** Resolves with whether the requested messages are loaded. A failure is kept in `paging`. */
  const loadPage = useCallback(
    async (request: PageRequest): Promise<boolean> => {
      if (activeRequests.current.has(request)) {
        return false;
      }
      const response = dispatch(requestPage(groupId, request));
      if (!response) {
        return true;
      }
      activeRequests.current.add(request);
      setPaging({ request, error: null });
      const error = await response.then(() => null, toAppError);
      activeRequests.current.delete(request);
      setPaging(error && { request, error });
      if (!error && isJumpRequest(request)) {
        setWindowKey((key) => key + 1);
      }
      return !error;
    },
    [dispatch, groupId],
  );

  useEffect(() => {
    const showRows = () => setIsPositioned(true);
    // Offline, the cached messages are shown instead.
    Promise.resolve(dispatch(requestPage(groupId, initialRequest))).then(showRows, showRows);
  }, [dispatch, groupId, initialRequest]);

  return {
    rows: useChatRows(groupId, unreadMarker),
    /** False until `rows` contains the position at which the list opens. */
    isPositioned,
    /** True while the cache is older than the unread count that the chat was opened with. */
    isCatchingUp: unreadMarker !== null && (chat?.revision ?? 0) < initialRevision,
    /** Changes when a jump replaces the loaded messages. */
    windowKey,
    hasOlder: chat?.hasOlder ?? false,
    hasNewer: chat?.hasNewer ?? false,
    paging,
    loadPage,
    setUnreadMarker,
  };
}
