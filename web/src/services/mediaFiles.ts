// Unsent files, in IndexedDB. They are ArrayBuffers because Safari's private mode rejects Blobs.
import { RequestError } from '@engawa/core/api/errors';
import type { MediaStore } from '@engawa/core/media/localMedia';
import { delMany, get, setMany } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';

import { preparePhoto } from './media/preparePhoto';
import { prepareVideo, VIDEO_TYPES } from './media/prepareVideo';
import { uploadBlob } from './media/uploadBlob';

/** Object URLs by file ID. */
const previewUrls = new Map<string, Promise<string | null>>();

const getContentKey = (fileId: string) => `media:${fileId}`;
const getPreviewKey = (fileId: string) => `media:${fileId}:preview`;

async function createPreviewUrl(fileId: string): Promise<string | null> {
  const buffer = await get<ArrayBuffer>(getPreviewKey(fileId));
  return buffer ? URL.createObjectURL(new Blob([buffer], { type: 'image/jpeg' })) : null;
}

export const mediaFiles: MediaStore<File> = {
  async storeFile(file) {
    if (file.size === 0) throw new RequestError('media_empty');
    const prepareFile = VIDEO_TYPES.includes(file.type) ? prepareVideo : preparePhoto;
    const { content, preview, ...properties } = await prepareFile(file);
    const fileId = createUuid();
    try {
      await setMany([
        [getContentKey(fileId), await content.arrayBuffer()],
        [getPreviewKey(fileId), await preview?.arrayBuffer()],
      ]);
    } catch {
      throw new RequestError('storage_failed');
    }
    return { ...properties, fileId, mimeType: content.type };
  },

  getPreviewUri({ fileId }) {
    const previewUrl = previewUrls.get(fileId) ?? createPreviewUrl(fileId);
    previewUrls.set(fileId, previewUrl);
    return previewUrl;
  },

  async uploadFile({ fileId, mimeType }, request) {
    const buffer = await get<ArrayBuffer>(getContentKey(fileId));
    if (!buffer) throw new RequestError('attachment_invalid');
    return uploadBlob(new Blob([buffer], { type: mimeType }), request);
  },

  async deleteFile({ fileId }) {
    await delMany([getContentKey(fileId), getPreviewKey(fileId)]);
    const previewUrl = await previewUrls.get(fileId);
    previewUrls.delete(fileId);
    if (previewUrl) URL.revokeObjectURL(previewUrl);
  },
};
