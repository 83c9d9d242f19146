import type { GroupData, UserData } from '@engawa/core/api/generated';
import { addMember, callApi, createGroup, sendMessage } from '@engawa/test-support/clients';
import { planMeeting } from '@engawa/test-support/meetings';
import { executeSql } from '@engawa/test-support/server';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { changeAppState } from '../support/deviceEvents';
import { openChat } from '../support/navigation';
import { getServer } from '../support/server';
import { pressButton } from '../support/userActions';
import { renderConnectedApp } from './connectedApp';

/** Starts the app of Haruka, a member of Ken's group. */
async function startMemberApp() {
  const creator = await createGroup(getServer());
  const member = await addMember(creator);
  const app = await renderConnectedApp(member);
  const { notifications, permissions } = app.services;

  return {
    ...app,
    creator,
    member,
    notifications,
    listShownBodies: () => notifications.showNotification.mock.calls.map(([{ body }]) => body),
    reportPushToken: (pushToken: string) =>
      act(async () => notifications.subscribeToPushToken.mock.lastCall?.[0](pushToken)),
    async receiveMessage() {
      await act(() => sendMessage(creator, 'Room B today'));
      await screen.findByText(/Room B today/);
    },
    async denyPermission() {
      permissions.statuses.notifications = 'denied';
      await changeAppState('active');
    },
  };
}

const openSettings = () => userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
const getSwitch = () => screen.getByRole('switch');

describe('local notifications', () => {
  test('a message in a group that is not on screen is shown and counted in the badge', async () => {
    const app = await startMemberApp();

    await app.receiveMessage();

    await waitFor(() => expect(app.listShownBodies()).toEqual(['Ken: Room B today']));
    expect(app.notifications.setBadgeCount).toHaveBeenLastCalledWith(1);
  });

  test('a meeting is announced as new, and then as updated', async () => {
    const { creator, listShownBodies } = await startMemberApp();

    await act(() => planMeeting(creator, { title: 'Ladder' }));
    await waitFor(() => expect(listShownBodies()[0]).toMatch('New meeting: Ladder'));
    await act(() => planMeeting(creator, { title: 'Final' }));

    await waitFor(() => expect(listShownBodies()[1]).toMatch('Meeting updated: Final'));
  });

  test('opening a group dismisses its notifications and stops new ones', async () => {
    const app = await startMemberApp();
    await openChat();

    await app.receiveMessage();

    expect(app.notifications.dismissGroup).toHaveBeenCalledWith(app.member.groupId);
    expect(app.listShownBodies()).toEqual([]);
  });

  test('the Settings switch stops them here and on the server', async () => {
    const app = await startMemberApp();
    await openSettings();

    await userEvent.press(getSwitch());
    await waitFor(async () =>
      expect((await callApi<UserData>(app.member, 'GET', '/users/me')).notificationsEnabled).toBe(
        false,
      ),
    );
    await userEvent.press(screen.getByRole('tab', { name: 'Groups' }));
    await app.receiveMessage();

    expect(app.listShownBodies()).toEqual([]);
  });

  test('they outlast a restart and are dismissed on sign-out', async () => {
    const { notifications, restartApp } = await startMemberApp();
    await restartApp('online');
    await screen.findByText('Go Club');
    expect(notifications.dismissAll).not.toHaveBeenCalled();

    await openSettings();
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    await waitFor(() => expect(notifications.dismissAll).toHaveBeenCalled());
  });
});

describe('push', () => {
  test('the token is registered with the server', async () => {
    const { reportPushToken } = await startMemberApp();
    const query = 'SELECT token FROM push_tokens';

    await reportPushToken('device-token');

    await waitFor(async () => expect(await executeSql(getServer(), query)).toMatch('device-token'));
  });

  test('in the background a device with a token leaves a message to its push', async () => {
    const app = await startMemberApp();
    await app.reportPushToken('background-token');
    await changeAppState('background');

    await app.receiveMessage();

    expect(app.listShownBodies()).toEqual([]);
  });

  test('in the foreground a push is shown when the socket cannot deliver it', async () => {
    const { proxy, isPushShown } = await startMemberApp();
    expect(isPushShown('meeting_reminder')).toBe(true);

    proxy.setMode('offline');

    await waitFor(() => expect(isPushShown('message')).toBe(true));
  });
});

describe('taps', () => {
  test('a reminder opens the meeting', async () => {
    const { creator, notifications } = await startMemberApp();
    const { groupId } = await act(() => planMeeting(creator));

    await act(async () =>
      notifications.subscribeToTaps.mock.lastCall?.[0]({ kind: 'meeting_reminder', groupId }),
    );

    expect(await screen.findByText('Are you going?')).toBeOnTheScreen();
  });

  test('a message that launched the app opens its chat', async () => {
    const { member, notifications, restartApp } = await startMemberApp();
    notifications.subscribeToTaps.mockImplementationOnce((listener) => {
      listener({ kind: 'message', groupId: member.groupId });
      return () => {};
    });

    await restartApp('online');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
    expect(notifications.dismissGroup).toHaveBeenCalledWith(member.groupId);
  });
});

describe('permission', () => {
  test('the first chat explains it before the system asks', async () => {
    const { services, denyPermission } = await startMemberApp();
    await denyPermission();

    await openChat();
    await screen.findByText('Keep up with your groups');
    expect(services.permissions.requestAccess).not.toHaveBeenCalled();
    await pressButton('Turn on notifications');

    expect(services.permissions.requestAccess).toHaveBeenCalledWith('notifications');
  });

  test('the explanation does not return after Not now', async () => {
    const { denyPermission } = await startMemberApp();
    await denyPermission();
    await openChat();

    await pressButton('Not now');
    await pressButton('Back');
    await openChat();

    expect(screen.queryByText('Keep up with your groups')).toBeNull();
  });

  test('after a denial the Settings switch is off and leads to the system settings', async () => {
    const { services, denyPermission } = await startMemberApp();
    await denyPermission();
    await openSettings();
    expect(getSwitch()).not.toBeChecked();

    await userEvent.press(getSwitch());
    await pressButton('Open Settings');

    expect(services.permissions.openSettings).toHaveBeenCalled();
  });
});

describe('mute switch', () => {
  async function openGroupDetails() {
    const app = await startMemberApp();
    await openChat();
    await pressButton(/2 members/);
    await pressButton('Group details');
    return app;
  }

  test('mutes the group on the server', async () => {
    const { member } = await openGroupDetails();
    const getGroup = () => callApi<GroupData>(member, 'GET', `/groups/${member.groupId}`);

    await userEvent.press(getSwitch());

    await waitFor(async () => expect((await getGroup()).currentProfile.isMuted).toBe(true));
    expect(getSwitch()).toBeChecked();
  });

  test('rolls back while offline', async () => {
    const { proxy } = await openGroupDetails();
    proxy.setMode('offline');

    await userEvent.press(getSwitch());

    expect(await screen.findByText(/Engawa can’t be reached/)).toBeOnTheScreen();
    expect(getSwitch()).not.toBeChecked();
  });
});
