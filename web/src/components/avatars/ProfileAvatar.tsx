import { getProfileColor } from '@engawa/core/theme/identity';
import clsx from 'clsx';
import { useState } from 'react';

import { Initial } from './Initial';

interface ProfileAvatarProps {
  profileId: string;
  name: string;
  avatarUrl?: string | null;
  size: 24 | 32 | 40 | 56 | 88 | 140;
}

/** Decorative: show the name beside it. The initial remains if the photo fails to load. */
export function ProfileAvatar({ profileId, name, avatarUrl, size }: ProfileAvatarProps) {
  const [failedUrl, setFailedUrl] = useState<string>();
  const { strong, pale } = getProfileColor(profileId);
  const style = { width: size, height: size, '--strong': strong, '--pale': pale };
  return (
    <span
      aria-hidden
      style={style}
      className={clsx(
        'relative flex shrink-0 items-center justify-center overflow-hidden rounded-full font-semibold',
        'bg-[--pale] text-[--strong] dark:bg-[--strong] dark:text-[--pale]',
      )}
    >
      <Initial name={name} containerSize={size} />
      {avatarUrl && avatarUrl !== failedUrl && (
        <img
          src={avatarUrl}
          alt=""
          loading="lazy"
          className="absolute size-full object-cover"
          onError={() => setFailedUrl(avatarUrl)}
        />
      )}
    </span>
  );
}
