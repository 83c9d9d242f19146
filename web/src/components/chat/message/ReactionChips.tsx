import type { MessageRow } from '@engawa/core/chat/rows';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';

import { useMessageActions } from '@/hooks/chat/useMessageActions';

export function ReactionChips({ row: { message, isOwn } }: { row: MessageRow }) {
  const { t } = useTranslation();
  const { toggleReaction, isReadOnly, ownProfileId } = useMessageActions();
  if (message.reactions.length === 0) return null;
  return (
    <div className={clsx('mb-0.5 mt-1 flex flex-wrap gap-1', isOwn && 'justify-end')}>
      {message.reactions.map(({ emoji, profileIds }) => (
        <button
          key={emoji}
          type="button"
          aria-label={t('chat.reactions.chip', { emoji, count: profileIds.length })}
          aria-pressed={profileIds.includes(ownProfileId)}
          disabled={isReadOnly}
          className={clsx(
            'pressable touch-target flex min-h-[26px] animate-pop items-center gap-1 rounded-full border bg-backgroundElevated px-2 text-labelMedium text-textMuted',
            'aria-pressed:border-primaryForeground aria-pressed:bg-primaryContainer aria-pressed:text-primaryForeground',
          )}
          onClick={() => toggleReaction(message, emoji)}
        >
          <span className="text-bodyMedium">{emoji}</span>
          <span>{profileIds.length}</span>
        </button>
      ))}
    </div>
  );
}
