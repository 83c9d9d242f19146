import type { AttachmentKind } from '../api/generated';

/** A photo or video that is stored on this device until it is sent or discarded. */
export interface LocalMedia {
  /** Identifies the file to `MediaFiles`, also after a restart. */
  fileId: string;
  kind: AttachmentKind;
  mimeType: string;
  /** Both sides are 0 if this device cannot decode the file. */
  width: number;
  height: number;
  durationSec: number | null;
}

export interface UploadRequest {
  url: string;
  method: 'POST' | 'PUT';
  token: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface MediaFiles {
  /** Sends the file as the multipart field `file`. Resolves for any HTTP status. */
  uploadFile: (
    media: LocalMedia,
    request: UploadRequest,
  ) => Promise<{ status: number; body: string }>;
  deleteFile: (media: LocalMedia) => Promise<void>;
}

/** `Source` is what the platform's picker returns for one file. */
export interface MediaStore<Source> extends MediaFiles {
  /** Checks the limits, resizes a photo and stores a copy. Rejects with a `RequestError`. */
  storeFile: (source: Source) => Promise<LocalMedia>;
  /** Returns the URI of a still image, or null if this device cannot decode the file. */
  getPreviewUri: (media: LocalMedia) => Promise<string | null>;
}
