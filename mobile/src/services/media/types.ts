import type { MediaStore } from '@engawa/core/media/localMedia';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { VideoPlayer } from 'expo-video';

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
  loadVideo: (player: VideoPlayer, source: MediaSource) => Promise<void>;
}

export interface MediaServices {
  mediaFiles: MediaStore<ImagePickerAsset>;
  mediaPicker: MediaPicker;
  remoteMedia: RemoteMedia;
}
