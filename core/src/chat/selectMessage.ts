import type { RootState } from '../store/reducer';
import { selectChat } from './chatsSlice';

/** Returns undefined for a message outside the loaded range. */
export function selectMessage(state: RootState, groupId: string, messageId: string) {
  return selectChat(state, groupId)?.messages.findLast(({ id }) => id === messageId);
}
