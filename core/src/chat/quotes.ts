import type { UnknownAction } from '@reduxjs/toolkit';

import type { MessageData } from '../api/generated';
import { applyChange, receiveChanges } from '../sync/actions';
import { refreshQuote } from './messageWindow';

function listChangedMessages(action: UnknownAction): MessageData[] {
  if (applyChange.match(action) && action.payload.type === 'message') {
    return [action.payload.message];
  }
  return receiveChanges.match(action) ? action.payload.messages : [];
}

/** In a reducer, applies the edits and deletions in `action` to the quotes in `replies`. */
export function updateQuotes(replies: Pick<MessageData, 'replyTo'>[], action: UnknownAction): void {
  for (const message of listChangedMessages(action)) {
    for (const reply of replies.filter(({ replyTo }) => replyTo?.id === message.id)) {
      reply.replyTo = refreshQuote(reply, message).replyTo;
    }
  }
}
