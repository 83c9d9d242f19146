import { getMessagePreview } from '@engawa/core/chat/messagePreview';
import type { MessageRow, OutboxRow } from '@engawa/core/chat/rows';
import { getProfileName } from '@engawa/core/profiles/names';
import { isBlank } from '@engawa/core/text/characters';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { MdDeleteOutline } from 'react-icons/md';

import { TextWithLinks } from '@/components/ui/TextWithLinks';
import { useMessageActions } from '@/hooks/chat/useMessageActions';

import { QuotedMessage } from './QuotedMessage';

type BubbleRow = MessageRow | OutboxRow;

function BubbleQuote({ row: { quote, quoteSender, isQuoteBlocked } }: { row: BubbleRow }) {
  const { t } = useTranslation();
  const { jumpToMessage } = useMessageActions();
  if (!quote) return null;
  return (
    <button
      type="button"
      title={t('chat.quote.showOriginal')}
      className="pressable -mx-1 mb-1 flex flex-col items-stretch rounded-quote last:mb-0"
      onClick={() => jumpToMessage(quote.sequence)}
    >
      <QuotedMessage
        title={isQuoteBlocked || quote.deletedAt ? undefined : getProfileName(t, quoteSender)}
        text={isQuoteBlocked ? t('chat.quote.blocked') : getMessagePreview(t, quote)}
        className="bg-quoteContainer"
      />
    </button>
  );
}

/** Renders nothing for a message that has only attachments. */
export function MessageBubble({ row, isEditing }: { row: BubbleRow; isEditing?: boolean }) {
  const { t } = useTranslation();
  const message = row.type === 'message' ? row.message : undefined;
  const { body } = row.type === 'message' ? row.message : row.entry;
  const isOwn = row.type === 'outbox' || row.isOwn;
  const shapeClasses = clsx(
    'flex max-w-full rounded-message border px-[11px] py-[7px]',
    row.isFirstInGroup && (isOwn ? 'rounded-se-badge' : 'rounded-ss-badge'),
  );

  if (message?.deletedAt) {
    return (
      <p
        className={clsx(
          shapeClasses,
          'items-center gap-1.5 bg-backgroundBase text-bodyMedium text-textMuted',
        )}
      >
        <MdDeleteOutline aria-hidden size={16} />
        <span>{t('chat.message.deleted')}</span>
      </p>
    );
  }
  if (isBlank(body) && !row.quote) return null;
  return (
    <div
      className={clsx(
        shapeClasses,
        'flex-col overflow-hidden',
        isOwn
          ? 'border-outgoingOutline bg-outgoingContainer'
          : 'border-transparent bg-neutralContainer',
        isEditing && 'outline outline-2 -outline-offset-2 outline-primaryForeground',
      )}
    >
      <BubbleQuote row={row} />
      {!isBlank(body) && (
        <p>
          <TextWithLinks content={body} />
          {message?.editedAt && (
            <span className="ms-1 inline-block text-bodySmall text-textMuted">
              {t('chat.message.edited')}
            </span>
          )}
        </p>
      )}
    </div>
  );
}
