import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { formatMemberLabels, type MemberEntry } from '@engawa/core/members/memberList';
import { getProfileName } from '@engawa/core/profiles/names';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { ListItem } from '@/components/lists/ListItem';
import { Icon } from '@/components/ui/Icon';

import { MemberBadge } from './MemberBadge';

interface MemberRowProps {
  member: MemberEntry;
  onSelect: (profileId: string) => void;
}

export const MemberRow = memo(function MemberRow({ member, onSelect }: MemberRowProps) {
  const { t } = useTranslation();
  const { formatJoinedDate } = useDateFormats();
  const { profile, isBlocked } = member;

  return (
    <ListItem
      isEmphasized
      minHeight={60}
      title={getProfileName(t, profile)}
      description={formatMemberLabels(t, member) || formatJoinedDate(profile.joinedAt)}
      leading={<ProfileAvatar profile={profile} size={40} />}
      trailing={
        <>
          {isBlocked && <Icon name="block" size={18} color="errorForeground" />}
          <MemberBadge isGuest={profile.isGuest} />
        </>
      }
      onPress={() => onSelect(profile.id)}
    />
  );
});
