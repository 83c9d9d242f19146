import { useState } from 'react';

import { type AppError, isTransientError, toAppError } from '../api/errors';
import { selectGroup } from '../groups/groupsSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { deleteAvatar, uploadAvatar } from './avatar';
import type { LocalMedia, MediaStore } from './localMedia';
import { usePreviewUri } from './usePreviewUri';

interface Failure {
  error: AppError;
  /** Absent when the same request would fail again. */
  retryChange?: () => void;
}

/** Changes the own avatar in a group. A change is saved at once, also if the caller unmounts. */
export function useAvatar<Source>(groupId: string, store: MediaStore<Source>) {
  const dispatch = useAppDispatch();
  const profile = useAppSelector((state) => selectGroup(state, groupId)?.currentProfile);
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [uploadingMedia, setUploadingMedia] = useState<LocalMedia | null>(null);
  const previewUri = usePreviewUri(store, uploadingMedia);

  async function runChange(change: () => Promise<void>): Promise<void> {
    setFailure(null);
    setIsPending(true);
    try {
      await change();
    } catch (thrown) {
      const error = toAppError(thrown);
      const retryChange = () => void runChange(change);
      setFailure(isTransientError(error) ? { error, retryChange } : { error });
    }
    setIsPending(false);
  }

  async function uploadSource(source: Source): Promise<void> {
    const media = await store.storeFile(source);
    setUploadingMedia(media);
    try {
      await dispatch(uploadAvatar(groupId, media));
    } finally {
      setUploadingMedia(null);
      await store.deleteFile(media);
    }
  }

  return {
    profileId: profile?.id ?? '',
    /** The chosen photo while it uploads, and otherwise the saved one. */
    avatarUrl: previewUri ?? profile?.avatarUrl,
    hasAvatar: Boolean(profile?.avatarUrl),
    isPending,
    failure,
    changeAvatar: (source: Source) => runChange(() => uploadSource(source)),
    removeAvatar: () => runChange(() => dispatch(deleteAvatar(groupId))),
  };
}
