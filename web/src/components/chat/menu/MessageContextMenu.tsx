import type { GroupData } from '@engawa/core/api/generated';
import { buildMessageMenu, type MenuAction } from '@engawa/core/chat/menuActions';
import { selectClockOffset } from '@engawa/core/groups/groupsSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import clsx from 'clsx';
import { useState, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentGrid } from '@/components/media/AttachmentGrid';
import { closeEnclosingDialog, Dialog } from '@/components/ui/Dialog';
import { useMenuPosition } from '@/hooks/chat/useMenuPosition';
import { useMessageActions, type MenuRequest } from '@/hooks/chat/useMessageActions';
import { useCopyText } from '@/hooks/useCopyText';

import { MessageBubble } from '../message/MessageBubble';
import { MenuActionList } from './MenuActionList';
import { QuickReactionBar } from './QuickReactionBar';

interface MessageContextMenuProps extends MenuRequest {
  group: GroupData;
  onClose: () => void;
}

export default function MessageContextMenu({
  group,
  onClose,
  ...request
}: MessageContextMenuProps) {
  const { t } = useTranslation();
  const actions = useMessageActions();
  const copyText = useCopyText();
  const clockOffsetMs = useAppSelector(selectClockOffset);
  const [openingTimeMs] = useState(Date.now);
  const { setFloating, floatingStyles } = useMenuPosition(request);
  const { row, anchor, variant } = request;
  const { message } = row;
  const { canReact, sections } = buildMessageMenu(row, group, openingTimeMs + clockOffsetMs);
  const alignmentClass = row.isOwn ? 'items-end' : 'items-start';

  /** The page is inert until the dialog closes, so this precedes an action that moves the focus. */
  function closeMenu(event: SyntheticEvent) {
    closeEnclosingDialog(event);
    onClose();
  }

  function runAction(event: SyntheticEvent, action: MenuAction) {
    closeMenu(event);
    if (action === 'reply') actions.startReply(message);
    else if (action === 'edit') actions.startEdit(message);
    else if (action === 'copy') copyText(message.body, t('chat.message.copied'));
    else actions.openDialog({ type: action, row });
  }

  return (
    <Dialog
      aria-label={t('chat.message.actions')}
      className={clsx(
        'size-full max-h-none max-w-none select-none overflow-hidden bg-transparent [--dialog-distance:0px]',
        variant === 'longPress' ? 'backdrop:backdrop-blur-sm' : 'backdrop:!bg-transparent',
      )}
      onContextMenu={(event) => event.preventDefault()}
      onClose={onClose}
    >
      <div
        ref={setFloating}
        tabIndex={-1}
        data-autofocus={variant === 'longPress' || undefined}
        style={floatingStyles}
        className={clsx(
          'flex max-h-[calc(100%-16px)] animate-pop flex-col gap-2',
          'pointer-events-none focus-visible:outline-none [&>*]:pointer-events-auto',
          alignmentClass,
        )}
      >
        {canReact && <QuickReactionBar row={row} onClose={closeMenu} />}
        {variant === 'longPress' && (
          <div
            inert
            style={{ width: Math.ceil(anchor.width) }}
            className={clsx(
              'flex max-h-[30dvh] shrink-[100] flex-col gap-[3px] overflow-hidden rounded-b-message [&>*]:shrink-0',
              alignmentClass,
            )}
          >
            {message.attachments.length > 0 && <AttachmentGrid message={message} />}
            <MessageBubble row={row} />
          </div>
        )}
        {variant !== 'reactionsOnly' && (
          <MenuActionList row={row} sections={sections} onSelect={runAction} />
        )}
      </div>
      <button type="button" tabIndex={-1} className="sr-only" onClick={closeMenu}>
        {t('common.close')}
      </button>
    </Dialog>
  );
}
