import { FETCH_ONCE } from '../api/baseApi';
import { isTransientError, toAppError } from '../api/errors';
import { api } from '../api/generated';
import { receivePage, selectChat, setSyncError } from '../chat/chatsSlice';
import { buildHistoryQuery, type PageRequest } from '../chat/messageWindow';
import { selectGroup, selectMembershipEndReason } from '../groups/groupsSlice';
import { recomputeSummary, summarizeChange } from '../groups/summary';
import { selectIsOnline } from '../realtime/connectionSlice';
import { getReadCountRange } from '../receipts/readCountRange';
import type { StoreAccess } from '../store/reducer';
import { applyChange, type GroupChange, receiveChanges, receiveSnapshot } from './actions';

const GAP_TIMEOUT_MS = 200;
const MIN_SYNC_INTERVAL_MS = 1000;
const MAX_REPLAYED_REVISIONS = 1000;

/**
 * Keeps one group's cache equal to the server, although events can be lost, repeated or reordered.
 *
 * Changes are applied strictly in revision order. Requests run one at a time, and changes wait
 * while one is in flight, so a response never overwrites or misses a newer event. A response that
 * was in flight when the membership ended is discarded.
 */
export class GroupSynchronizer {
  /** The number of mounted screens that show the group. */
  observerCount = 0;

  private readonly groupId: string;
  private readonly store: StoreAccess;
  private readonly bufferedChanges = new Map<number, GroupChange>();
  private lastRequest: Promise<unknown> = Promise.resolve();
  private pendingRequestCount = 0;
  private queuedSync?: Promise<void>;
  private syncTimer?: ReturnType<typeof setTimeout>;
  private lastSyncTime = -Infinity;
  private visibleSequence?: number;
  private isStale = false;
  private isStopped = false;

  constructor(groupId: string, store: StoreAccess) {
    this.groupId = groupId;
    this.store = store;
  }

  /** Synchronizes now and periodically, until the returned function is called. */
  observeGroup(): () => void {
    this.observerCount += 1;
    void this.synchronizeGroup();
    return () => {
      this.observerCount -= 1;
    };
  }

  /** `sequence` belongs to the newest message on screen. */
  setVisibleSequence(sequence: number): void {
    this.visibleSequence = sequence;
  }

  receiveChange(change: GroupChange): void {
    this.bufferedChanges.set(change.revision, change);
    this.applyBufferedChanges();
  }

  /** Loads the group, or what changed in it. A failure is stored as its sync error. */
  synchronizeGroup(): Promise<void> {
    this.queuedSync ??= this.enqueueRequest(async () => {
      this.queuedSync = undefined;
      this.isStale = false;
      this.lastSyncTime = performance.now();
      try {
        await this.fetchChanges();
      } catch (cause) {
        const error = toAppError(cause);
        this.bufferedChanges.clear();
        this.isStale = isTransientError(error);
        this.store.dispatch(setSyncError({ groupId: this.groupId, error }));
      }
    });
    return this.queuedSync;
  }

  loadPage(request: PageRequest): Promise<void> {
    const { groupId, store } = this;
    return this.enqueueRequest(async () => {
      const chat = this.getChat();
      if (chat) {
        const query = { groupId, ...buildHistoryQuery(chat, request) };
        const page = await store
          .dispatch(api.endpoints.listMessages.initiate(query, FETCH_ONCE))
          .unwrap();
        store.dispatch(receivePage({ groupId, request, page }));
      }
    });
  }

  /** Updates the preview and unread count from the cache, or else from the server. */
  refreshSummary(): void {
    this.isStale ||= !recomputeSummary(this.store, this.groupId);
    this.scheduleSync();
  }

  stopTimers(): void {
    this.isStopped = true;
    clearTimeout(this.syncTimer);
  }

  private getChat() {
    return selectChat(this.store.getState(), this.groupId);
  }

  private hasMembershipEnded(): boolean {
    return selectMembershipEndReason(this.store.getState(), this.groupId) !== undefined;
  }

  private enqueueRequest(sendRequest: () => Promise<void>): Promise<void> {
    this.pendingRequestCount += 1;
    const request = this.lastRequest.then(sendRequest, sendRequest).finally(() => {
      this.pendingRequestCount -= 1;
      this.applyBufferedChanges();
    });
    this.lastRequest = request;
    return request;
  }

  private async fetchSnapshot(): Promise<void> {
    const { dispatch } = this.store;
    const { getGroup, listMembers, listMessages } = api.endpoints;
    const query = { groupId: this.groupId };
    const isRejoining = this.hasMembershipEnded();
    const group = await dispatch(getGroup.initiate(query, FETCH_ONCE)).unwrap();
    const [members, page] = await Promise.all([
      dispatch(listMembers.initiate(query, FETCH_ONCE)).unwrap(),
      dispatch(listMessages.initiate(query, FETCH_ONCE)).unwrap(),
    ]);
    if (isRejoining || !this.hasMembershipEnded()) {
      dispatch(receiveSnapshot({ group, profiles: members.items, page }));
    }
  }

  private async fetchChanges(): Promise<void> {
    const chat = this.getChat();
    if (!chat) {
      return this.fetchSnapshot();
    }
    const query = {
      groupId: this.groupId,
      afterRevision: chat.revision,
      ...getReadCountRange(chat.messages, this.visibleSequence),
    };
    const changes = await this.store
      .dispatch(api.endpoints.listChanges.initiate(query, FETCH_ONCE))
      .unwrap();
    if (this.hasMembershipEnded()) {
      return;
    }
    // The count is negative after the server is restored from a backup.
    const missedCount = changes.group.revision - chat.revision;
    if (missedCount < 0 || missedCount > MAX_REPLAYED_REVISIONS) {
      return this.fetchSnapshot();
    }
    this.store.dispatch(receiveChanges(changes));
    if (changes.hasMore) {
      await this.fetchChanges();
    }
  }

  private applyBufferedChanges(): void {
    if (this.pendingRequestCount > 0) {
      return;
    }
    const changes = [...this.bufferedChanges.values()].sort((a, b) => a.revision - b.revision);
    for (const change of changes) {
      const chat = this.getChat();
      if (!chat || change.revision > chat.revision + 1) {
        break;
      }
      this.bufferedChanges.delete(change.revision);
      if (change.revision > chat.revision) {
        this.applyNextChange(change);
      }
    }
    this.scheduleSync();
  }

  private applyNextChange(change: GroupChange): void {
    // The group list is fetched separately, so the summary can be ahead of the chat.
    const summaryRevision = selectGroup(this.store.getState(), this.groupId)?.revision ?? 0;
    this.store.dispatch(applyChange(change));
    if (change.revision > summaryRevision && !summarizeChange(this.store, change)) {
      this.isStale = true;
    }
  }

  /** Synchronizes soon if a gap or a failure remains, and cancels that once none does. */
  private scheduleSync(): void {
    const needsSync = this.isStale || this.bufferedChanges.size > 0;
    if (!needsSync || this.isStopped || !selectIsOnline(this.store.getState())) {
      clearTimeout(this.syncTimer);
      this.syncTimer = undefined;
      return;
    }
    const throttleMs = this.lastSyncTime + MIN_SYNC_INTERVAL_MS - performance.now();
    this.syncTimer ??= setTimeout(
      () => {
        this.syncTimer = undefined;
        void this.synchronizeGroup();
      },
      Math.max(GAP_TIMEOUT_MS, throttleMs),
    );
  }
}
