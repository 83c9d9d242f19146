import { addMember, createGroup } from '@engawa/test-support/clients';
import { answerMeeting, getTokyoTime, planMeeting } from '@engawa/test-support/meetings';

import { openChat, pressExactButton } from '../support/appNavigation';
import { openAppThroughProxy } from '../support/appNetwork';
import { pickScheduleValue } from '../support/meetings';
import { buildLadderMeeting, createClubWithAnswers, insertGuests } from './meetingData';
import { scene } from './scene';

scene('meeting', async ({ openApp, server, t, capture }) => {
  const creator = await createClubWithAnswers(server);
  const app = await openApp(creator.email);
  await openChat(app);
  const banner = app.getByRole('button', { name: t('meetings.answer') });
  await banner.waitFor();
  await capture(app, 'meeting-banner');

  await banner.click();
  await app.getByRole('radiogroup').waitFor();
  await capture(app, 'meeting-unanswered');

  await app.getByRole('radio').first().click();
  await capture(app, 'meeting-answered');

  await pressExactButton(app, t('meetings.edit'));
  await pickScheduleValue(app, t, 'end.time', '13:00');
  await pressExactButton(app, t('meetings.form.save'));
  await app.getByRole('alert').waitFor();
  await capture(app, 'meeting-editor-end-not-after-start');

  await pressExactButton(app, t('meetings.clear.action'));
  await app.getByRole('alertdialog').waitFor();
  await capture(app, 'meeting-clear-confirmation');

  await pressExactButton(app, t('meetings.clear.action'));
  await app.getByRole('heading', { name: t('meetings.empty.title') }).waitFor();
  await capture(app, 'meeting-empty-creator');

  await pressExactButton(app, t('meetings.plan'));
  await app.getByRole('textbox', { name: t('meetings.form.title') }).waitFor();
  await capture(app, 'meeting-editor-new');

  await pressExactButton(app, t('common.close'));
  await planMeeting(creator, buildLadderMeeting(-2));
  await app.getByText(t('meetings.closed')).waitFor();
  await capture(app, 'meeting-past');
});

scene('meeting of a member abroad', async ({ openBrowser, previewUrl, server, t, capture }) => {
  const creator = await createGroup(server);
  const app = await openBrowser({ timezoneId: 'Europe/Madrid' });
  const proxy = await openAppThroughProxy(app, previewUrl, await addMember(creator));
  await openChat(app);
  await pressExactButton(app, t('chat.topBar.meeting'));
  await app.getByText(t('meetings.empty.member')).waitFor();
  await capture(app, 'meeting-empty-member');

  await planMeeting(creator, {
    ...buildLadderMeeting(12),
    title: 'Joint tournament with the Kita High School Go club',
    note: 'Pairings: https://example.com/ladder',
  });
  await app.getByRole('radio').last().click();
  await capture(app, 'meeting-other-time-zone');

  proxy.setMode('offline');
  await app.getByRole('radio').first().click();
  await app.getByText(t('meetings.answerFailed')).waitFor();
  await capture(app, 'meeting-answer-failed');
});

scene('meeting of 2,000 members', async ({ openApp, server, t, capture }) => {
  const creator = await createClubWithAnswers(server);
  await insertGuests(server, creator.groupId, 1990);
  const app = await openApp(creator.email);
  await openChat(app);
  await pressExactButton(app, t('chat.topBar.meeting'));
  await app.getByRole('radio').first().click();
  await app.getByText(t('meetings.showMore', { count: 100 })).scrollIntoViewIfNeeded();
  await capture(app, 'meeting-large-group');
});

scene('meetings tab', async ({ page: app, previewUrl, server, t, capture }) => {
  const creator = await createClubWithAnswers(server);
  const { email } = creator;
  await answerMeeting(creator, 'going');
  await planMeeting(await createGroup(server, { email, name: 'JLPT N2 Study' }), {
    title: 'Mock test: reading',
    startsAt: getTokyoTime(1, '19:00'),
    place: 'Central Library',
  });
  await planMeeting(await createGroup(server, { email, name: '写真サークル' }), {
    title: '春の撮影会',
    startsAt: getTokyoTime(10, '09:30'),
    place: '井の頭公園',
  });
  const choirCreator = await createGroup(server, { email, name: 'Riverside Choir' });
  await planMeeting(choirCreator, {
    title: 'Full rehearsal',
    startsAt: getTokyoTime(13, '18:30'),
    place: 'St. Anne’s Hall',
  });
  await answerMeeting(choirCreator, 'maybe');
  await createGroup(server, { email, name: 'Book Circle' });

  const proxy = await openAppThroughProxy(app, previewUrl, creator);
  await app.getByRole('tab', { name: t('common.tabs.meetings') }).click();
  await app.getByText(t('meetings.counts.going', { count: 6 })).waitFor();
  await capture(app, 'meetings-tab');

  proxy.setMode('offline');
  await app.getByText(t('meetings.agenda.offline')).waitFor();
  await capture(app, 'meetings-tab-offline');
});

scene('empty meetings tab', async ({ openApp, server, t, capture }) => {
  const { email } = await createGroup(server);
  await createGroup(server, { email, name: 'Book Circle' });
  const app = await openApp(email);
  await app.getByRole('tab', { name: t('common.tabs.meetings') }).click();
  await app.getByText(t('meetings.agenda.emptyTitle')).waitFor();
  await capture(app, 'meetings-tab-empty');

  await pressExactButton(app, t('meetings.plan'));
  await app.getByRole('button', { name: 'Go Club' }).hover();
  await capture(app, 'meetings-tab-choose-group');
});
