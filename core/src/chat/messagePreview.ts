import type { TFunction } from 'i18next';

import type { AttachmentKind, MessageData, QuoteData } from '../api/generated';
import { isBlank } from '../text/characters';
import { buildQuote } from './messageWindow';

type MessageSummary = Pick<QuoteData, 'body' | 'attachmentKinds' | 'deletedAt'>;

function describeAttachments(t: TFunction, kinds: AttachmentKind[]): string {
  const [firstKind = 'photo'] = kinds;
  const total = kinds.length;
  if (total === 1) {
    return t(`chat.preview.${firstKind}`);
  }
  return kinds.every((kind) => kind === firstKind)
    ? t(`chat.preview.${firstKind}s`, { total })
    : t('chat.preview.mixed', { total });
}

/** Returns one line that stands for `message`: its text, or else what it has attached. */
export function getMessagePreview(t: TFunction, message: MessageData | MessageSummary): string {
  const { body, attachmentKinds, deletedAt } =
    'attachments' in message ? buildQuote(message) : message;
  if (deletedAt) {
    return t('chat.preview.deleted');
  }
  return isBlank(body) ? describeAttachments(t, attachmentKinds) : body.replace(/\s+/g, ' ').trim();
}
