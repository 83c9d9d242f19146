import type { MediaItemData, MessageData } from '../api/generated';

export function listMediaItems(message: MessageData): MediaItemData[] {
  const { id: messageId, sequence, senderProfileId, createdAt } = message;
  const messageFields = { messageId, sequence, senderProfileId, createdAt };
  return message.attachments.map((attachment) => ({ ...attachment, ...messageFields }));
}

/** Updates the items of `message`. A deleted one becomes unavailable, so no index changes. */
export function updateMediaItems(items: MediaItemData[], message: MessageData): MediaItemData[] {
  if (!items.some((item) => item.messageId === message.id)) {
    return items;
  }
  return items.map((item) => {
    if (item.messageId !== message.id) {
      return item;
    }
    const attachment = message.attachments.find(({ id }) => id === item.id);
    return { ...item, ...(attachment ?? { status: 'unavailable' }) };
  });
}
