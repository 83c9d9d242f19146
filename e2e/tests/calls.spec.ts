import { addMissedCall } from '@engawa/test-support/calls';
import { addMember, createGroup, type Member, type User } from '@engawa/test-support/clients';
import { type NetworkProxy, startProxy } from '@engawa/test-support/network';
import { type ServerInfo, startServer } from '@engawa/test-support/server';
import type { Browser, Page } from '@playwright/test';

import { FAKE_AUDIO_LAUNCH_OPTIONS, openAppInBrowser } from '../support/audioBrowser';
import { test as base, expect } from '../support/fixtures';
import {
  listLocalCandidateTypes,
  measureReceivedEnergy,
  observePeerConnection,
  readMicrophoneState,
  readRemoteIceUsername,
} from '../support/peerConnection';
import { startTurnServer } from '../support/turnServer';

const SILENCE_MAX_ENERGY = 0.0001;

type Participant = User & Member;

interface CallFixtures {
  networkProxy: NetworkProxy;
  serverWithTurn: ServerInfo;
  /** Connects a call between two Chromium processes. */
  connectCall: (
    caller: Participant,
    callee: Participant,
    configuration?: RTCConfiguration,
  ) => Promise<{ callerApp: Page; calleeApp: Page }>;
}

const test = base.extend<CallFixtures>({
  networkProxy: async ({ server }, provide) => {
    const networkProxy = await startProxy(server.url);
    await provide(networkProxy);
    networkProxy.close();
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  serverWithTurn: async ({}, provide) => {
    const turnServer = await startTurnServer();
    try {
      const server = await startServer({ env: turnServer.env });
      await provide(server);
      await server.stop();
    } finally {
      await turnServer.stop();
    }
  },

  connectCall: async ({ playwright, previewUrl }, provide) => {
    const browsers: Browser[] = [];
    async function launchApp(user: User, configuration: RTCConfiguration) {
      const browser = await playwright.chromium.launch(FAKE_AUDIO_LAUNCH_OPTIONS);
      browsers.push(browser);
      const app = await openAppInBrowser(browser, previewUrl, user);
      await observePeerConnection(app, configuration);
      return app;
    }

    await provide(async (caller, callee, configuration = {}) => {
      await addMissedCall(callee, caller);
      const [callerApp, calleeApp] = await Promise.all([
        launchApp(caller, configuration),
        launchApp(callee, configuration),
      ]);
      await callerApp.getByRole('button', { name: 'Call back' }).click();
      await calleeApp.getByRole('button', { name: 'Answer' }).click();
      await expect(callerApp.getByRole('timer')).toBeVisible();
      await expect(calleeApp.getByRole('timer')).toBeVisible();
      return { callerApp, calleeApp };
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
});

async function expectAudio(...apps: Page[]) {
  await Promise.all(
    apps.map((app) =>
      expect.poll(() => measureReceivedEnergy(app)).toBeGreaterThan(SILENCE_MAX_ENERGY),
    ),
  );
}

test.slow();

test('two browsers hold a call through the server', async ({
  server,
  networkProxy,
  connectCall,
}) => {
  const ken = await createGroup(server);
  const haruka = await addMember(ken);
  const { callerApp, calleeApp } = await connectCall({ ...ken, server: networkProxy }, haruka);

  await test.step('each receives the audio of the other', () => expectAudio(callerApp, calleeApp));

  await test.step('mute silences one direction', async () => {
    await callerApp.getByRole('switch', { name: 'Mute' }).click();
    await expect.poll(() => measureReceivedEnergy(calleeApp)).toBeLessThan(SILENCE_MAX_ENERGY);
    await expectAudio(callerApp);
    await callerApp.getByRole('switch', { name: 'Mute' }).click();
  });

  await test.step('a reconnected socket restarts ICE, and the audio continues', async () => {
    const previousUsername = await readRemoteIceUsername(callerApp);
    networkProxy.setMode('offline');
    networkProxy.setMode('online');
    await expect.poll(() => readRemoteIceUsername(callerApp)).not.toBe(previousUsername);
    await expectAudio(callerApp, calleeApp);
  });

  await test.step('hanging up releases both microphones', async () => {
    await calleeApp.getByRole('button', { name: 'Hang up' }).click();
    await expect.poll(() => readMicrophoneState(callerApp)).toBe('ended');
    await expect.poll(() => readMicrophoneState(calleeApp)).toBe('ended');
  });
});

test('audio passes through coturn when relay is forced', async ({
  serverWithTurn,
  connectCall,
}) => {
  const ken = await createGroup(serverWithTurn);
  const haruka = await addMember(ken);

  const { callerApp, calleeApp } = await connectCall(ken, haruka, { iceTransportPolicy: 'relay' });

  await expectAudio(callerApp, calleeApp);
  expect(await listLocalCandidateTypes(callerApp)).toEqual(['relay']);
});
