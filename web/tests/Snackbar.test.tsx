import { act, fireEvent, screen } from '@testing-library/react';
import { useEffect } from 'react';
import { beforeEach, expect, test, vi } from 'vitest';

import { useSnackbar } from '@/components/ui/Snackbar';

import { renderWithProviders } from './renderWithProviders';

function SnackbarTrigger({ message, action }) {
  const { showSnackbar } = useSnackbar();
  useEffect(() => showSnackbar({ message, action }), [message, action, showSnackbar]);
  return null;
}

function advanceTime(durationMs) {
  act(() => vi.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  vi.useFakeTimers();
});

test('hides the message after 4 seconds', () => {
  renderWithProviders(<SnackbarTrigger message="Saved" />);

  advanceTime(3999);
  expect(screen.queryByText('Saved')).not.toBeNull();
  advanceTime(1);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a new message restarts the timeout', () => {
  const { rerender } = renderWithProviders(<SnackbarTrigger message="Saved" />);
  advanceTime(3000);

  rerender(<SnackbarTrigger message="Copied" />);
  advanceTime(3000);

  expect(screen.queryByText('Copied')).not.toBeNull();
});

test('stays visible while its action has the focus', () => {
  renderWithProviders(
    <SnackbarTrigger message="Saved" action={{ label: 'Undo', onClick: vi.fn() }} />,
  );

  fireEvent.focus(screen.getByRole('button', { name: 'Undo' }));
  advanceTime(10_000);

  expect(screen.queryByText('Saved')).not.toBeNull();
});

test('a message that replaces a focused action is hidden after the timeout', () => {
  const { rerender } = renderWithProviders(
    <SnackbarTrigger message="Saved" action={{ label: 'Undo', onClick: vi.fn() }} />,
  );
  fireEvent.focus(screen.getByRole('button', { name: 'Undo' }));

  rerender(<SnackbarTrigger message="Copied" />);
  advanceTime(4000);

  expect(screen.queryByText('Copied')).toBeNull();
});
