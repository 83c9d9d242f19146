import type { AttachmentData } from '@engawa/core/api/generated';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMediaSource } from '@/hooks/useMediaSource';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppNavigation } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';

const FILE_FORMATS = {
  photo: { extension: 'jpg', mimeType: 'image/jpeg' },
  video: { extension: 'mp4', mimeType: 'video/mp4' },
};

/** Downloads `attachment` and opens the system's share sheet, which can also save it. */
export function useShareAttachment(attachment: AttachmentData) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { remoteMedia, sharing } = useServices();
  const { showSnackbar } = useSnackbar();
  const source = useMediaSource(attachment.url);
  const [isSharing, setIsSharing] = useState(false);

  async function shareAttachment() {
    if (!source) {
      return;
    }
    const { extension, mimeType } = FILE_FORMATS[attachment.kind];
    setIsSharing(true);
    try {
      const uri = await remoteMedia.downloadFile(source, `engawa-${attachment.id}.${extension}`);
      if (navigation.isFocused()) {
        await sharing.shareFile({ uri, mimeType });
      }
    } catch {
      showSnackbar({ icon: 'cloud-off', message: t('media.viewer.shareFailed') });
    }
    setIsSharing(false);
  }

  return { isSharing, shareAttachment };
}
