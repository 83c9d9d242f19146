import { RequestError } from '@engawa/core/api/errors';
import { addGuest, addMember, createGroup, type User } from '@engawa/test-support/clients';
import {
  answerMeeting,
  getMeeting,
  getTokyoTime,
  planMeeting,
} from '@engawa/test-support/meetings';
import { act, fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import { PICKER_TEST_ID } from '../support/fakeMeetingServices';
import { getServer } from '../support/server';
import { pressButton } from '../support/userActions';
import { renderConnectedApp } from './connectedApp';
import { openChat } from '../support/navigation';

async function createGroupWithMeeting(dayOffset = 2) {
  const creator = await createGroup(getServer());
  await planMeeting(creator, { startsAt: getTokyoTime(dayOffset, '14:00'), place: 'Room B' });
  return creator;
}

async function openMeeting(user: User) {
  const app = await renderConnectedApp(user);
  await openChat();
  await pressButton(/^Meeting$/);
  return app;
}

async function openEditor(creator: User) {
  const app = await openMeeting(creator);
  await pressButton('Edit meeting');
  return app;
}

async function openMeetingsTab(user: User) {
  const app = await renderConnectedApp(user);
  await userEvent.press(screen.getByRole('tab', { name: 'Meetings' }));
  return app;
}

async function pickTime(fieldName: string, isoTime: string) {
  await pressButton(fieldName);
  await fireEventAsync.changeText(screen.getByTestId(PICKER_TEST_ID), isoTime);
}

const typeTitle = (text: string) => fireEventAsync.changeText(screen.getByLabelText('Title'), text);
const getOption = (name: string) => screen.getByRole('radio', { name });

describe('meeting screen', () => {
  test('a member cannot plan a meeting', async () => {
    await openMeeting(await addMember(await createGroup(getServer())));

    expect(screen.getByText('No meeting planned')).toBeOnTheScreen();
    expect(screen.queryByText('Plan a meeting')).toBeNull();
  });

  test('the count follows the answer of a guest', async () => {
    const creator = await createGroupWithMeeting();
    const guest = await addGuest(creator);
    await openMeeting(creator);

    await act(() => answerMeeting(guest, 'maybe'));

    expect(await screen.findByLabelText('1 maybe')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 not answered')).toBeOnTheScreen();
  });

  test('an answer shows at once and rolls back when the connection is lost', async () => {
    const { proxy } = await openMeeting(await createGroupWithMeeting());
    proxy.setMode('responses-dropped');

    await userEvent.press(getOption('Going'));
    expect(getOption('Going')).toBeChecked();
    proxy.setMode('offline');

    expect(await screen.findByText('Your answer wasn’t saved')).toBeOnTheScreen();
    expect(getOption('Going')).not.toBeChecked();
  });

  test('a meeting that has started takes no answer', async () => {
    await openMeeting(await createGroupWithMeeting(-1));

    expect(getOption('Going')).toBeDisabled();
  });

  test('Add to calendar opens the calendar file of the server', async () => {
    const { services } = await openMeeting(await createGroupWithMeeting());

    await pressButton('Add to calendar');

    const [url, token] = services.openCalendarFile.mock.lastCall!;
    const response = await act(() => fetch(url, { headers: { Authorization: `Bearer ${token}` } }));
    expect(await response.text()).toContain('LOCATION:Room B');
  });

  test.each([
    [/Engawa can’t be reached/, new RequestError('network_error')],
    [/Install a calendar app/, new Error('no activity handles the intent')],
  ])('a failed Add to calendar says %s', async (expectedText, error) => {
    const { services } = await openMeeting(await createGroupWithMeeting());
    services.openCalendarFile.mockRejectedValue(error);

    await pressButton('Add to calendar');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test('plans the next meeting a week after the last one', async () => {
    const creator = await createGroupWithMeeting(-1);
    await openMeeting(creator);

    await pressButton('Plan the next one');
    await pressButton('Save meeting');

    await screen.findByText('Are you going?');
    const { startsAt, place } = await act(() => getMeeting(creator));
    expect([new Date(startsAt).toISOString(), place]).toEqual([getTokyoTime(6, '14:00'), 'Room B']);
  });

  test('shows an edit on the meeting screen', async () => {
    await openEditor(await createGroupWithMeeting());

    await typeTitle('Final round');
    await pressButton('Save meeting');

    expect(await screen.findByRole('heading', { name: 'Final round' })).toBeOnTheScreen();
  });

  test('refuses an end that is not after the start', async () => {
    await openEditor(await createGroupWithMeeting());

    await pressButton('Add an end time');
    await pickTime('End time', getTokyoTime(2, '14:00'));
    await pressButton('Save meeting');

    expect(await screen.findByText('The end must be later than the start.')).toBeOnTheScreen();
  });

  test('keeps the input when the save fails', async () => {
    const { proxy } = await openEditor(await createGroupWithMeeting());
    await typeTitle('Final round');
    proxy.setMode('offline');

    await pressButton('Save meeting');

    expect(await screen.findByText('Couldn’t save the meeting')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Final round');
  });

  test('asks before discarding a new date', async () => {
    await openEditor(await createGroupWithMeeting());
    await pickTime('Start date', getTokyoTime(3, '14:00'));

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('clears the meeting after confirmation', async () => {
    await openEditor(await createGroupWithMeeting());

    await pressButton('Clear meeting');
    await screen.findByText('Clear this meeting?');
    await pressButton('Clear meeting');

    expect(await screen.findByText('No meeting planned')).toBeOnTheScreen();
  });

  test('clears a past meeting from the form of the next one', async () => {
    await openMeeting(await createGroupWithMeeting(-1));
    await pressButton('Plan the next one');

    await pressButton('Clear the last meeting');
    await screen.findByText('Clear the last meeting?');
    await pressButton('Clear the last meeting');

    expect(await screen.findByText('No meeting planned')).toBeOnTheScreen();
  });
});

describe('Meetings tab', () => {
  test('answers a meeting within 7 days with one tap', async () => {
    const creator = await createGroupWithMeeting();
    await openMeetingsTab(creator);

    await userEvent.press(getOption('Going'));

    expect(await screen.findByText('1 going')).toBeOnTheScreen();
    await waitFor(async () => expect((await getMeeting(creator)).rsvps).toHaveLength(1));
  });

  test('opens a later meeting to answer it', async () => {
    await openMeetingsTab(await createGroupWithMeeting(20));

    await userEvent.press(screen.getByText('Answer'));

    expect(await screen.findByText('Are you going?')).toBeOnTheScreen();
  });

  test('offers a creator to plan a meeting when none is upcoming', async () => {
    await openMeetingsTab(await createGroupWithMeeting(-1));

    await pressButton('Plan a meeting');
    await pressButton('Go Club');

    expect(await screen.findByText('Save meeting')).toBeOnTheScreen();
  });

  test('keeps its meetings while offline', async () => {
    const { proxy } = await openMeetingsTab(await createGroupWithMeeting());

    proxy.setMode('offline');

    await screen.findByText('You’re offline. Reconnect to answer.');
    expect(screen.getByText('Spring ladder, round 3')).toBeOnTheScreen();
  });
});
