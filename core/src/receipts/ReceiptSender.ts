import { isTransientError, toAppError } from '../api/errors';
import { api } from '../api/generated';
import { LIMITS } from '../api/limits.generated';
import type { Connection } from '../realtime/Connection';
import { selectIsOnline } from '../realtime/connectionSlice';
import type { StoreAccess } from '../store/reducer';

const FLUSH_INTERVAL_MS = 1000;

function isRetryable(error: unknown): boolean {
  return isTransientError(toAppError(error));
}

/** Sends read receipts and read cursors once a second, and holds them while offline. */
export class ReceiptSender {
  private readonly store: StoreAccess;
  private readonly connection: Connection;
  private messageIdsByGroup = new Map<string, string[]>();
  private cursorByGroup = new Map<string, number>();
  private flushTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(store: StoreAccess, connection: Connection) {
    this.store = store;
    this.connection = connection;
  }

  queueReceipts(groupId: string, messageIds: string[]): void {
    const queuedIds = this.messageIdsByGroup.get(groupId) ?? [];
    this.messageIdsByGroup.set(groupId, [...queuedIds, ...messageIds]);
    this.scheduleFlush();
  }

  queueReadCursor(groupId: string, sequence: number): void {
    this.cursorByGroup.set(groupId, Math.max(sequence, this.cursorByGroup.get(groupId) ?? 0));
    this.scheduleFlush();
  }

  stopTimers(): void {
    this.isStopped = true;
    clearTimeout(this.flushTimer);
  }

  private scheduleFlush(): void {
    if (!this.isStopped) {
      this.flushTimer ??= setTimeout(() => this.flushQueues(), FLUSH_INTERVAL_MS);
    }
  }

  private flushQueues(): void {
    this.flushTimer = undefined;
    if (!selectIsOnline(this.store.getState())) {
      this.scheduleFlush();
      return;
    }
    const { messageIdsByGroup, cursorByGroup } = this;
    this.messageIdsByGroup = new Map();
    this.cursorByGroup = new Map();
    messageIdsByGroup.forEach((messageIds, groupId) => this.sendReceipts(groupId, messageIds));
    cursorByGroup.forEach((sequence, groupId) => this.sendReadCursor(groupId, sequence));
  }

  private sendReceipts(groupId: string, queuedIds: string[]): void {
    for (let start = 0; start < queuedIds.length; start += LIMITS.receiptBatchSize) {
      const messageIds = queuedIds.slice(start, start + LIMITS.receiptBatchSize);
      this.connection
        .emitEvent('receipt:read', { groupId, messageIds })
        .catch((error) => isRetryable(error) && this.queueReceipts(groupId, messageIds));
    }
  }

  private sendReadCursor(groupId: string, sequence: number): void {
    const request = { groupId, readCursorUpdate: { sequence } };
    this.store
      .dispatch(api.endpoints.updateReadCursor.initiate(request, { track: false }))
      .unwrap()
      .catch((error) => isRetryable(error) && this.queueReadCursor(groupId, sequence));
  }
}
