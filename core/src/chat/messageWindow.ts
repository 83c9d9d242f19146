import type { HistoryPage, MessageData, QuoteData } from '../api/generated';

/** A contiguous range of a group's messages, oldest first. */
export interface MessageWindow {
  messages: MessageData[];
  hasOlder: boolean;
  hasNewer: boolean;
}

export type PageRequest = 'older' | 'newer' | 'latest' | { aroundSequence: number };

export function buildQuote(message: MessageData): QuoteData {
  const { id, sequence, revision, senderProfileId, body, deletedAt } = message;
  const attachmentKinds = message.attachments.map((attachment) => attachment.kind);
  return { id, sequence, revision, senderProfileId, body, attachmentKinds, deletedAt };
}

export function containsSequence(window: MessageWindow, sequence: number): boolean {
  const start = window.hasOlder ? (window.messages[0]?.sequence ?? Infinity) : 0;
  const end = window.hasNewer ? (window.messages.at(-1)?.sequence ?? 0) : Infinity;
  return start <= sequence && sequence <= end;
}

export function refreshQuote<Reply extends Pick<MessageData, 'replyTo'>>(
  message: Reply,
  original: MessageData | undefined,
): Reply {
  const quote = message.replyTo;
  if (!quote || !original || original.revision <= quote.revision) {
    return message;
  }
  const isUnchanged = original.body === quote.body && original.deletedAt === quote.deletedAt;
  return isUnchanged ? message : { ...message, replyTo: buildQuote(original) };
}

function selectNewerMessage(stored: MessageData, changed: MessageData | undefined): MessageData {
  // Read counts are outside the revision, and only grow.
  return changed && changed.revision > stored.revision
    ? { ...changed, readCount: Math.max(changed.readCount, stored.readCount) }
    : stored;
}

/** Returns the window's messages with `changed` applied. Unaffected messages keep their identity. */
export function mergeMessages(window: MessageWindow, changed: MessageData[]): MessageData[] {
  if (changed.length === 0) {
    return window.messages;
  }
  const changedById = new Map(changed.map((message) => [message.id, message]));
  const addedById = new Map(changedById);
  window.messages.forEach((message) => addedById.delete(message.id));
  const added = [...addedById.values()].filter(({ sequence }) =>
    containsSequence(window, sequence),
  );
  return [...window.messages, ...added]
    .map((message) => selectNewerMessage(message, changedById.get(message.id)))
    .map((message) => refreshQuote(message, changedById.get(message.replyTo?.id ?? '')))
    .sort((a, b) => a.sequence - b.sequence);
}

export function buildHistoryQuery({ messages }: MessageWindow, request: PageRequest) {
  switch (request) {
    case 'older':
      return { beforeSequence: messages[0]?.sequence };
    case 'newer':
      return { afterSequence: messages.at(-1)?.sequence };
    case 'latest':
      return {};
    default:
      return request;
  }
}

export function addPage(
  window: MessageWindow,
  request: PageRequest,
  { items, hasOlder, hasNewer }: HistoryPage,
): MessageWindow {
  if (request !== 'older' && request !== 'newer') {
    return { messages: items, hasOlder, hasNewer };
  }
  return {
    messages: mergeMessages({ ...window, hasOlder: false, hasNewer: false }, items),
    hasOlder: request === 'older' ? hasOlder : window.hasOlder,
    hasNewer: request === 'newer' ? hasNewer : window.hasNewer,
  };
}
