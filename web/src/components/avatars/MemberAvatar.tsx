import type { ProfileData } from '@engawa/core/api/generated';
import { MdPerson } from 'react-icons/md';

import { ProfileAvatar } from './ProfileAvatar';

/** Shows a silhouette for a deleted user, and while `profile` is being fetched. */
export function MemberAvatar({ profile, size }: { profile?: ProfileData; size: 32 | 40 }) {
  if (profile?.displayName && !profile.isDeleted) {
    const { id, displayName, avatarUrl } = profile;
    return <ProfileAvatar profileId={id} name={displayName} avatarUrl={avatarUrl} size={size} />;
  }
  return (
    <MdPerson
      aria-hidden
      size={size}
      className="rounded-full bg-neutralContainer p-1.5 text-textMuted"
    />
  );
}
