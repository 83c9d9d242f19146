import type { MessageData } from '@engawa/core/api/generated';
import type { MenuAction } from '@engawa/core/chat/menuActions';
import type { MessageRow } from '@engawa/core/chat/rows';
import { createContext, use } from 'react';

export interface MenuRequest {
  row: MessageRow;
  /** In viewport coordinates: the pointer, a button, or for a long press the message. */
  anchor: DOMRect;
  variant: 'full' | 'longPress' | 'reactionsOnly';
}

export interface DialogRequest {
  row: MessageRow;
  type: Exclude<MenuAction, 'reply' | 'edit' | 'copy'> | 'emoji';
}

/** The identity is stable, so that it does not render the memoized rows. */
export interface MessageActions {
  openMenu: (request: MenuRequest) => void;
  openDialog: (request: DialogRequest) => void;
  startReply: (message: MessageData) => void;
  startEdit: (message: MessageData) => void;
  toggleReaction: (message: MessageData, emoji: string) => void;
  deleteMessage: (message: MessageData) => void;
  jumpToMessage: (sequence: number) => void;
  isReadOnly: boolean;
  ownProfileId: string;
}

export const MessageActionsContext = createContext<MessageActions | null>(null);

export function useMessageActions(): MessageActions {
  const actions = use(MessageActionsContext);
  if (!actions) throw new Error('MessageActionsContext is null: render inside ChatPane');
  return actions;
}
