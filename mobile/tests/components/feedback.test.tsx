import { act, screen } from '@testing-library/react-native';

import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { useSnackbar } from '@/hooks/useSnackbar';

import { renderWithProviders } from '../support/render';
import { pressButton } from '../support/userActions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Snackbar', () => {
  function UnblockButton({ onUndo }) {
    const { showSnackbar } = useSnackbar();
    const content = { message: 'Tom is unblocked', action: { label: 'Undo', onPress: onUndo } };
    return <AppButton label="Unblock" onPress={() => showSnackbar(content)} />;
  }

  test('disappears after its duration', async () => {
    await renderWithProviders(<UnblockButton onUndo={jest.fn()} />);
    await pressButton('Unblock');
    await screen.findByText('Tom is unblocked');

    act(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByText('Tom is unblocked')).not.toBeOnTheScreen();
  });

  test('runs its action and closes', async () => {
    const onUndo = jest.fn();
    await renderWithProviders(<UnblockButton onUndo={onUndo} />);
    await pressButton('Unblock');

    await pressButton('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Tom is unblocked')).not.toBeOnTheScreen();
  });
});

test('ListSkeleton appears only after its delay', async () => {
  await renderWithProviders(<ListSkeleton />);
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(200));

  expect(screen.getByRole('progressbar', { name: 'Loading…' })).toBeOnTheScreen();
});

describe('a render error', () => {
  const error = new Error('render failed');
  const Content = jest.fn();

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    Content.mockImplementation(() => {
      throw error;
    });
  });
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('is sent to the crash reporter', async () => {
    const { services } = await renderWithProviders(<Content />);

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  });

  test('shows a localized screen whose button renders the app again', async () => {
    const { i18n } = await renderWithProviders(<Content />, { language: 'ja' });
    Content.mockReturnValue(<AppText>Groups</AppText>);

    await pressButton(i18n.t('common.renderError.action'));

    expect(screen.getByText('Groups')).toBeOnTheScreen();
  });
});
