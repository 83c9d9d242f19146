import type { UploadRequest } from '@engawa/core/media/localMedia';
import { File, Paths, UploadType } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { deviceMediaServices } from '@/services/media/deviceMediaServices';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));

const { mediaFiles, mediaPicker, remoteMedia } = deviceMediaServices;
const SOURCE = {
  uri: 'https://engawa.invalid/media/1.mp4',
  headers: { Authorization: 'Bearer t' },
};
const releaseObject = jest.fn();
const saveImage = jest.fn();

function createCacheFile(name: string): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return file.uri;
}

function createPhotoAsset(mimeType = 'image/heic'): ImagePickerAsset {
  return { uri: createCacheFile('picked'), type: 'image', width: 0, height: 0, mimeType };
}

function createVideoAsset(duration = 42_000): ImagePickerAsset {
  return { uri: createCacheFile('picked.mov'), type: 'video', width: 1080, height: 1920, duration };
}

function createUploadRequest(): UploadRequest {
  const { signal } = new AbortController();
  return {
    url: 'https://engawa.invalid/media',
    method: 'PUT',
    token: 't',
    signal,
    onProgress: jest.fn(),
  };
}

/** Represents a 3024 x 4032 photo. */
function createManipulatorContext(size = { width: 3024, height: 4032 }): unknown {
  const saveAsync = async (options: { format: string }) => {
    saveImage(options);
    return { ...size, uri: createCacheFile(`resized.${options.format}`) };
  };
  return {
    resize: createManipulatorContext,
    renderAsync: async () => ({ ...size, saveAsync, release: releaseObject }),
    release: releaseObject,
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(createManipulatorContext());
  jest
    .mocked(getThumbnailAsync)
    .mockResolvedValue({ uri: createCacheFile('poster.jpg'), width: 1080, height: 1920 });
});

describe('mediaFiles', () => {
  test('stores a photo as a JPEG of 2,048 px at quality 0.8', async () => {
    const media = await mediaFiles.storeFile(createPhotoAsset());

    expect(media).toMatchObject({
      kind: 'photo',
      mimeType: 'image/jpeg',
      width: 1536,
      height: 2048,
    });
    expect(saveImage).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('keeps the alpha channel of a PNG for the server to flatten', async () => {
    const media = await mediaFiles.storeFile(createPhotoAsset('image/png'));

    expect(media.mimeType).toBe('image/png');
  });

  test('releases the native context and both images', async () => {
    await mediaFiles.storeFile(createPhotoAsset());

    expect(releaseObject).toHaveBeenCalledTimes(3);
  });

  test('keeps a file in the document directory, under an ID that contains no path', async () => {
    const media = await mediaFiles.storeFile(createPhotoAsset());

    expect(await mediaFiles.getPreviewUri(media)).toBe(
      `${Paths.document.uri}outbox/${media.fileId}`,
    );
  });

  test('converts the duration of a video from milliseconds', async () => {
    expect(await mediaFiles.storeFile(createVideoAsset())).toMatchObject({ durationSec: 42 });
  });

  test('rejects a video over 3 minutes', async () => {
    await expect(mediaFiles.storeFile(createVideoAsset(181_000))).rejects.toThrow('video_too_long');
  });

  test('stores a video that the device cannot decode, without a preview', async () => {
    jest.mocked(getThumbnailAsync).mockRejectedValueOnce(new Error('unsupported codec'));

    const media = await mediaFiles.storeFile(createVideoAsset());

    expect(await mediaFiles.getPreviewUri(media)).toBeNull();
  });

  test('reports a failed write as storage_failed', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('no space left'));

    await expect(mediaFiles.storeFile(createPhotoAsset())).rejects.toThrow('storage_failed');
  });

  test('uploads the multipart field `file` with the token and the abort signal', async () => {
    const uploadSpy = jest.spyOn(File.prototype, 'upload');
    const request = createUploadRequest();

    await mediaFiles.uploadFile(await mediaFiles.storeFile(createPhotoAsset()), request);

    expect(uploadSpy.mock.lastCall?.[1]).toMatchObject({
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers: { Authorization: 'Bearer t' },
      signal: request.signal,
    });
  });

  test('reports upload progress as a fraction', async () => {
    const uploadSpy = jest.spyOn(File.prototype, 'upload');
    const request = createUploadRequest();
    await mediaFiles.uploadFile(await mediaFiles.storeFile(createPhotoAsset()), request);

    uploadSpy.mock.lastCall?.[1]?.onProgress?.({ bytesSent: 64, totalBytes: 100 });

    expect(request.onProgress).toHaveBeenLastCalledWith(0.64);
  });

  test('deletes a video and its poster', async () => {
    const media = await mediaFiles.storeFile(createVideoAsset());
    expect(await mediaFiles.getPreviewUri(media)).not.toBeNull();

    await mediaFiles.deleteFile(media);

    expect(await mediaFiles.getPreviewUri(media)).toBeNull();
    await expect(mediaFiles.uploadFile(media, createUploadRequest())).rejects.toThrow(
      'attachment_invalid',
    );
  });
});

describe('mediaPicker', () => {
  test('limits the library selection to the remaining count', async () => {
    await mediaPicker.pickAttachments('library', 7);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        selectionLimit: 7,
      }),
    );
  });

  test('limits a recording to 3 minutes', async () => {
    await mediaPicker.pickAttachments('videoCamera', 7);

    expect(launchCameraAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mediaTypes: ['videos'], videoMaxDuration: 180 }),
    );
  });

  test('returns no asset when the user cancels', async () => {
    expect(await mediaPicker.pickAttachments('photoCamera', 1)).toEqual([]);
    expect(await mediaPicker.pickAvatar('library')).toBeNull();
  });
});

describe('remoteMedia', () => {
  test('downloads with the headers, and replaces an earlier copy', async () => {
    const downloadSpy = jest.spyOn(File, 'downloadFileAsync');

    const uri = await remoteMedia.downloadFile(SOURCE, 'engawa-1.mp4');

    expect(uri).toBe(`${Paths.cache.uri}exports/engawa-1.mp4`);
    expect(downloadSpy.mock.lastCall?.[2]).toEqual({ headers: SOURCE.headers, idempotent: true });
  });

  test('streams a video with the headers', async () => {
    expect(await remoteMedia.resolveVideoSource(SOURCE)).toEqual(SOURCE);
  });
});
