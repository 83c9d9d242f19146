import { createGroup } from '@engawa/test-support/clients';
import { generatePhoto, uploadFile } from '@engawa/test-support/media';
import { waitUntil } from '@engawa/test-support/polling';
import { expect, inject, test, vi } from 'vitest';

import { RequestError } from '../src/api/errors';
import { selectDraft } from '../src/drafts/draftsSlice';
import { selectRejection } from '../src/media/attachmentsSlice';
import { cancelUpload } from '../src/media/cancelUpload';
import { addAttachments } from '../src/media/draftAttachments';
import type { LocalMedia } from '../src/media/localMedia';
import { selectUploadFraction } from '../src/media/uploadProgress';
import { retryMessage } from '../src/outbox/outboxSlice';
import { startTestClient } from './support/testClient';

function createMedia(fileId: string): LocalMedia {
  return { fileId, kind: 'photo', mimeType: 'image/jpeg', width: 4, height: 3, durationSec: null };
}

async function storeFile(name: string): Promise<LocalMedia> {
  if (name === 'corrupt') throw new RequestError('media_corrupt');
  return createMedia(name);
}

async function startMediaClient() {
  const client = await startTestClient(await createGroup(inject('server')));
  const { dispatch, getState } = client.store;
  const { groupId } = client.member;
  return {
    ...client,
    uploadMock: vi.mocked(client.context.mediaFiles.uploadFile),
    addFiles: (names: string[]) => dispatch(addAttachments(groupId, names, storeFile)),
    getDraft: () => selectDraft(getState(), groupId),
    getRejection: () => selectRejection(getState(), groupId),
  };
}

/** Queues a message with two photos, whose first upload stays in progress. */
async function startUpload() {
  const client = await startMediaClient();
  client.uploadMock.mockReturnValue(new Promise(() => {}));
  client.queueMessage('Round 2', { attachments: ['a', 'b'].map(createMedia) });
  const [, request] = await waitUntil(() => client.uploadMock.mock.lastCall);
  return { client, request, entry: await waitUntil(() => client.getOutbox()[0]) };
}

test('a rejected file is reported, and the others are added in order', async () => {
  const client = await startMediaClient();

  await client.addFiles(['a', 'corrupt', 'b']);

  expect(client.getDraft().attachments).toEqual(['a', 'b'].map(createMedia));
  expect(client.getRejection()?.code).toBe('media_corrupt');
});

test('two overlapping selections add at most 10 files', async () => {
  const client = await startMediaClient();

  await Promise.all([client.addFiles([...'abcdef']), client.addFiles([...'ghijkl'])]);

  expect(client.getDraft().attachments).toHaveLength(10);
  expect(client.getRejection()?.code).toBe('too_many_attachments');
});

test('upload progress covers all files of a message', async () => {
  const { client, request, entry } = await startUpload();

  request.onProgress(0.5);

  expect(selectUploadFraction(client.store.getState(), entry)).toBe(0.25);
});

test('cancelling aborts the request', async () => {
  const { client, request, entry } = await startUpload();

  client.store.dispatch(cancelUpload(entry));

  expect(request.signal.aborted).toBe(true);
});

test('cancelling deletes the files', async () => {
  const { client, entry } = await startUpload();

  client.store.dispatch(cancelUpload(entry));

  expect(client.context.mediaFiles.deleteFile).toHaveBeenCalledTimes(2);
});

test('a retry uploads only the files that were not finished', async () => {
  const client = await startMediaClient();
  const photoPath = await generatePhoto({ width: 40, height: 30 });
  const uploadPhoto = async () => ({
    status: 200,
    body: JSON.stringify(await uploadFile(client.member, photoPath)),
  });
  client.uploadMock
    .mockImplementation(uploadPhoto)
    .mockImplementationOnce(uploadPhoto)
    .mockRejectedValueOnce(new RequestError('storage_full'));
  client.queueMessage('', { attachments: ['a', 'b'].map(createMedia) });
  const failedEntry = await waitUntil(() => client.getOutbox().find((entry) => entry.error));

  client.store.dispatch(retryMessage(failedEntry.clientId));
  await client.waitForEmptyOutbox();

  expect(client.uploadMock.mock.calls.map(([media]) => media.fileId)).toEqual(['a', 'b', 'b']);
  expect(client.getMessages()[0]?.attachments).toHaveLength(2);
});
