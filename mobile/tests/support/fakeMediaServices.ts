import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';

import { checkVideoLimits } from '@engawa/core/media/limits';
import type { LocalMedia, UploadRequest } from '@engawa/core/media/localMedia';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { MediaServices, MediaSource } from '@/services/media/types';

/** The `uri` of an asset is a path on this machine, whose content is really uploaded. */
function createFakeMediaFiles() {
  const pathsByFileId = new Map<string, string>();

  async function storeFile({
    uri,
    type,
    width,
    height,
    duration,
  }: ImagePickerAsset): Promise<LocalMedia> {
    const durationSec = duration ? duration / 1000 : null;
    checkVideoLimits(0, durationSec);
    const fileId = randomUUID();
    pathsByFileId.set(fileId, uri);
    const kind = type === 'video' ? 'video' : 'photo';
    return { fileId, kind, mimeType: 'application/octet-stream', width, height, durationSec };
  }

  async function uploadFile({ fileId }: LocalMedia, { url, method, token }: UploadRequest) {
    const body = new FormData();
    body.append('file', await openAsBlob(String(pathsByFileId.get(fileId))));
    const headers = { Authorization: `Bearer ${token}` };
    const response = await fetch(url, { method, headers, body });
    return { status: response.status, body: await response.text() };
  }

  return {
    storeFile,
    uploadFile: jest.fn(uploadFile),
    getPreviewUri: async ({ fileId }: LocalMedia) => `file://${pathsByFileId.get(fileId)}`,
    deleteFile: jest.fn(async ({ fileId }: LocalMedia) => void pathsByFileId.delete(fileId)),
  };
}

/** The pickers behave as if cancelled until a test sets their result. */
export function createFakeMediaServices() {
  return {
    mediaFiles: createFakeMediaFiles(),
    mediaPicker: {
      pickAttachments: jest.fn(async (): Promise<ImagePickerAsset[]> => []),
      pickAvatar: jest.fn(async (): Promise<ImagePickerAsset | null> => null),
    },
    remoteMedia: {
      downloadFile: jest.fn(async (_source: unknown, fileName: string) => `file:///${fileName}`),
      resolveVideoSource: jest.fn(async (source: MediaSource) => source),
    },
  } satisfies MediaServices;
}
