/** The server stops counting unread messages above this number. */
export const MAX_EXACT_UNREAD_COUNT = 99;

/** "7" or "99+", in every language. */
export function formatUnreadCount(count: number): string {
  return count > MAX_EXACT_UNREAD_COUNT ? `${MAX_EXACT_UNREAD_COUNT}+` : String(count);
}
