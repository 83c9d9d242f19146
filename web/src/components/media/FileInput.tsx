import type { Ref } from 'react';

import { VIDEO_TYPES } from '@/services/media/prepareVideo';

const PHOTO_TYPES = ['image/*', '.heic', '.heif'];

interface FileInputProps {
  /** Click the element to open the browser's picker. */
  ref: Ref<HTMLInputElement>;
  isSinglePhoto?: boolean;
  onSelect: (files: File[]) => void;
}

export function FileInput({ ref, isSinglePhoto = false, onSelect }: FileInputProps) {
  return (
    <input
      ref={ref}
      hidden
      type="file"
      multiple={!isSinglePhoto}
      accept={(isSinglePhoto ? PHOTO_TYPES : [...PHOTO_TYPES, ...VIDEO_TYPES]).join()}
      onChange={({ currentTarget: input }) => {
        onSelect([...(input.files ?? [])]);
        // Choosing the same file again must fire another change event.
        input.value = '';
      }}
    />
  );
}
