// Unsent files. They are in the document directory, because the system can clear the cache.
import { RequestError } from '@engawa/core/api/errors';
import { checkVideoLimits, JPEG_QUALITY } from '@engawa/core/media/limits';
import type { LocalMedia } from '@engawa/core/media/localMedia';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { resizePhoto } from './resizePhoto';
import type { MediaServices } from './types';

// iOS changes the container's path between launches, so only the file ID is persisted.
const getDirectory = () => new Directory(Paths.document, 'outbox');
const getContentFile = (fileId: string) => new File(getDirectory(), fileId);
const getPosterFile = (fileId: string) => new File(getDirectory(), `${fileId}.poster.jpg`);

async function moveFile(sourceUri: string, destination: File): Promise<void> {
  try {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).move(destination);
  } catch {
    throw new RequestError('storage_failed');
  }
}

async function storePhoto(asset: ImagePickerAsset): Promise<LocalMedia> {
  const { uri, ...properties } = await resizePhoto(asset).catch(() => {
    throw new RequestError('media_corrupt');
  });
  const fileId = randomUUID() + Paths.extname(uri);
  await moveFile(uri, getContentFile(fileId));
  return { ...properties, fileId, kind: 'photo', durationSec: null };
}

async function storeVideo(asset: ImagePickerAsset): Promise<LocalMedia> {
  const { uri, width, height, duration: durationMs } = asset;
  const durationSec = durationMs ? durationMs / 1000 : null;
  checkVideoLimits(new File(uri).size, durationSec);

  // The server can convert a codec that this device cannot decode.
  const poster = await getThumbnailAsync(uri, { quality: JPEG_QUALITY }).catch(() => null);
  const fileId = randomUUID() + Paths.extname(uri);
  await moveFile(uri, getContentFile(fileId));
  if (poster) {
    await moveFile(poster.uri, getPosterFile(fileId));
  }
  const mimeType = asset.mimeType ?? 'video/mp4';
  return { fileId, kind: 'video', mimeType, width, height, durationSec };
}

export const mediaFiles: MediaServices['mediaFiles'] = {
  storeFile: (asset) => (asset.type === 'video' ? storeVideo(asset) : storePhoto(asset)),

  getPreviewUri({ fileId, kind }) {
    const file = kind === 'video' ? getPosterFile(fileId) : getContentFile(fileId);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  async uploadFile({ fileId, mimeType }, { url, method, token, signal, onProgress }) {
    const file = getContentFile(fileId);
    if (!file.exists) {
      throw new RequestError('attachment_invalid');
    }
    return file.upload(url, {
      httpMethod: method,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType,
      headers: { Authorization: `Bearer ${token}` },
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    });
  },

  deleteFile({ fileId }) {
    const files = [getContentFile(fileId), getPosterFile(fileId)];
    files.filter((file) => file.exists).forEach((file) => file.delete());
    return Promise.resolve();
  },
};
