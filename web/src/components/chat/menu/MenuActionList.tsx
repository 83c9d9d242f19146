import type { MenuAction } from '@engawa/core/chat/menuActions';
import type { MessageRow } from '@engawa/core/chat/rows';
import { getProfileName } from '@engawa/core/profiles/names';
import { Composite, CompositeItem } from '@floating-ui/react';
import clsx from 'clsx';
import type { SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import {
  MdBlock,
  MdContentCopy,
  MdDeleteOutline,
  MdDoneAll,
  MdEdit,
  MdGavel,
  MdOutlinedFlag,
  MdOutlineEmojiEmotions,
  MdPersonRemove,
  MdReply,
} from 'react-icons/md';

const ACTION_ICONS: Record<MenuAction, IconType> = {
  reply: MdReply,
  edit: MdEdit,
  copy: MdContentCopy,
  readBy: MdDoneAll,
  reactions: MdOutlineEmojiEmotions,
  report: MdOutlinedFlag,
  block: MdBlock,
  delete: MdDeleteOutline,
  remove: MdPersonRemove,
  ban: MdGavel,
};

const DESTRUCTIVE_ACTIONS: MenuAction[] = ['delete', 'remove', 'ban'];

interface MenuActionListProps {
  row: MessageRow;
  sections: MenuAction[][];
  onSelect: (event: SyntheticEvent, action: MenuAction) => void;
}

export function MenuActionList({ row, sections, onSelect }: MenuActionListProps) {
  const { t } = useTranslation();
  const labelValues = { name: getProfileName(t, row.sender), readCount: row.message.readCount };

  function renderAction(action: MenuAction) {
    const Icon = ACTION_ICONS[action];
    const isDestructive = DESTRUCTIVE_ACTIONS.includes(action);
    return (
      <CompositeItem
        key={action}
        data-autofocus
        role="menuitem"
        render={<button type="button" />}
        className={clsx(
          'pressable flex min-h-11 w-full items-center justify-between gap-3 px-4 py-1 text-start hover:bg-neutralContainer',
          'focus-visible:rounded-card focus-visible:-outline-offset-2',
          isDestructive && 'text-errorForeground',
        )}
        onClick={(event) => onSelect(event, action)}
      >
        <span translate={action === 'block' ? 'no' : undefined} className="min-w-0">
          {t(`chat.menu.${action}`, labelValues)}
        </span>
        <Icon aria-hidden size={20} className={clsx(!isDestructive && 'text-textMuted')} />
      </CompositeItem>
    );
  }

  return (
    <Composite
      role="menu"
      orientation="vertical"
      aria-label={t('chat.message.actions')}
      className="flex w-[232px] flex-col gap-1.5 overflow-y-auto rounded-card border bg-neutralContainer shadow-lg"
    >
      {sections.map((section) => (
        <div key={section[0]} role="group" className="divide-y bg-backgroundElevated">
          {section.map(renderAction)}
        </div>
      ))}
    </Composite>
  );
}
