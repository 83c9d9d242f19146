import { useTranslation } from 'react-i18next';

import { LIMITS } from '../api/limits.generated';
import { selectDraft } from '../drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectPreparingCount } from './attachmentsSlice';
import { removeAttachment } from './draftAttachments';

export function useDraftAttachments(groupId: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attachments = useAppSelector((state) => selectDraft(state, groupId).attachments);
  const preparingCount = useAppSelector((state) => selectPreparingCount(state, groupId));
  const fileCount = attachments.length + preparingCount;

  return {
    thumbnails: attachments.map((media, index) => ({
      media,
      removeLabel: t(`media.draft.remove.${media.kind}`, { position: index + 1 }),
      removeFile: () => dispatch(removeAttachment(groupId, media.fileId)),
    })),
    preparingCount,
    isEmpty: fileCount === 0,
    isFull: fileCount >= LIMITS.attachmentCount,
    counterText: `${fileCount}/${LIMITS.attachmentCount}`,
    counterLabel: t('media.draft.count', { position: fileCount, total: LIMITS.attachmentCount }),
  };
}
