import type { MediaStore } from '@engawa/core/media/localMedia';
import type { ImagePickerAsset } from 'expo-image-picker';

/** Android's camera intent captures either photos or videos, so they are separate sources. */
export type PickerSource = 'library' | 'photoCamera' | 'videoCamera';

export interface MediaPicker {
  /** Resolves to an empty list when the user cancels. */
  pickAttachments: (source: PickerSource, maxCount: number) => Promise<ImagePickerAsset[]>;
  /** Resolves to a photo that the user cropped to a square, or to null when the user cancels. */
  pickAvatar: (source: PickerSource) => Promise<ImagePickerAsset | null>;
}

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface RemoteMedia {
  /** Returns the URI of a temporary local copy. */
  downloadFile: (source: MediaSource, fileName: string) => Promise<string>;
  /** Returns a source that the platform's video player can load. */
  resolveVideoSource: (source: MediaSource) => Promise<MediaSource>;
}

export interface MediaServices {
  mediaFiles: MediaStore<ImagePickerAsset>;
  mediaPicker: MediaPicker;
  remoteMedia: RemoteMedia;
}
