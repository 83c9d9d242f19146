import { selectChat } from '../chat/chatsSlice';
import type { Draft } from '../drafts/draftsSlice';
import type { LocalMedia } from '../media/localMedia';
import { selectIsOnline } from '../realtime/connectionSlice';
import type { AppThunk, StartListening } from '../store/context';
import type { RootState } from '../store/reducer';
import { deliverEntry } from './delivery';
import {
  type OutboxEntry,
  removeOutboxEntry,
  selectOutboxEntries,
  selectOutboxEntry,
} from './outboxSlice';

function selectSendableEntries(state: RootState): OutboxEntry[] {
  return selectIsOnline(state) ? selectOutboxEntries(state).filter((entry) => !entry.error) : [];
}

/** Sends the queued messages in order, with one send in flight per group. */
function addSendingListener(startListening: StartListening): void {
  const activeSends = new Map<string, { clientId: string; controller: AbortController }>();

  const startSends = (): AppThunk => (dispatch, getState) => {
    for (const entry of selectSendableEntries(getState())) {
      if (activeSends.has(entry.groupId)) {
        continue;
      }
      const controller = new AbortController();
      const continueSending = () => {
        activeSends.delete(entry.groupId);
        dispatch(startSends());
      };
      activeSends.set(entry.groupId, { clientId: entry.clientId, controller });
      void dispatch(deliverEntry(entry, controller.signal)).then((delayMs) =>
        delayMs > 0 ? setTimeout(continueSending, delayMs) : continueSending(),
      );
    }
  };

  startListening({
    predicate: (_, state, previous) =>
      state.outbox.entries !== previous.outbox.entries || state.connection !== previous.connection,
    effect: (_, listenerApi) => {
      activeSends.forEach(({ clientId, controller }) => {
        if (!selectOutboxEntry(listenerApi.getState(), clientId)) {
          controller.abort();
        }
      });
      listenerApi.dispatch(startSends());
    },
  });
}

/** Removes an entry once its message is in the chat, even if the acknowledgement was lost. */
function addReconciliationListener(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previous) =>
      state.chats !== previous.chats && selectOutboxEntries(state).length > 0,
    effect: (_, listenerApi) => {
      for (const { groupId, clientId } of selectOutboxEntries(listenerApi.getState())) {
        const messages = selectChat(listenerApi.getState(), groupId)?.messages;
        if (messages?.some((message) => message.clientId === clientId)) {
          listenerApi.dispatch(removeOutboxEntry(clientId));
        }
      }
    },
  });
}

function listLocalMedia({ outbox, drafts }: RootState): LocalMedia[] {
  const owners: Draft[] = [...Object.values(outbox.entries), ...Object.values(drafts.entries)];
  return owners.flatMap((owner) => owner.attachments);
}

/** Deletes a local file when no draft or outbox entry refers to it any more. */
function addFileCleanupListener(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previous) =>
      state.outbox.entries !== previous.outbox.entries || state.drafts !== previous.drafts,
    effect: async (_, listenerApi) => {
      const usedIds = new Set(listLocalMedia(listenerApi.getState()).map((media) => media.fileId));
      const unused = listLocalMedia(listenerApi.getOriginalState()).filter(
        ({ fileId }) => !usedIds.has(fileId),
      );
      await Promise.allSettled(
        unused.map((media) => listenerApi.extra.mediaFiles.deleteFile(media)),
      );
    },
  });
}

export function addOutboxListeners(startListening: StartListening): void {
  addSendingListener(startListening);
  addReconciliationListener(startListening);
  addFileCleanupListener(startListening);
}
