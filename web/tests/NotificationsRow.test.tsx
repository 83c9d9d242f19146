import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { afterEach, expect, test, vi } from 'vitest';

import { NotificationsRow } from '@/components/notifications/NotificationsRow';
import { getNotificationStatus } from '@/services/browserNotifications';

import { renderWithProviders } from './renderWithProviders';

afterEach(() => {
  vi.unstubAllGlobals();
});

function stubNotification(permission: NotificationPermission, { hasWorker = true } = {}) {
  const notificationApi = {
    permission: 'default',
    requestPermission: async () => (notificationApi.permission = permission),
  };
  const registration = { active: { postMessage: vi.fn() } };
  const serviceWorker = {
    ready: Promise.resolve(registration),
    getRegistration: async () => (hasWorker ? registration : undefined),
  };
  vi.stubGlobal('Notification', notificationApi);
  vi.stubGlobal('navigator', { serviceWorker });
}

const renderRow = () => renderWithProviders(<NotificationsRow groupId="go-club" />);
const clickSwitch = () => userEvent.click(screen.getByRole('switch'));

test('switches notifications on for its group only', async () => {
  stubNotification('granted');
  renderRow();

  await clickSwitch();

  expect(screen.getByRole('switch').ariaChecked).toBe('true');
  expect(['go-club', 'choir'].map(getNotificationStatus)).toEqual(['on', 'off']);
});

test('switches them off again', async () => {
  stubNotification('granted');
  renderRow();

  await clickSwitch();
  await clickSwitch();

  expect(getNotificationStatus('go-club')).toBe('off');
});

test('explains a denied permission', async () => {
  stubNotification('denied');
  renderRow();

  await clickSwitch();

  expect(screen.queryByText(/Blocked by this browser/)).not.toBeNull();
});

test('explains a browser that grants the permission but has no service worker', async () => {
  stubNotification('granted', { hasWorker: false });
  renderRow();

  await clickSwitch();

  expect(screen.queryByText(/This browser can’t show them/)).not.toBeNull();
  expect(getNotificationStatus('go-club')).toBe('off');
});

test('is disabled in a browser without the Notification API', () => {
  renderRow();

  expect(screen.getByRole<HTMLButtonElement>('switch').disabled).toBe(true);
});
