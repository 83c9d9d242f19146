import type { TFunction } from 'i18next';

/** The server stops counting unread messages above this number. */
const MAX_EXACT_COUNT = 99;

/** Returns the text of the unread divider. */
export function getUnreadLabel(t: TFunction, count: number): string {
  return count > MAX_EXACT_COUNT
    ? t('chat.list.manyNewMessages')
    : t('chat.list.newMessages', { count });
}
