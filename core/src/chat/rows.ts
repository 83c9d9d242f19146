// Converts a chat to the rows of its list.
import { shallowEqual } from 'react-redux';

import type { MessageData, ProfileData, QuoteData } from '../api/generated';
import type { OutboxEntry } from '../outbox/outboxSlice';
import type { Chat } from './chatsSlice';
import { applyPendingChange, type PendingChange } from './pendingChangesSlice';

const MESSAGE_GROUP_INTERVAL_MS = 5 * 60 * 1000;

interface BubbleFields {
  /** An outbox entry and the message that it becomes have the same key. */
  key: string;
  isFirstInGroup: boolean;
  quote: QuoteData | null;
  quoteSender: ProfileData | undefined;
  isQuoteBlocked: boolean;
}

export interface MessageRow extends BubbleFields {
  type: 'message';
  /** Includes this client's pending changes. */
  message: MessageData;
  sender: ProfileData | undefined;
  isOwn: boolean;
}

export interface OutboxRow extends BubbleFields {
  type: 'outbox';
  entry: OutboxEntry;
}

export type ChatRow =
  | MessageRow
  | OutboxRow
  | { type: 'date'; key: string; createdAt: string }
  | { type: 'unread'; key: string; count: number }
  | { type: 'blocked'; key: string; count: number; lastSequence: number };

/** The unread messages at the time the chat was opened. */
export interface UnreadMarker {
  lastReadSequence: number;
  count: number;
}

export interface RowSources {
  chat: Chat;
  ownProfileId: string;
  blockedIds: ReadonlySet<string>;
  outboxEntries: OutboxEntry[];
  pendingChanges: PendingChange[];
  unreadMarker: UnreadMarker | null;
}

class RowBuilder {
  readonly rows: ChatRow[] = [];
  private readonly sources: RowSources;
  private unreadMarker: UnreadMarker | null;
  private previous = { senderId: '', time: 0 };
  private dayEndTime = 0;

  constructor(sources: RowSources) {
    const { chat, unreadMarker } = sources;
    const oldestSequence = chat.hasOlder ? (chat.messages[0]?.sequence ?? 0) : 0;
    this.sources = sources;
    this.unreadMarker =
      oldestSequence <= (unreadMarker?.lastReadSequence ?? 0) ? unreadMarker : null;
  }

  addMessage(stored: MessageData): void {
    const { chat, ownProfileId, blockedIds, pendingChanges } = this.sources;
    const message = pendingChanges.reduce(applyPendingChange, stored);
    const senderId = message.senderProfileId;
    const isOwn = senderId === ownProfileId;
    const time = this.addDateRow(message.createdAt);
    if (blockedIds.has(senderId)) {
      this.addBlockedRow(message);
      return;
    }
    if (!isOwn && !message.deletedAt) {
      this.addUnreadRow(message.sequence);
    }
    const fields = this.buildBubbleFields(senderId, time, message);
    this.rows.push({ type: 'message', message, sender: chat.profiles[senderId], isOwn, ...fields });
  }

  addOutboxEntry(entry: OutboxEntry): void {
    const time = this.addDateRow(entry.createdAt);
    const fields = this.buildBubbleFields(this.sources.ownProfileId, time, entry);
    this.rows.push({ type: 'outbox', entry, ...fields });
  }

  /** Adds a separator if `createdAt` is on a later local day, and returns its parsed time. */
  private addDateRow(createdAt: string): number {
    const time = Date.parse(createdAt);
    if (time >= this.dayEndTime) {
      this.dayEndTime = new Date(time).setHours(24, 0, 0, 0);
      // The key follows the day's first loaded message, so a list never anchors to a moving row.
      this.rows.push({ type: 'date', key: `date:${createdAt}`, createdAt });
    }
    return time;
  }

  private addUnreadRow(sequence: number): void {
    if (this.unreadMarker && sequence > this.unreadMarker.lastReadSequence) {
      this.rows.push({ type: 'unread', key: 'unread', count: this.unreadMarker.count });
      this.unreadMarker = null;
    }
  }

  private addBlockedRow({ id, sequence }: MessageData): void {
    const lastRow = this.rows.at(-1);
    if (lastRow?.type === 'blocked') {
      lastRow.count += 1;
      lastRow.lastSequence = sequence;
    } else {
      this.rows.push({ type: 'blocked', key: `blocked:${id}`, count: 1, lastSequence: sequence });
    }
  }

  private buildBubbleFields(
    senderId: string,
    time: number,
    { clientId, replyTo }: MessageData | OutboxEntry,
  ): BubbleFields {
    const lastType = this.rows.at(-1)?.type;
    const continuesGroup =
      (lastType === 'message' || lastType === 'outbox') &&
      this.previous.senderId === senderId &&
      time - this.previous.time <= MESSAGE_GROUP_INTERVAL_MS;
    this.previous = { senderId, time };
    const quotedId = replyTo?.senderProfileId ?? '';
    return {
      key: `${senderId}:${clientId}`,
      isFirstInGroup: !continuesGroup,
      quote: replyTo,
      quoteSender: this.sources.chat.profiles[quotedId],
      isQuoteBlocked: this.sources.blockedIds.has(quotedId),
    };
  }
}

export function buildChatRows(sources: RowSources): ChatRow[] {
  const { messages } = sources.chat;
  const builder = new RowBuilder(sources);
  messages.forEach((message) => builder.addMessage(message));
  // Also with `hasNewer`, because the latest messages cannot be loaded offline.
  sources.outboxEntries
    .filter(({ clientId }) => !messages.some((message) => message.clientId === clientId))
    .forEach((entry) => builder.addOutboxEntry(entry));
  return builder.rows;
}

/** Replaces each unchanged row with its previous object, so that a memoized row does not render. */
export function reuseUnchangedRows(previousRows: ChatRow[], rows: ChatRow[]): ChatRow[] {
  const previousByKey = new Map(previousRows.map((row) => [row.key, row]));
  return rows.map((row) => {
    const previous = previousByKey.get(row.key);
    return previous && shallowEqual(previous, row) ? previous : row;
  });
}

/** The sequence of the row's last message, or 0 for a row without a stored message. */
export function getRowSequence(row: ChatRow): number {
  if (row.type === 'message') {
    return row.message.sequence;
  }
  return row.type === 'blocked' ? row.lastSequence : 0;
}
