import { useSetGroupMuteMutation } from '@engawa/core/api/generated';
import { receiveOwnProfile, selectGroup } from '@engawa/core/groups/groupsSlice';
import { useAppDispatch, useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/lists/SwitchRow';
import { useOptimisticSwitch } from '@/hooks/useOptimisticSwitch';

export function MuteGroupRow({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector((state) => selectGroup(state, groupId)?.currentProfile);
  const [setGroupMute] = useSetGroupMuteMutation();

  async function saveMute(isMuted: boolean) {
    const updatedProfile = await setGroupMute({ groupId, groupMuteUpdate: { isMuted } }).unwrap();
    dispatch(receiveOwnProfile(updatedProfile));
  }

  const [isMuted, setIsMuted] = useOptimisticSwitch(profile?.isMuted ?? false, saveMute);

  return (
    <SwitchRow
      icon="notifications-off"
      title={t('notifications.mute')}
      isChecked={isMuted}
      onChange={setIsMuted}
    />
  );
}
