import { mediaFiles } from '@engawa/web/src/services/mediaFiles';

import { mediaPicker } from '@/services/media/mediaPicker';
import type { MediaServices, MediaSource } from '@/services/media/types';

async function fetchBlob({ uri, headers }: MediaSource): Promise<Blob> {
  const response = await fetch(uri, { headers });
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return response.blob();
}

async function downloadFile(source: MediaSource): Promise<string> {
  return URL.createObjectURL(await fetchBlob(source));
}

/** The picker is the browser's file dialog, and files are stored as in the web client. */
export const previewMediaServices: MediaServices = {
  mediaPicker,
  mediaFiles: {
    ...mediaFiles,
    async storeFile({ uri }) {
      const blob = await fetchBlob({ uri });
      return mediaFiles.storeFile(new File([blob], 'file', { type: blob.type }));
    },
  },
  remoteMedia: {
    downloadFile,
    // A `<video>` element cannot send the Authorization header.
    resolveVideoSource: async (source) => ({ uri: await downloadFile(source) }),
  },
};
