import { formatUnreadCount } from '@engawa/core/groups/unreadCount';
import { useTranslation } from 'react-i18next';

export function UnreadBadge({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <span
      role="img"
      aria-label={t('common.unreadCount', { count })}
      className="flex min-h-[22px] min-w-[22px] shrink-0 items-center justify-center rounded-full bg-primaryFill px-1.5 text-bodySmall font-semibold text-textOnFill"
    >
      {formatUnreadCount(count)}
    </span>
  );
}
