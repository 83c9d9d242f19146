import type { GroupData } from '@engawa/core/api/generated';
import { formatUnreadCount } from '@engawa/core/groups/unreadCount';

/** The document title, such as "(3) Go Club". */
export function ChatTitle({ group: { name, unreadCount } }: { group: GroupData }) {
  const title = unreadCount > 0 ? `(${formatUnreadCount(unreadCount)}) ${name}` : name;
  return <title translate="no">{title}</title>;
}
