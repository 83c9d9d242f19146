import { useEffect, useState } from 'react';

import type { LocalMedia, MediaStore } from './localMedia';

/** Returns the still image of `media`, or null while it loads and if there is none. */
export function usePreviewUri(store: MediaStore<never>, media: LocalMedia | null): string | null {
  const [preview, setPreview] = useState<{ fileId: string; uri: string | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    if (media) {
      const showPreview = (uri: string | null) =>
        isCurrent && setPreview({ fileId: media.fileId, uri });
      store.getPreviewUri(media).then(showPreview, () => showPreview(null));
    }
    return () => {
      isCurrent = false;
    };
  }, [store, media]);

  return preview && preview.fileId === media?.fileId ? preview.uri : null;
}
