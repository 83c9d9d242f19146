import { useTranslation } from 'react-i18next';

import { api, type ProfileData, useUnblockProfileMutation } from '../api/generated';
import { selectGroup } from '../groups/groupsSlice';
import { useErrorText } from '../i18n/errorText';
import { getProfileName } from '../profiles/names';
import { useAppDispatch, useAppSelector } from '../store/hooks';

interface UnblockNotice {
  message: string;
  isError?: boolean;
  undoUnblock?: () => void;
}

/** Unblocks without a confirmation, and passes the outcome to `showNotice`. */
export function useUnblock(profile: ProfileData, showNotice: (notice: UnblockNotice) => void) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const dispatch = useAppDispatch();
  const [deleteBlock, { isLoading }] = useUnblockProfileMutation();
  // The server accepts a new block only from a current member of the profile's group.
  const canUndo = useAppSelector((state) => selectGroup(state, profile.groupId) !== undefined);
  const target = { profileId: profile.id };

  async function restoreBlock() {
    const { error } = await dispatch(api.endpoints.blockProfile.initiate(target));
    if (error) {
      showNotice({ message: getErrorText(error), isError: true });
    }
  }

  async function unblockProfile() {
    const { error } = await deleteBlock(target);
    if (error) {
      showNotice({ message: getErrorText(error), isError: true });
      return;
    }
    showNotice({
      message: t('moderation.unblock.done', { name: getProfileName(t, profile) }),
      undoUnblock: canUndo ? () => void restoreBlock() : undefined,
    });
  }

  return { isPending: isLoading, unblockProfile };
}
