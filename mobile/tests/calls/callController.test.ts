import { readCallState } from '@engawa/test-support/calls';
import { signInUser } from '@engawa/test-support/clients';
import { waitUntil } from '@engawa/test-support/polling';
import { executeSql } from '@engawa/test-support/server';

import { getServer } from '../support/server';
import { startAnsweredCall, startDevice, startDevices, startRingingCall } from './callDevices';

test('the caller offers and the callee answers through the server', async () => {
  const { caller, callee } = await startAnsweredCall();

  expect(callee.getMicrophone().connection.remoteDescription?.type).toBe('offer');
  expect(caller.getMicrophone().connection.remoteDescription?.type).toBe('answer');
});

test('an incoming call rings without opening the microphone', async () => {
  const { callee } = await startRingingCall();

  expect(callee.callAudio.startRingtone).toHaveBeenCalledWith(30);
  expect(callee.webRtc.openMicrophone).not.toHaveBeenCalled();
});

test('the ringtone stops before the audio session starts, which it would deactivate', async () => {
  const { stopRingtone, startSession } = (await startAnsweredCall()).callee.callAudio;

  expect(Math.max(...stopRingtone.mock.invocationCallOrder)).toBeLessThan(
    startSession.mock.invocationCallOrder[0],
  );
  expect(stopRingtone).toHaveBeenCalledTimes(1);
});

test('the answer stops the ringback tone', async () => {
  const { caller } = await startAnsweredCall();

  expect(caller.callAudio.stopRingback).toHaveBeenCalledTimes(1);
});

test('simultaneous calls become one call with one offerer', async () => {
  const { ken, haruka, caller, callee } = await startDevices();

  caller.startCall(haruka);
  callee.startCall(ken);

  const remoteTypes = await Promise.all(
    [caller, callee].map((device) =>
      waitUntil(() => device.getMicrophone().connection.remoteDescription?.type),
    ),
  );
  expect(remoteTypes.sort()).toEqual(['answer', 'offer']);
});

test('a device stops ringing when another device answers', async () => {
  const { haruka, callee } = await startRingingCall();
  const tablet = await startDevice(await signInUser(getServer(), haruka.email));
  await tablet.controller.synchronizeCall();

  await tablet.getSession().answerCall();

  await callee.waitForPhase('answeredElsewhere');
  expect(callee.callAudio.stopRingtone).toHaveBeenCalledTimes(1);
});

test('an older version does not make an answered call ring again', async () => {
  const session = (await startRingingCall()).callee.getSession();
  const ringingCall = session.call!;
  await session.answerCall();

  session.applyUpdate(ringingCall);

  expect(session.state.phase).toBe('connecting');
});

test('both devices answer the heartbeat of the server', async () => {
  const { ken } = await startAnsweredCall();
  const condition = `WHERE group_id = '${ken.groupId}'`;

  await executeSql(getServer(), `UPDATE calls SET next_probe_at = now() ${condition}`);

  const query = `SELECT state FROM calls ${condition}
    AND least(caller_heartbeat_at, callee_heartbeat_at) > connected_at`;
  expect(await waitUntil(() => executeSql(getServer(), query))).toBe('connected');
});

test('an answer given offline is sent after reconnecting', async () => {
  const { ken, callee } = await startRingingCall();
  await callee.getSession().media.prefetchIceServers();
  await callee.disconnectNetwork();
  await callee.getSession().answerCall();

  await callee.restoreNetwork();

  expect(await readCallState(getServer(), ken)).toBe('connected');
});

test('hanging up offline ends the call after reconnecting', async () => {
  const { ken, caller, callee } = await startAnsweredCall();
  await caller.disconnectNetwork();
  caller.controller.endCall();

  await caller.restoreNetwork();

  await callee.waitForPhase('ended');
  expect(await readCallState(getServer(), ken)).toBe('ended');
});

test('a reconnected device learns that its call has ended', async () => {
  const { ken, caller, callee } = await startAnsweredCall();
  await callee.disconnectNetwork();
  caller.controller.endCall();
  await waitUntil(async () => (await readCallState(getServer(), ken)) === 'ended');

  await callee.restoreNetwork();

  expect(callee.getSession().state.phase).toBe('ended');
});

test('an app restarted during a call fails that call', async () => {
  const { ken, caller, callee } = await startAnsweredCall();
  await caller.disconnectNetwork();

  const restartedDevice = await startDevice(ken);
  await restartedDevice.controller.synchronizeCall();

  await callee.waitForPhase('failed');
  expect(restartedDevice.controller.getVisibleCall()).toBeNull();
});

test('muting before the microphone opens applies once it is open', async () => {
  const { haruka, caller } = await startDevices();

  caller.startCall(haruka);
  caller.getSession().setMuted(true);

  await caller.waitForPhase('ringing');
  expect(caller.getMicrophone().setMuted).toHaveBeenLastCalledWith(true);
});
