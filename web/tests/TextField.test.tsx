import { fireEvent, screen } from '@testing-library/react';
import { expect, test, vi } from 'vitest';

import { TextField } from '@/components/ui/TextField';

import { renderWithProviders } from './renderWithProviders';

function renderField(props = {}) {
  renderWithProviders(<TextField label="Name" onChange={vi.fn()} {...props} />);
  return screen.getByLabelText('Name');
}

test.each([
  ['during a composition', { isComposing: true }],
  ['that ends a composition in Safari', { keyCode: 229 }],
])('prevents submission by an Enter %s', (_, eventProperties) => {
  const isDefaultAllowed = fireEvent.keyDown(renderField(), { key: 'Enter', ...eventProperties });

  expect(isDefaultAllowed).toBe(false);
});

test('allows submission by an ordinary Enter', () => {
  const isDefaultAllowed = fireEvent.keyDown(renderField(), { key: 'Enter', keyCode: 13 });

  expect(isDefaultAllowed).toBe(true);
});

test('counts the code points of the trimmed value', () => {
  renderField({ counter: { fieldName: 'displayName', value: '\u3000𠮷田🍵 ' } });

  expect(screen.queryByText('3/30')).not.toBeNull();
});

test('describes the field by its error instead of its hint', () => {
  renderField({ hint: 'Shown to members', error: 'Enter a name' });

  expect(screen.queryByRole('textbox', { description: 'Enter a name' })).not.toBeNull();
});
