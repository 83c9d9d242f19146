import { addMissedCall, expireCalls, ringMember, sendCallEvent } from '@engawa/test-support/calls';
import { addMember, createGroup, sendMessage } from '@engawa/test-support/clients';
import type { ServerInfo } from '@engawa/test-support/server';
import type { Page, Route } from '@playwright/test';

import { getExactButton, openChat } from '../support/appNavigation';
import { FAKE_AUDIO_LAUNCH_OPTIONS } from '../support/audioBrowser';
import { scene } from './scene';

scene.use({ launchOptions: FAKE_AUDIO_LAUNCH_OPTIONS });

/** Keeps a call from timing out, and its result from closing, during a capture. */
async function disableLongTimeouts(app: Page) {
  await app.evaluate(() => {
    const startTimeout = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0) =>
        delayMs < 2000 ? startTimeout(handler, delayMs) : 0,
    });
  });
}

async function createClub(server: ServerInfo) {
  const ken = await createGroup(server);
  const haruka = await addMember(ken);
  await sendMessage(haruka, 'The front desk is closed on Saturday. Who has the key?');
  await sendMessage(ken, 'I have it. I’ll call you about the boards.');
  await addMissedCall(haruka, ken);
  return { ken, haruka };
}

scene('calls without audio and their results', async ({ openApp, server, t, capture }) => {
  const { ken, haruka } = await createClub(server);
  const app = await openApp(ken.email);
  await disableLongTimeouts(app);
  async function captureStatus(status: 'calling' | 'ringing' | 'connecting' | 'declined' | 'busy') {
    await app.getByText(t(`calls.status.${status}`), { exact: true }).waitFor();
    await capture(app, `call-${status}`);
  }
  async function callAgain() {
    await getExactButton(app, t('calls.controls.callAgain')).click();
    await app.getByText(t('calls.status.ringing')).waitFor();
  }

  const iceRequest = new Promise<Route>((resolve) => {
    void app.route('**/calls/ice-servers', resolve, { times: 1 });
  });
  await getExactButton(app, t('calls.missed.callBackLabel', { name: 'Haruka' })).click();
  await captureStatus('calling');
  await (await iceRequest).continue();
  await captureStatus('ringing');
  await sendCallEvent(haruka, 'call:decline');
  await captureStatus('declined');

  await callAgain();
  await expireCalls(server, ken);
  await app.getByText(t('calls.status.noAnswer')).waitFor();
  await capture(app, 'call-no-answer');

  await callAgain();
  await sendCallEvent(haruka, 'call:answer');
  await captureStatus('connecting');
  await sendCallEvent(haruka, 'call:end', { isFailed: true });
  await app.getByText(t('calls.status.failed')).waitFor();
  await capture(app, 'call-failed');

  await ringMember(haruka, ken);
  await app.getByText(t('calls.status.incoming')).waitFor();
  await sendCallEvent(ken, 'call:answer');
  await app.getByText(t('calls.status.answeredElsewhere')).waitFor();
  await capture(app, 'call-answered-elsewhere');
  await sendCallEvent(ken, 'call:end');
  await getExactButton(app, t('common.close')).click();

  await addMissedCall(haruka, ken);
  await ringMember(haruka, await addMember(ken, 'Daniel'));
  await getExactButton(app, t('calls.missed.callBackLabel', { name: 'Haruka' })).click();
  await captureStatus('busy');
});

scene('answered call', async ({ openApp, server, t, capture }) => {
  const { ken, haruka } = await createClub(server);
  const [app, calleeApp] = await Promise.all([openApp(ken.email), openApp(haruka.email)]);
  await disableLongTimeouts(app);
  await getExactButton(app, t('calls.missed.callBackLabel', { name: 'Haruka' })).click();
  await calleeApp.getByText(t('calls.status.incoming')).waitFor();
  await capture(calleeApp, 'call-incoming');

  await getExactButton(calleeApp, t('calls.controls.answer')).click();
  await app.getByRole('timer').waitFor();
  await capture(app, 'call-connected');

  for (const control of ['mute', 'speaker'] as const) {
    const controlSwitch = app.getByRole('switch', { name: t(`calls.controls.${control}`) });
    await controlSwitch.click();
    await capture(app, `call-${control}`);
    await controlSwitch.click();
  }

  await getExactButton(app, t('calls.controls.minimize')).click();
  await openChat(app);
  await app.getByText('Who has the key?').waitFor();
  await capture(app, 'call-minimized');
  await getExactButton(app, t('calls.banner.return', { name: 'Haruka' })).click();

  await calleeApp.close();
  await app.getByText(t('calls.status.reconnecting')).waitFor();
  await capture(app, 'call-reconnecting');

  await getExactButton(app, t('calls.controls.hangUp')).click();
  await app.getByText(t('calls.status.ended')).waitFor();
  await capture(app, 'call-ended');
});

scene('missed calls and denied microphone', async ({ openApp, server, t, capture }) => {
  const { ken } = await createClub(server);
  await addMissedCall(await addMember(ken, 'Maximiliano Fernández-Castillo'), ken);
  const app = await openApp();
  await app.goto(`/?${new URLSearchParams({ email: ken.email, deny: 'microphone' })}`);
  await app.getByText(t('calls.missed.title', { count: 2 })).waitFor();
  await app.getByText('about the boards').waitFor();
  await capture(app, 'call-missed');

  await getExactButton(app, t('calls.missed.callBackLabel', { name: 'Haruka' })).click();
  await getExactButton(app, t('permissions.notNow')).click({ trial: true });
  await capture(app, 'call-microphone-denied');
});
