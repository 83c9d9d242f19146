import type { ChatRow } from '@engawa/core/chat/rows';
import { useState, type FocusEvent, type KeyboardEvent } from 'react';

import { findClosestTarget } from '@/utils/eventTargets';
import { focusMessageField } from '@/utils/messageField';

// A date separator and the unread divider can lie between two messages.
const MOUNTED_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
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

/** Moves the focus between messages with the arrow keys. Its row and neighbours stay mounted. */
export function useRowFocus(rows: ChatRow[]) {
  const [focusedKey, setFocusedKey] = useState<string>();
  const focusedIndex = focusedKey ? rows.findIndex((row) => row.key === focusedKey) : -1;
  const offsets = focusedIndex < 0 ? [] : MOUNTED_OFFSETS;
  return {
    mountedIndexes: offsets.map((offset) => focusedIndex + offset).filter((index) => index in rows),
    handleFocus: (event: FocusEvent) =>
      setFocusedKey(findClosestTarget(event, 'article')?.dataset.rowKey),
    handleKeyDown,
  };
}
