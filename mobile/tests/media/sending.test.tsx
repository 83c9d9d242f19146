import { callApi, createGroup, signInUser } from '@engawa/test-support/clients';
import { generatePhoto, listMedia } from '@engawa/test-support/media';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import type { ImagePickerAsset } from 'expo-image-picker';

import { openChat } from '../support/navigation';
import { renderApp } from '../support/renderApp';
import { renderChat } from '../support/renderChat';
import { getServer } from '../support/server';
import { pressButton, submitMessage } from '../support/userActions';

let photo: ImagePickerAsset;

beforeAll(async () => {
  const size = { width: 40, height: 30 };
  photo = { ...size, type: 'image', uri: await generatePhoto(size) };
});

describe('attachments', () => {
  async function renderDraft(assets: ImagePickerAsset[]) {
    const ken = await createGroup(getServer());
    const { services } = await renderChat(ken);
    services.mediaPicker.pickAttachments.mockResolvedValueOnce(assets);
    await pressButton('Add photos or videos');
    await pressButton('Choose from library');
    return { ken, services };
  }

  test('chosen photos are sent in one message', async () => {
    const { ken } = await renderDraft([photo, photo]);

    await submitMessage('Round 2');

    expect(await screen.findByLabelText('Photo 2 of 2')).toBeOnTheScreen();
    expect(await listMedia(ken)).toHaveLength(2);
  });

  test('a removed photo leaves the draft and the device', async () => {
    const { services } = await renderDraft([photo, photo, photo]);

    await pressButton('Remove photo 2');

    expect(screen.getByText('2/10')).toBeOnTheScreen();
    expect(services.mediaFiles.deleteFile).toHaveBeenCalledTimes(1);
  });

  test('a video over 3 minutes is rejected with the limits', async () => {
    await renderDraft([{ ...photo, type: 'video', duration: 181_000 }]);

    expect(await screen.findByRole('alert')).toHaveTextContent(/too long.*3 minutes and 100 MB/);
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  test('a full draft explains the limit instead of opening the picker', async () => {
    await renderDraft(Array(10).fill(photo));

    await pressButton('Add photos or videos');

    expect(await screen.findByRole('alert')).toHaveTextContent(/up to 10 photos or videos/);
  });

  test('a denied camera shows how to allow it', async () => {
    const { services } = await renderChat(await createGroup(getServer()));
    services.permissions.statuses.camera = 'denied';

    await pressButton('Add photos or videos');
    await pressButton('Take a photo');

    expect(await screen.findByText('Turn on the camera')).toBeOnTheScreen();
    expect(services.mediaPicker.pickAttachments).not.toHaveBeenCalled();
  });

  test('cancelling an upload returns its caption to the field', async () => {
    const { services } = await renderDraft([photo]);
    services.mediaFiles.uploadFile.mockReturnValueOnce(new Promise(() => {}));
    await submitMessage('Round 2');

    await pressButton('Cancel sending');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Round 2');
    expect(screen.queryByLabelText('Cancel sending')).toBeNull();
  });

  test('an interrupted upload is sent after a restart', async () => {
    const { services } = await renderDraft([photo]);
    services.mediaFiles.uploadFile.mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Send');
    await waitFor(() => expect(services.mediaFiles.uploadFile).toHaveBeenCalled());

    await screen.unmountAsync();
    await renderApp(undefined, services);
    await openChat();

    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });
});

describe('the avatar of an incomplete profile', () => {
  async function renderProfileSetup() {
    const user = await signInUser(getServer());
    await callApi(user, 'POST', '/groups', { clientId: randomUUID(), name: 'Go Club' });
    const { services } = await renderApp(user);
    services.mediaPicker.pickAvatar.mockResolvedValue(photo);
    await openChat();
    return services;
  }

  async function choosePhoto() {
    await pressButton('Add a profile photo');
    await pressButton('Choose from library');
  }

  test('can be set and removed', async () => {
    await renderProfileSetup();
    await choosePhoto();

    await pressButton('Change profile photo');
    await pressButton('Remove photo');

    expect(await screen.findByLabelText('Add a profile photo')).toBeOnTheScreen();
  });

  test('is uploaded by Retry after a network failure', async () => {
    const services = await renderProfileSetup();
    services.mediaFiles.uploadFile.mockRejectedValueOnce(new Error('connection reset'));
    await choosePhoto();

    await pressButton('Retry');

    expect(await screen.findByLabelText('Change profile photo')).toBeOnTheScreen();
  });

  test('shows why the server refused a file, without Retry', async () => {
    const services = await renderProfileSetup();
    services.mediaPicker.pickAvatar.mockResolvedValue({ ...photo, uri: __filename });

    await choosePhoto();

    expect(await screen.findByRole('alert')).toHaveTextContent(/type of file can’t be sent/);
    expect(screen.queryByText('Retry')).toBeNull();
  });
});
