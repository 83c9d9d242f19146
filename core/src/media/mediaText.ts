import type { TFunction } from 'i18next';

import type { AttachmentData } from '../api/generated';
import { LIMITS } from '../api/limits.generated';
import { formatDuration } from '../i18n/durations';
import { getErrorText } from '../i18n/errorText';
import type { Rejection } from './attachmentsSlice';
import { MAX_VIDEO_MEGABYTES } from './limits';

const VIDEO_TITLE_KEYS = {
  video_too_long: 'media.rejection.videoTooLong',
  video_too_large: 'media.rejection.videoTooLarge',
} as const;

export function describeRejection(t: TFunction, rejection: Rejection) {
  switch (rejection.code) {
    case 'too_many_attachments':
      return {
        title: t('media.rejection.tooMany'),
        message: t('media.rejection.countLimit', { total: LIMITS.attachmentCount }),
      };
    case 'video_too_long':
    case 'video_too_large':
      return {
        title: t(VIDEO_TITLE_KEYS[rejection.code]),
        message: t('media.rejection.videoLimits', {
          duration: formatDuration(t, LIMITS.videoSeconds),
          maxMegabytes: MAX_VIDEO_MEGABYTES,
        }),
        isVideo: true,
      };
    default:
      return { title: t('media.rejection.other'), message: getErrorText(t, rejection) };
  }
}

/** Returns the accessible name of the attachment at `index` in a list of `total`. */
export function getAttachmentLabel(
  t: TFunction,
  { kind, status }: AttachmentData,
  index: number,
  total: number,
): string {
  return status === 'ready'
    ? t(`media.label.${kind}`, { position: index + 1, total })
    : t(`media.status.${status}`);
}
