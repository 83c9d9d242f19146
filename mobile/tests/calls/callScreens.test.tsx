import {
  addMissedCall,
  expireCalls,
  readCallState,
  ringMember,
  sendCallEvent,
} from '@engawa/test-support/calls';
import {
  addMember,
  callApi,
  createGroup,
  sendMessage,
  signInUser,
} from '@engawa/test-support/clients';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressHardwareBack } from '../support/deviceEvents';
import { openChat } from '../support/navigation';
import { renderApp } from '../support/renderApp';
import { getServer } from '../support/server';
import { pressButton } from '../support/userActions';

async function createMembers() {
  const ken = await createGroup(getServer());
  return { ken, haruka: await addMember(ken) };
}

async function renderMemberSheet() {
  const members = await createMembers();
  await renderApp(members.ken);
  await openChat();
  await userEvent.press(await screen.findByText('2 members'));
  await userEvent.press(await screen.findByText('Haruka'));
  await screen.findByText('Call Haruka');
  return members;
}

async function renderMissedCall() {
  const { ken, haruka } = await createMembers();
  await addMissedCall(haruka, ken);
  const { services } = await renderApp(ken);
  await screen.findByText('1 missed call');
  return { ken, haruka, services };
}

async function renderIncomingCall() {
  const { ken, haruka } = await createMembers();
  await ringMember(haruka, ken);
  const { services } = await renderApp(ken);
  await screen.findByText('Incoming voice call');
  return { ken, haruka, services };
}

async function renderConnectedCall() {
  const call = await renderIncomingCall();
  await pressButton('Answer');
  const [microphone] = call.services.webRtc.microphones;
  await waitFor(async () => expect(await readCallState(getServer(), call.ken)).toBe('connected'));
  await act(async () => microphone.connection.setConnectionState('connected'));
  return { ...call, microphone };
}

describe('an outgoing call', () => {
  test('acceptance check 11: a declined call shows "Declined" and is recorded', async () => {
    const { ken, haruka } = await renderMemberSheet();
    await pressButton('Call Haruka');
    await screen.findByText('Ringing…');

    await act(() => sendCallEvent(haruka, 'call:decline'));

    expect(await screen.findByText('Declined')).toBeOnTheScreen();
    expect(await act(() => readCallState(getServer(), ken))).toBe('declined');
  });

  test('shows "Busy" when the callee is in another call', async () => {
    const { ken, haruka } = await renderMissedCall();
    await act(async () => ringMember(haruka, await addMember(ken, 'Daniel')));

    await pressButton('Call back Haruka');

    expect(await screen.findByText('Busy')).toBeOnTheScreen();
  });

  test('can be repeated after "No answer"', async () => {
    const { ken } = await renderMissedCall();
    await pressButton('Call back Haruka');
    await screen.findByText('Ringing…');
    await act(() => expireCalls(getServer(), ken));
    await screen.findByText('No answer');

    await pressButton('Call again');

    expect(await screen.findByText('Ringing…')).toBeOnTheScreen();
  });

  test('explains a denied microphone and does not start', async () => {
    const { services } = await renderMissedCall();
    services.permissions.statuses.microphone = 'denied';

    await pressButton('Call back Haruka');

    expect(await screen.findByText('Turn on the microphone')).toBeOnTheScreen();
    expect(services.webRtc.openMicrophone).not.toHaveBeenCalled();
  });

  test('explains a microphone that does not open', async () => {
    const { services } = await renderMissedCall();
    services.webRtc.openMicrophone.mockRejectedValue(new Error('NotReadableError'));

    await pressButton('Call back Haruka');

    expect(await screen.findByText(/The microphone isn’t available/)).toBeOnTheScreen();
  });
});

describe('an incoming call', () => {
  test('covers an open sheet, also for a screen reader', async () => {
    const { ken, haruka } = await renderMemberSheet();

    await act(() => ringMember(haruka, ken));

    expect(await screen.findByText('Incoming voice call')).toBeOnTheScreen();
    expect(screen.queryByText('Call Haruka')).toBeNull();
  });

  test('can be declined', async () => {
    const { ken } = await renderIncomingCall();

    await pressButton('Decline');

    expect(screen.queryByText('Incoming voice call')).toBeNull();
    await waitFor(async () => expect(await readCallState(getServer(), ken)).toBe('declined'));
  });

  test('keeps ringing when the microphone is denied', async () => {
    const { services } = await renderIncomingCall();
    services.permissions.statuses.microphone = 'denied';

    await pressButton('Answer');
    await pressButton('Not now');

    expect(await screen.findByText('Incoming voice call')).toBeOnTheScreen();
  });

  test('is listed as missed when the caller hangs up', async () => {
    const { haruka } = await renderIncomingCall();

    await act(() => sendCallEvent(haruka, 'call:end'));

    expect(await screen.findByText('1 missed call')).toBeOnTheScreen();
  });
});

describe('a connected call', () => {
  test('mutes the microphone and says so', async () => {
    const { microphone } = await renderConnectedCall();

    await userEvent.press(screen.getByRole('switch', { name: 'Mute' }));

    expect(microphone.setMuted).toHaveBeenLastCalledWith(true);
    expect(screen.getByText('Haruka can’t hear you')).toBeOnTheScreen();
  });

  test('switches to the speaker', async () => {
    const { services } = await renderConnectedCall();

    await userEvent.press(screen.getByRole('switch', { name: 'Speaker' }));

    expect(services.callAudio.setSpeaker).toHaveBeenCalledWith(true);
    expect(screen.getByRole('switch', { name: 'Speaker' })).toBeChecked();
  });

  test('keeps its timer while it reconnects', async () => {
    const { microphone } = await renderConnectedCall();

    await act(async () => microphone.connection.setConnectionState('disconnected'));

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent(/^00:\d\d$/);
  });

  test('is minimized by the back button and restored by the banner', async () => {
    await renderConnectedCall();

    await pressHardwareBack();
    await pressButton('Return to the call with Haruka');

    expect(screen.getByRole('button', { name: 'Hang up' })).toBeOnTheScreen();
  });

  test('shows "Call ended" and then closes by itself', async () => {
    await renderConnectedCall();

    await pressButton('Hang up');

    expect(screen.getByText('Call ended')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: 'Groups' })).toBeOnTheScreen();
  });

  test('releases the microphone when the user is signed out', async () => {
    const { ken, microphone } = await renderConnectedCall();

    await act(async () => {
      const tablet = await signInUser(getServer(), ken.email);
      await callApi(tablet, 'DELETE', '/auth/other-sessions');
    });

    await waitFor(() => expect(microphone.releaseStream).toHaveBeenCalledTimes(1));
  });
});

test('a dismissed missed call is removed on the server too', async () => {
  const { ken } = await renderMissedCall();

  await pressButton('Dismiss the missed call from Haruka');

  expect(screen.queryByText('1 missed call')).toBeNull();
  await waitFor(async () =>
    expect(await callApi(ken, 'GET', '/calls/missed')).toMatchObject({ items: [] }),
  );
});

test('headset access is requested before the audio session starts', async () => {
  const { requestHeadsetAccess, startSession } = (await renderConnectedCall()).services.callAudio;

  expect(requestHeadsetAccess.mock.invocationCallOrder[0]).toBeLessThan(
    startSession.mock.invocationCallOrder[0],
  );
});

test('a message stays unread while the call view covers its chat', async () => {
  const { ken, haruka } = await createMembers();
  await sendMessage(ken, 'Call me');
  await renderApp(ken);
  await openChat();
  await screen.findByLabelText('You Call me');
  await act(() => ringMember(haruka, ken));
  await screen.findByText('Incoming voice call');

  await act(() => sendMessage(haruka, 'Are you there?'));

  const hidden = { includeHiddenElements: true };
  await screen.findByLabelText('Haruka Are you there?', hidden);
  expect(screen.getByLabelText(/Go Club 1 unread/, hidden)).toBeOnTheScreen();
});
