import { formatMemberLabels, type MemberEntry } from '@engawa/core/members/memberList';
import { getProfileName } from '@engawa/core/profiles/names';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { MdBlock } from 'react-icons/md';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { UserText } from '@/components/ui/UserText';

import { MemberBadge } from './MemberBadge';

interface MemberRowProps {
  member: MemberEntry;
  onSelect: (profileId: string) => void;
}

export const MemberRow = memo(function MemberRow({ member, onSelect }: MemberRowProps) {
  const { t } = useTranslation();
  const { profile, isBlocked } = member;
  const name = getProfileName(t, profile);
  const labels = formatMemberLabels(t, member);
  return (
    <li>
      <button
        type="button"
        aria-haspopup="dialog"
        className="pressable flex min-h-12 w-full items-center gap-2.5 rounded-field px-2 py-1 text-start -outline-offset-2 hover:bg-backgroundGrouped"
        onClick={() => onSelect(profile.id)}
      >
        <ProfileAvatar profileId={profile.id} name={name} avatarUrl={profile.avatarUrl} size={32} />
        <span className="flex min-w-0 grow flex-col items-start">
          <UserText className="line-clamp-2 max-w-full font-medium desktop:text-bodyMedium desktop:font-medium">
            {name}
          </UserText>
          {labels && <span className="text-bodySmall text-textMuted">{labels}</span>}
        </span>
        {isBlocked && <MdBlock aria-hidden size={16} className="text-errorForeground" />}
        <MemberBadge isGuest={profile.isGuest} />
      </button>
    </li>
  );
});
