import type { ProfileData } from '@engawa/core/api/generated';
import { selectGroup } from '@engawa/core/groups/groupsSlice';
import { getProfileName } from '@engawa/core/profiles/names';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { useCallActions } from '@/calls/useCallActions';
import { AppButton } from '@/components/ui/AppButton';

interface CallButtonProps {
  profile: ProfileData;
  /** Called on the press, before the call or the permission sheet appears. */
  onStart: () => void;
}

export function CallButton({ profile, onStart }: CallButtonProps) {
  const { t } = useTranslation();
  const { startCall } = useCallActions();
  const groupName = useAppSelector((state) => selectGroup(state, profile.groupId)?.name ?? '');

  return (
    <AppButton
      icon="call"
      label={t('calls.start', { name: getProfileName(t, profile) })}
      onPress={() => {
        onStart();
        return startCall({ peer: profile, groupName });
      }}
    />
  );
}
