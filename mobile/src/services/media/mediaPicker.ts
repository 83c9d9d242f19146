import { LIMITS } from '@engawa/core/api/limits.generated';
import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerControllerQualityType,
} from 'expo-image-picker';

import type { MediaPicker, PickerSource } from './types';

const ATTACHMENT_OPTIONS: Record<PickerSource, ImagePickerOptions> = {
  library: {
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
  },
  photoCamera: { mediaTypes: ['images'] },
  videoCamera: {
    mediaTypes: ['videos'],
    videoMaxDuration: LIMITS.videoSeconds,
    // At the default quality, an iOS recording exceeds the size limit long before the time limit.
    videoQuality: UIImagePickerControllerQualityType.VGA640x480,
  },
};

const AVATAR_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  allowsEditing: true,
  aspect: [1, 1],
};

async function launchPicker(source: PickerSource, options: ImagePickerOptions) {
  const launch = source === 'library' ? launchImageLibraryAsync : launchCameraAsync;
  return (await launch(options)).assets ?? [];
}

export const mediaPicker: MediaPicker = {
  pickAttachments: (source, maxCount) =>
    launchPicker(source, { ...ATTACHMENT_OPTIONS[source], selectionLimit: maxCount }),
  pickAvatar: async (source) => (await launchPicker(source, AVATAR_OPTIONS))[0] ?? null,
};
