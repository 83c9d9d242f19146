import type { AttachmentKind } from '../api/generated';

/** A photo or video that is stored on this device until it is sent or discarded. */
export interface LocalMedia {
  /** Identifies the file to `MediaFiles`, also after a restart. */
  fileId: string;
  kind: AttachmentKind;
  mimeType: string;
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
