import { ringMember } from '@engawa/test-support/calls';
import { addGuest, addMember, createGroup, sendEvent } from '@engawa/test-support/clients';
import { generatePhoto, generatePortraitVideo, sendFiles } from '@engawa/test-support/media';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderChat } from '../support/renderChat';
import { getServer } from '../support/server';
import { pressButton } from '../support/userActions';

let photoPath: string;
let videoPath: string;

beforeAll(async () => {
  [photoPath, videoPath] = await Promise.all([
    generatePhoto({ width: 40, height: 30 }),
    generatePortraitVideo(),
  ]);
});

async function renderChatWithFiles(filePaths: string[]) {
  const ken = await createGroup(getServer());
  const mia = await addGuest(ken);
  const message = await sendFiles(mia, filePaths);
  const { services } = await renderChat(ken);
  const deleteMessage = () => sendEvent(mia, 'message:delete', { messageId: message.id });
  return { ken, services, deleteMessage };
}

function getPlayer() {
  return screen.getByTestId('video').props.player;
}

async function openMediaList() {
  await pressButton(/2 members/);
  await pressButton('Group details');
  await pressButton('Photos and videos');
}

describe('the attachment grid', () => {
  test('counts the attachments after the fourth', async () => {
    await renderChatWithFiles(Array(6).fill(photoPath));

    expect(await screen.findByText('+2')).toBeOnTheScreen();
  });

  test('shows that a video is being converted', async () => {
    await renderChatWithFiles([await generatePortraitVideo({ format: 'webm' })]);

    expect(await screen.findByText('Processing video…')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test('opens at the pressed photo and moves by thumbnail', async () => {
    await renderChatWithFiles([photoPath, photoPath, photoPath]);
    await pressButton('Photo 2 of 3');
    await screen.findByText('2 of 3');

    await pressButton('Photo 3 of 3');

    expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
  });

  test('closes when the photo is pulled down', async () => {
    await renderChatWithFiles([photoPath]);
    await pressButton('Photo 1 of 1');
    await screen.findByLabelText('Save or share');
    const events = [0, 20, 300, 300].map((translationY) => ({
      translationY,
      velocityX: 0,
      velocityY: 500,
    }));

    await act(async () => fireGestureHandler(getByGestureTestId('pan'), events));

    await waitFor(() => expect(screen.queryByLabelText('Save or share')).not.toBeOnTheScreen());
  });

  test('plays a video with the session token until it is paused', async () => {
    const { ken } = await renderChatWithFiles([videoPath]);
    await pressButton('Video 1 of 1');

    await pressButton('Pause');

    expect(getPlayer().source.headers).toEqual({ Authorization: `Bearer ${ken.token}` });
    expect(getPlayer().playing).toBe(false);
  });

  test('pauses a video for an incoming call', async () => {
    const { ken } = await renderChatWithFiles([videoPath]);
    await pressButton('Video 1 of 1');
    await screen.findByLabelText('Pause');
    const player = getPlayer();

    await act(async () => ringMember(await addMember(ken), ken));

    await waitFor(() => expect(player.playing).toBe(false));
  });

  test('seeks to the position of the slider', async () => {
    await renderChatWithFiles([videoPath]);
    await pressButton('Video 1 of 1');

    await fireEventAsync(await screen.findByLabelText('Playback position'), 'valueChange', 1);

    expect(getPlayer().currentTime).toBe(1);
  });

  test('plays a video that failed to load after Retry', async () => {
    const { services } = await renderChatWithFiles([videoPath]);
    services.remoteMedia.resolveVideoSource.mockRejectedValueOnce(new Error('connection reset'));
    await pressButton('Video 1 of 1');

    await pressButton('Retry');

    expect(await screen.findByLabelText('Pause')).toBeOnTheScreen();
  });

  test('shares a downloaded copy of the photo', async () => {
    const { services } = await renderChatWithFiles([photoPath]);
    await pressButton('Photo 1 of 1');

    await pressButton('Save or share');

    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      uri: expect.stringMatching(/^file:.*\.jpg$/),
      mimeType: 'image/jpeg',
    });
  });

  test('stops showing a photo whose message is deleted', async () => {
    const { deleteMessage } = await renderChatWithFiles([photoPath]);
    await pressButton('Photo 1 of 1');

    await Promise.all([deleteMessage(), screen.findByText('No longer available')]);

    expect(screen.queryByLabelText('Save or share')).toBeNull();
  });
});

describe('Photos and videos', () => {
  test('opens the viewer at the pressed item', async () => {
    await renderChatWithFiles([photoPath, videoPath]);
    await openMediaList();

    await pressButton('Video 2 of 2');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  test('becomes empty when the only message is deleted', async () => {
    const { deleteMessage } = await renderChatWithFiles([photoPath]);
    await openMediaList();
    await screen.findByLabelText('Photo 1 of 1');

    await Promise.all([
      deleteMessage(),
      waitFor(() => expect(screen.getByText('No photos or videos yet')).toBeOnTheScreen()),
    ]);
  });
});
