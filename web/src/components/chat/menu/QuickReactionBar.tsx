import { hasReacted } from '@engawa/core/chat/messageChanges';
import { QUICK_REACTIONS } from '@engawa/core/chat/quickReactions';
import type { MessageRow } from '@engawa/core/chat/rows';
import { Composite, CompositeItem } from '@floating-ui/react';
import type { SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { MdAdd } from 'react-icons/md';

import { useMessageActions } from '@/hooks/chat/useMessageActions';

const BUTTON = (
  <button
    type="button"
    className="pressable flex size-11 min-w-0 items-center justify-center rounded-full text-[26px] hover:bg-neutralContainer focus-visible:-outline-offset-2 aria-pressed:bg-primaryContainer"
  />
);

interface QuickReactionBarProps {
  row: MessageRow;
  onClose: (event: SyntheticEvent) => void;
}

export function QuickReactionBar({ row, onClose }: QuickReactionBarProps) {
  const { t } = useTranslation();
  const { toggleReaction, openDialog, ownProfileId } = useMessageActions();
  return (
    <Composite
      role="toolbar"
      orientation="horizontal"
      aria-label={t('webChat.addReaction')}
      className="flex h-14 max-w-[calc(100vw-16px)] shrink-0 items-center rounded-full border bg-backgroundElevated px-1.5 shadow-lg"
    >
      {QUICK_REACTIONS.map((emoji) => (
        <CompositeItem
          key={emoji}
          render={BUTTON}
          aria-label={t('chat.reactions.reactWith', { emoji })}
          aria-pressed={hasReacted(row.message, emoji, ownProfileId)}
          onClick={(event) => {
            onClose(event);
            toggleReaction(row.message, emoji);
          }}
        >
          {emoji}
        </CompositeItem>
      ))}
      <CompositeItem
        render={BUTTON}
        aria-label={t('chat.reactions.more')}
        onClick={(event) => {
          onClose(event);
          openDialog({ type: 'emoji', row });
        }}
      >
        <MdAdd
          aria-hidden
          size={36}
          className="rounded-full bg-neutralContainer p-1.5 text-textMuted"
        />
      </CompositeItem>
    </Composite>
  );
}
