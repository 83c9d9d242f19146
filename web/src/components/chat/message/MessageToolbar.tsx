import type { MessageRow } from '@engawa/core/chat/rows';
import type { MouseEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { MdAddReaction, MdMoreHoriz, MdReply } from 'react-icons/md';

import { IconButton } from '@/components/ui/IconButton';
import { useMessageActions, type MenuRequest } from '@/hooks/chat/useMessageActions';

/**
 * Appears on hover and keyboard focus. It is transparent otherwise, so screen readers always reach
 * it. Its buttons are not tab stops, because Enter on the message opens the menu.
 */
export function MessageToolbar({ row }: { row: MessageRow }) {
  const { t } = useTranslation();
  const { openMenu, startReply, isReadOnly } = useMessageActions();
  const createMenuHandler = (variant: MenuRequest['variant']) => (event: MouseEvent) =>
    openMenu({ row, anchor: event.currentTarget.getBoundingClientRect(), variant });
  const writingButtons = [
    {
      icon: MdAddReaction,
      label: t('webChat.addReaction'),
      onClick: createMenuHandler('reactionsOnly'),
    },
    { icon: MdReply, label: t('chat.menu.reply'), onClick: () => startReply(row.message) },
  ];
  const menuButton = {
    icon: MdMoreHoriz,
    label: t('chat.message.actions'),
    onClick: createMenuHandler('full'),
  };

  return (
    <div className="message-toolbar">
      <div className="flex rounded-full border bg-backgroundElevated shadow-sm">
        {(isReadOnly ? [menuButton] : [...writingButtons, menuButton]).map((button) => (
          <IconButton
            key={button.label}
            isCompact
            tabIndex={-1}
            className="after:hidden"
            {...button}
          />
        ))}
      </div>
    </div>
  );
}
