import type { ChatRow } from '@engawa/core/chat/rows';
import { useState, type FocusEvent, type KeyboardEvent } from 'react';

import { findClosestTarget } from '@/utils/eventTargets';
import { focusMessageField } from '@/utils/messageField';

const INDEX_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

function moveFocus(event: KeyboardEvent, step: number): void {
  const articles = [...event.currentTarget.querySelectorAll('article')];
  const current = findClosestTarget(event, 'article');
  const listBottom = event.currentTarget.getBoundingClientRect().bottom;
  const next = current
    ? articles[articles.indexOf(current) + step]
    : articles.filter((article) => article.getBoundingClientRect().top < listBottom).at(-1);
  next?.focus({ preventScroll: true });
  next?.scrollIntoView({ block: 'nearest' });
}

function handleKeyDown(event: KeyboardEvent): void {
  if (findClosestTarget(event, 'dialog')) return;
  const step = INDEX_STEPS[event.key];
  if (step) {
    event.preventDefault();
    moveFocus(event, step);
  } else if (event.key === 'Escape') {
    focusMessageField();
  }
}

/** Returns the indexes of the focused message and its adjacent messages, skipping marker rows. */
function listMountedIndexes(rows: ChatRow[], focusedKey: string): number[] {
  const messageIndexes = rows.flatMap(({ type }, index) =>
    type === 'message' || type === 'outbox' ? index : [],
  );
  const position = messageIndexes.findIndex((index) => rows[index]?.key === focusedKey);
  return position < 0 ? [] : messageIndexes.slice(Math.max(position - 1, 0), position + 2);
}

/** Moves the focus between messages with the arrow keys. */
export function useRowFocus(rows: ChatRow[]) {
  const [focusedKey, setFocusedKey] = useState<string>();
  return {
    mountedIndexes: focusedKey ? listMountedIndexes(rows, focusedKey) : [],
    handleFocus: (event: FocusEvent) =>
      setFocusedKey(findClosestTarget(event, 'article')?.dataset.rowKey),
    handleKeyDown,
  };
}
