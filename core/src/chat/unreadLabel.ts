import type { TFunction } from 'i18next';

import { MAX_EXACT_UNREAD_COUNT } from '../groups/unreadCount';

/** Returns the text of the unread divider. */
export function getUnreadLabel(t: TFunction, count: number): string {
  return count > MAX_EXACT_UNREAD_COUNT
    ? t('chat.list.manyNewMessages')
    : t('chat.list.newMessages', { count });
}
