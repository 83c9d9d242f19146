import type { ProfileData } from '@engawa/core/api/generated';
import { getProfileName } from '@engawa/core/profiles/names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/avatars/MemberAvatar';
import { MemberBadge } from '@/components/members/MemberBadge';
import { UserText } from '@/components/ui/UserText';

interface ProfileListItemProps {
  profile: ProfileData | undefined;
  /** Shown at the end of the row. */
  children: ReactNode;
}

export function ProfileListItem({ profile, children }: ProfileListItemProps) {
  const { t } = useTranslation();
  return (
    <li className="flex min-h-14 items-center gap-3 py-1">
      <MemberAvatar profile={profile} size={40} />
      <span className="flex min-w-0 flex-1 flex-wrap items-center gap-x-2">
        <UserText className="text-titleMedium">{getProfileName(t, profile)}</UserText>
        {profile?.isGuest && !profile.isDeleted && <MemberBadge isGuest />}
      </span>
      <span className="max-w-[45%] text-end">{children}</span>
    </li>
  );
}
