import { createGroup } from '@engawa/test-support/clients';
import { planMeeting } from '@engawa/test-support/meetings';

import { joinAsGuest } from '../support/guests';
import { DESKTOP_VIEWPORT } from '../support/viewports';
import { buildLadderMeeting, createClubWithAnswers } from './meetingData';
import { scene } from './scene';

scene('guest meeting on a phone', async ({ page, server, t, capture }) => {
  const creator = await createClubWithAnswers(server);
  await joinAsGuest(page, creator);
  const banner = page.getByRole('button', { name: t('meetings.answer') });
  await banner.waitFor();
  await capture(page, 'web-meeting-banner');

  await banner.click();
  await page.getByRole('button', { name: t('meetings.answers.going'), exact: true }).click();
  await page.getByRole('heading', { level: 3 }).scrollIntoViewIfNeeded();
  await capture(page, 'web-meeting-dialog');

  await planMeeting(creator, buildLadderMeeting(-2));
  await page.getByText(t('meetings.closed')).waitFor();
  await capture(page, 'web-meeting-past');
});

scene('guest without a meeting', async ({ page, server, t, capture }) => {
  await joinAsGuest(page, await createGroup(server));
  await page.getByRole('button', { name: t('meetings.next'), exact: true }).click();
  await page.getByText(t('meetings.empty.member')).waitFor();
  await capture(page, 'web-meeting-empty');
});

scene('guest meeting on a desktop', async ({ openBrowser, server, t, capture }) => {
  const page = await openBrowser({ viewport: DESKTOP_VIEWPORT });
  await joinAsGuest(page, await createClubWithAnswers(server));
  await page.getByRole('button', { name: t('meetings.answers.going'), exact: true }).click();
  await capture(page, 'web-meeting-card');

  await page.getByText(t('meetings.counts.going', { count: 6 })).click();
  await page.getByRole('dialog').waitFor();
  await capture(page, 'web-meeting-dialog');
});
