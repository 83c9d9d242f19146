import { BUNDLED_TABLES } from '@engawa/core/i18n/bundledTables';
import { createI18n } from '@engawa/core/i18n/createI18n';
import { selectIsOnline } from '@engawa/core/realtime/connectionSlice';
import { startClient } from '@engawa/core/store/client';
import { addMember, createGroup, type Member, type User } from '@engawa/test-support/clients';
import { startProxy } from '@engawa/test-support/network';
import { waitUntil } from '@engawa/test-support/polling';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';

import { CallController } from '@/calls/CallController';
import type { CallPhase, CallTarget } from '@/calls/callState';

import { createFakeServices } from '../support/fakeServices';
import { getServer } from '../support/server';

const i18n = createI18n('en', BUNDLED_TABLES);
const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  await Promise.all(cleanups.splice(0).map((cleanup) => cleanup()));
  // Redux Toolkit reports the aborted requests to its subscribers in the next frame.
  await new Promise(requestAnimationFrame);
});

/** Starts a call controller without an interface, connected to the server through a proxy. */
export async function startDevice(user: User) {
  const proxy = await startProxy(user.server.url);
  const services = createFakeServices();
  const { store, context, stopClient } = await startClient({
    apiUrl: proxy.url,
    token: user.token,
    accountId: randomUUID(),
    storage: AsyncStorage,
    mediaFiles: services.mediaFiles,
    createUuid: randomUUID,
  });
  const { connection } = context;
  const controller = new CallController({ connection, dispatch: store.dispatch, i18n, services });
  const stopController = controller.subscribeToServer();
  cleanups.push(stopController, stopClient, proxy.close);
  await waitUntil(() => selectIsOnline(store.getState()));

  return {
    ...services,
    controller,
    stopController,
    startCall: ({ profileId }: Member) =>
      controller.startCall({ peer: { id: profileId }, groupName: 'Go Club' } as CallTarget),
    getSession: () => controller.getVisibleCall()!.session,
    getMicrophone: () => services.webRtc.microphones[0],
    waitForPhase: (phase: CallPhase) =>
      waitUntil(() => (controller.getVisibleCall()?.phase ?? 'closed') === phase),
    disconnectNetwork: async () => {
      proxy.setMode('offline');
      await waitUntil(() => !selectIsOnline(store.getState()));
    },
    restoreNetwork: async () => {
      proxy.setMode('online');
      await connection.restartSocket();
      await controller.synchronizeCall();
    },
  };
}

export async function startDevices() {
  const ken = await createGroup(getServer());
  const haruka = await addMember(ken);
  const [caller, callee] = await Promise.all([startDevice(ken), startDevice(haruka)]);
  return { ken, haruka, caller, callee };
}

export async function startRingingCall() {
  const devices = await startDevices();
  devices.caller.startCall(devices.haruka);
  await devices.caller.waitForPhase('ringing');
  await devices.callee.waitForPhase('incoming');
  return devices;
}

export async function startAnsweredCall() {
  const devices = await startRingingCall();
  await devices.callee.getSession().answerCall();
  await waitUntil(() => devices.caller.getMicrophone().connection.remoteDescription);
  return devices;
}
