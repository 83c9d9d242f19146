import { FETCH_ONCE } from '../api/baseApi';
import { toAppError } from '../api/errors';
import { api } from '../api/generated';
import { receiveGroupList, selectGroups, setGroupListError } from '../groups/groupsSlice';
import { selectIsForeground, selectIsOnline } from '../realtime/connectionSlice';
import type { StoreAccess } from '../store/reducer';
import { endMembership } from './actions';
import { GroupSynchronizer } from './GroupSynchronizer';

const POLL_INTERVAL_MS = 30_000;

/** Synchronizes the account: its group list, its blocks and the groups that are on screen. */
export class Synchronizer {
  private readonly store: StoreAccess;
  private readonly groups = new Map<string, GroupSynchronizer>();
  private pollTimer?: ReturnType<typeof setInterval>;
  private lastFetch = Promise.resolve();
  private queuedFetch?: Promise<void>;
  private isStopped = false;

  constructor(store: StoreAccess) {
    this.store = store;
  }

  getGroup(groupId: string): GroupSynchronizer {
    const group = this.groups.get(groupId) ?? new GroupSynchronizer(groupId, this.store);
    this.groups.set(groupId, group);
    return group;
  }

  async synchronizeAccount(): Promise<void> {
    await Promise.all([this.queueListFetch(), this.synchronizeObservedGroups()]);
  }

  /** Polling finds a lost event that no later event reveals as a gap. */
  startPolling(): void {
    this.pollTimer = setInterval(() => {
      const state = this.store.getState();
      if (selectIsOnline(state) && selectIsForeground(state)) {
        void this.synchronizeObservedGroups();
      }
    }, POLL_INTERVAL_MS);
  }

  stopTimers(): void {
    this.isStopped = true;
    clearInterval(this.pollTimer);
    this.groups.forEach((group) => group.stopTimers());
  }

  private async synchronizeObservedGroups(): Promise<void> {
    const observed = [...this.groups.values()].filter((group) => group.observerCount > 0);
    await Promise.all(observed.map((group) => group.synchronizeGroup()));
  }

  /** Waits for the request in flight. RTK Query would reuse it, although it can be outdated. */
  private queueListFetch(): Promise<void> {
    this.queuedFetch ??= this.lastFetch.then(async () => {
      this.queuedFetch = undefined;
      if (!this.isStopped) {
        await this.fetchGroupList();
      }
    });
    this.lastFetch = this.queuedFetch;
    return this.queuedFetch;
  }

  /** A group that is joined or left while the request is in flight keeps its newer state. */
  private async fetchGroupList(): Promise<void> {
    const { dispatch, getState } = this.store;
    const listCachedIds = () => selectGroups(getState()).map((group) => group.id);
    const idsBefore = listCachedIds();
    dispatch(setGroupListError(null));
    try {
      const page = await dispatch(
        api.endpoints.listGroups.initiate(undefined, FETCH_ONCE),
      ).unwrap();
      const idsAfter = listCachedIds();
      const groups = page.items.filter(
        ({ id }) => idsAfter.includes(id) || !idsBefore.includes(id),
      );
      dispatch(
        receiveGroupList({ groups, clockOffsetMs: Date.parse(page.serverTime) - Date.now() }),
      );
      idsBefore
        .filter((groupId) => !page.items.some(({ id }) => id === groupId))
        .forEach((groupId) => dispatch(endMembership({ groupId, reason: 'unknown' })));
    } catch (error) {
      dispatch(setGroupListError(toAppError(error)));
    }
  }
}
