import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';

import { TextField } from '@/components/forms/TextField';
import { AlertDialog } from '@/components/modals/AlertDialog';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { PermissionSheet } from '@/components/modals/PermissionSheet';
import { SheetAction } from '@/components/modals/SheetAction';
import { AppButton } from '@/components/ui/AppButton';
import { usePermission } from '@/hooks/usePermission';

import { changeAppState, pressHardwareBack } from '../support/deviceEvents';
import { renderWithProviders } from '../support/render';
import { pressButton } from '../support/userActions';

describe('ModalSheet', () => {
  function MemberActions() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <AppButton label="Open" onPress={() => setIsOpen(true)} />
        <ModalSheet isOpen={isOpen} title="Haruka" onClose={() => setIsOpen(false)}>
          <TextField label="Details" />
          <SheetAction title="Block" onPress={() => setIsOpen(false)} />
        </ModalSheet>
      </>
    );
  }

  beforeEach(async () => {
    await renderWithProviders(<MemberActions />);
    await pressButton('Open');
  });

  test('hides the screen behind it from screen readers', () => {
    expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen();
  });

  test('closes on the hardware back button', async () => {
    await screen.findByText('Haruka');

    await pressHardwareBack();

    expect(screen.queryByText('Haruka')).not.toBeOnTheScreen();
  });

  test('unmounts its content after closing', async () => {
    fireEvent.press(screen.getByText('Block'));

    await waitFor(() =>
      expect(screen.queryByText('Haruka', { includeHiddenElements: true })).not.toBeOnTheScreen(),
    );
  });

  test('opens again after closing', async () => {
    await pressButton('Block');
    await pressButton('Open');

    expect(screen.getByText('Haruka')).toBeOnTheScreen();
  });

  test('accepts text in a field', async () => {
    await userEvent.paste(screen.getByLabelText('Details'), 'Spam');

    expect(screen.getByLabelText('Details')).toHaveDisplayValue('Spam');
  });
});

describe('AlertDialog', () => {
  async function renderDialog(props = {}) {
    const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
    await renderWithProviders(
      <AlertDialog
        isOpen
        title="Leave?"
        message="You can rejoin."
        confirmLabel="Leave"
        {...handlers}
        {...props}
      />,
    );
    return handlers;
  }

  test.each([
    ['Leave', 'onConfirm'],
    ['Cancel', 'onClose'],
  ])('the %s button calls %s', async (label, handlerName) => {
    const handlers = await renderDialog();

    await pressButton(label);

    expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
  });

  test('scrolls its text without its buttons', async () => {
    await renderDialog();

    const scrollView = within(screen.getByTestId('dialogText'));

    expect(scrollView.getByText('Leave?')).toBeOnTheScreen();
    expect(scrollView.queryAllByRole('button')).toHaveLength(0);
  });

  test('closes on the hardware back button', async () => {
    const { onClose } = await renderDialog();

    await pressHardwareBack();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('cannot be dismissed while pending', async () => {
    const { onClose } = await renderDialog({ isPending: true });

    await pressButton('Cancel');
    await pressHardwareBack();

    expect(onClose).not.toHaveBeenCalled();
  });

  test('shows the error of a failed action', async () => {
    await renderDialog({ error: 'Check your connection.' });

    expect(screen.getByRole('alert')).toHaveTextContent('Check your connection.');
  });
});

describe('PermissionSheet', () => {
  function ScanButton({ onResult }) {
    const { requestPermission, sheetProps } = usePermission('camera');
    return (
      <>
        <AppButton label="Scan" onPress={() => requestPermission().then(onResult)} />
        <PermissionSheet {...sheetProps} />
      </>
    );
  }

  async function requestCamera(status, language = 'en') {
    const onResult = jest.fn();
    const { services } = await renderWithProviders(<ScanButton onResult={onResult} />, {
      language,
    });
    services.permissions.statuses.camera = status;
    await pressButton('Scan');
    return { onResult, permissions: services.permissions };
  }

  test('stays closed when access is granted', async () => {
    const { onResult } = await requestCamera('granted');

    expect(onResult).toHaveBeenCalledWith(true);
    expect(screen.queryByText('Turn on the camera')).not.toBeOnTheScreen();
  });

  test('explains a denial in the interface language', async () => {
    await requestCamera('denied', 'zh-Hant');

    expect(await screen.findByText('允許 Engawa 使用「相機」')).toBeOnTheScreen();
  });

  test('opens the system settings', async () => {
    const { permissions } = await requestCamera('denied');

    await pressButton('Open Settings');

    expect(permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  test('stays open when the user returns without granting access', async () => {
    await requestCamera('denied');

    await changeAppState('active');

    expect(screen.getByText('Turn on the camera')).toBeOnTheScreen();
  });

  test('closes when the user returns after granting access', async () => {
    const { permissions } = await requestCamera('denied');

    permissions.statuses.camera = 'granted';
    await changeAppState('active');

    expect(screen.queryByText('Turn on the camera')).not.toBeOnTheScreen();
  });
});
