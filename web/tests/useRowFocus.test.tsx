import type { ChatRow } from '@engawa/core/chat/rows';
import { fireEvent, render, renderHook, screen } from '@testing-library/react';
import { expect, test } from 'vitest';

import { useRowFocus } from '@/hooks/chat/useRowFocus';

test('the next message stays mounted after any number of marker rows', () => {
  const types = ['message', 'blocked', 'date', 'blocked', 'date', 'unread', 'message', 'message'];
  const rows = types.map((type, index) => ({ type, key: `row-${index}` }) as ChatRow);
  const { result } = renderHook(() => useRowFocus(rows));
  render(<article data-row-key="row-0" onFocus={result.current.handleFocus} />);

  fireEvent.focus(screen.getByRole('article'));

  expect(result.current.mountedIndexes).toEqual([0, 6]);
});
