import { useTranslation } from 'react-i18next';
import { MdKeyboardArrowDown } from 'react-icons/md';

import { IconButton } from '@/components/ui/IconButton';
import { UnreadBadge } from '@/components/ui/UnreadBadge';

interface ScrollToLatestButtonProps {
  unreadCount: number;
  onClick: () => void;
}

export function ScrollToLatestButton({ unreadCount, onClick }: ScrollToLatestButtonProps) {
  const { t } = useTranslation();
  return (
    <div className="absolute bottom-3 end-3 flex animate-rise justify-center tablet:end-6">
      <IconButton
        icon={MdKeyboardArrowDown}
        label={t('chat.list.scrollToLatest')}
        className="border bg-backgroundElevated shadow-md"
        onClick={onClick}
      />
      <div className="pointer-events-none absolute -top-3.5">
        <UnreadBadge count={unreadCount} />
      </div>
    </div>
  );
}
