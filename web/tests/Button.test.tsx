import { render, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';

import { Button } from '@/components/ui/Button';

test('a pending button ignores a click', async () => {
  const onClick = vi.fn();
  render(<Button label="Save" isPending onClick={onClick} />);

  await userEvent.click(screen.getByRole('button', { name: 'Save' }));

  expect(onClick).not.toHaveBeenCalled();
});

test.each([
  { isPending: false, submitCount: 1 },
  { isPending: true, submitCount: 0 },
])(
  'Enter submits $submitCount times if isPending is $isPending',
  async ({ isPending, submitCount }) => {
    const onSubmit = vi.fn((event) => event.preventDefault());
    render(
      <form onSubmit={onSubmit}>
        <input />
        <Button type="submit" label="Save" isPending={isPending} />
      </form>,
    );

    await userEvent.type(screen.getByRole('textbox'), '{Enter}');

    expect(onSubmit).toHaveBeenCalledTimes(submitCount);
  },
);
