import { expireCalls, readCallState } from '@engawa/test-support/calls';
import { callApi } from '@engawa/test-support/clients';
import { waitUntil } from '@engawa/test-support/polling';

import { getServer } from '../support/server';
import { startAnsweredCall, type startDevice, startDevices, startRingingCall } from './callDevices';

async function expectMediaReleased(device: Awaited<ReturnType<typeof startDevice>>) {
  const { releaseStream, connection, createPeerConnection } = device.getMicrophone();
  await waitUntil(() => releaseStream.mock.calls.length > 0);
  expect(releaseStream).toHaveBeenCalledTimes(1);
  expect(connection.connectionState).toBe(createPeerConnection.mock.lastCall ? 'closed' : 'new');
  expect(device.callAudio.stopSession).toHaveBeenCalledTimes(1);
  expect(device.foregroundService.isRunning).toBe(false);
}

describe('releases the microphone, the audio session and the foreground service', () => {
  test('on both devices after hanging up', async () => {
    const { caller, callee } = await startAnsweredCall();

    caller.controller.endCall();

    await expectMediaReleased(caller);
    await expectMediaReleased(callee);
  });

  test.each(['caller', 'callee'] as const)('when the %s ends the ring', async (side) => {
    const devices = await startRingingCall();

    devices[side].controller.endCall();

    await expectMediaReleased(devices.caller);
  });

  test('when nobody answers', async () => {
    const { ken, caller } = await startRingingCall();

    await expireCalls(getServer(), ken);

    await expectMediaReleased(caller);
  });

  test('when the group is deleted', async () => {
    const { ken, callee } = await startAnsweredCall();

    await callApi(ken, 'DELETE', `/groups/${ken.groupId}`);

    await expectMediaReleased(callee);
  });

  test('when the server is unreachable', async () => {
    const { haruka, caller } = await startDevices();
    await caller.disconnectNetwork();

    caller.startCall(haruka);

    await expectMediaReleased(caller);
  });

  test('on both devices when the negotiation fails', async () => {
    const { caller, callee } = await startRingingCall();
    jest
      .spyOn(caller.getMicrophone().connection, 'setRemoteDescription')
      .mockRejectedValue(new Error('SDP is malformed'));

    await callee.getSession().answerCall();

    await expectMediaReleased(caller);
    await expectMediaReleased(callee);
  });

  test('when the caller hangs up while the microphone is opening', async () => {
    const { haruka, caller } = await startDevices();

    caller.startCall(haruka);
    caller.controller.endCall();

    await expectMediaReleased(caller);
    expect(await readCallState(getServer(), haruka)).toBe('');
  });

  test('when the callee signs out while the microphone is opening', async () => {
    const { callee } = await startRingingCall();

    const answer = callee.getSession().answerCall();
    callee.stopController();
    await answer;

    await expectMediaReleased(callee);
  });
});
