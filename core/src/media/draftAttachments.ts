import { toAppError } from '../api/errors';
import { LIMITS } from '../api/limits.generated';
import { selectDraft, updateDraft } from '../drafts/draftsSlice';
import type { AppThunk } from '../store/context';
import type { RootState } from '../store/reducer';
import { changePreparingCount, selectPreparingCount, setRejection } from './attachmentsSlice';
import type { LocalMedia } from './localMedia';

/** Returns how many more files the group's draft can take. */
export function selectRemainingCount(state: RootState, groupId: string): number {
  const storedCount = selectDraft(state, groupId).attachments.length;
  return LIMITS.attachmentCount - storedCount - selectPreparingCount(state, groupId);
}

/** Adds `sources` to the draft in order. A rejected file does not stop the others. */
export function addAttachments<Source>(
  groupId: string,
  sources: Source[],
  storeFile: (source: Source) => Promise<LocalMedia>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const acceptedSources = sources.slice(0, selectRemainingCount(getState(), groupId));
    const isOverLimit = acceptedSources.length < sources.length;
    dispatch(
      setRejection({ groupId, rejection: isOverLimit ? { code: 'too_many_attachments' } : null }),
    );
    dispatch(changePreparingCount({ groupId, delta: acceptedSources.length }));

    // Sequential, because one decoded photo can take 200 MB of memory.
    for (const source of acceptedSources) {
      try {
        const media = await storeFile(source);
        const attachments = [...selectDraft(getState(), groupId).attachments, media];
        dispatch(updateDraft({ groupId, attachments }));
      } catch (error) {
        dispatch(setRejection({ groupId, rejection: toAppError(error) }));
      }
      dispatch(changePreparingCount({ groupId, delta: -1 }));
    }
  };
}

export function removeAttachment(groupId: string, fileId: string): AppThunk {
  return (dispatch, getState) => {
    const { attachments } = selectDraft(getState(), groupId);
    const remaining = attachments.filter((media) => media.fileId !== fileId);
    dispatch(updateDraft({ groupId, attachments: remaining }));
    dispatch(setRejection({ groupId, rejection: null }));
  };
}
