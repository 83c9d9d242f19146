import { getMessagePreview } from '@engawa/core/chat/messagePreview';
import type { MessageRow, OutboxRow } from '@engawa/core/chat/rows';
import { getProfileName } from '@engawa/core/profiles/names';
import { isBlank } from '@engawa/core/text/characters';
import { splitLinks } from '@engawa/core/text/links';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { AppPressable } from '@/components/ui/AppPressable';
import type { MessageActions } from '@/hooks/chat/useMessageActions';
import { useMessageWidth } from '@/hooks/chat/useMessageWidth';

import { MessageText } from './MessageText';
import { QuotedMessage } from './QuotedMessage';

export interface MessageBubbleProps {
  row: MessageRow | OutboxRow;
  actions: MessageActions;
  isBeingEdited?: boolean;
  onOpenMenu?: () => void;
  onReply?: () => void;
}

function getQuoteContent(t: TFunction, row: MessageRow | OutboxRow) {
  const { quote, quoteSender, isQuoteBlocked } = row;
  if (!quote) {
    return null;
  }
  return {
    sequence: quote.sequence,
    title: isQuoteBlocked || quote.deletedAt ? undefined : getProfileName(t, quoteSender),
    text: isQuoteBlocked ? t('chat.quote.blocked') : getMessagePreview(t, quote),
  };
}

function getBubbleClassName(isOwn: boolean, isFirstInGroup: boolean, isBeingEdited: boolean) {
  if (!isOwn) {
    return `border-neutralContainer bg-neutralContainer ${isFirstInGroup ? 'rounded-tl-badge' : ''}`;
  }
  const border = isBeingEdited ? 'border-primaryForeground' : 'border-outgoingOutline';
  return `bg-outgoingContainer ${border} ${isFirstInGroup ? 'rounded-tr-badge' : ''}`;
}

export function MessageBubble({
  row,
  actions,
  isBeingEdited = false,
  onOpenMenu,
  onReply,
}: MessageBubbleProps) {
  const { t } = useTranslation();
  const maxWidth = useMessageWidth();
  const { body } = row.type === 'message' ? row.message : row.entry;
  const isOwn = row.type === 'outbox' || row.isOwn;
  const isEdited = row.type === 'message' && row.message.editedAt !== null;
  const senderName = isOwn ? t('common.you') : getProfileName(t, row.sender);
  const quote = getQuoteContent(t, row);
  const showOriginal = quote ? () => actions.jumpToMessage(quote.sequence) : undefined;
  // The padding makes up for the border, so that the text does not move.
  const frameClassName = isBeingEdited ? 'border-2 px-2.5 py-1.5' : 'border px-[11px] py-[7px]';

  // A screen reader treats the bubble as one element, so its quote and links become actions.
  const screenReaderActions = [
    { name: 'longpress', label: t('chat.message.actions'), run: onOpenMenu },
    { name: 'reply', label: t('chat.menu.reply'), run: onReply },
    { name: 'showOriginal', label: t('chat.quote.showOriginal'), run: showOriginal },
    ...splitLinks(body)
      .filter((segment) => segment.isLink)
      .map(({ text: url }) => ({
        name: url,
        label: t('chat.message.openLink', { url }),
        run: () => actions.openLink(url),
      })),
  ].filter((action) => action.run);

  return (
    <AppPressable
      role={undefined}
      aria-label={[senderName, body, isEdited && t('chat.message.edited')]
        .filter(Boolean)
        .join('\n')}
      accessibilityHint={
        quote?.title
          ? `${t('chat.composer.replyingTo', { name: quote.title })}\n${quote.text}`
          : quote?.text
      }
      accessibilityActions={screenReaderActions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        screenReaderActions.find(({ name }) => name === nativeEvent.actionName)?.run?.()
      }
      className={`shrink gap-1 rounded-message ${frameClassName} ${getBubbleClassName(isOwn, row.isFirstInGroup, isBeingEdited)}`}
      style={{ maxWidth }}
      onLongPress={onOpenMenu}
    >
      {quote && (
        <AppPressable
          aria-label={t('chat.quote.showOriginal')}
          className="-mx-1"
          onPress={showOriginal}
          onLongPress={onOpenMenu}
        >
          <QuotedMessage title={quote.title} text={quote.text} className="bg-quoteContainer" />
        </AppPressable>
      )}
      {!isBlank(body) && (
        <MessageText
          body={body}
          isEdited={isEdited}
          onOpenLink={actions.openLink}
          onLongPress={onOpenMenu}
        />
      )}
    </AppPressable>
  );
}
