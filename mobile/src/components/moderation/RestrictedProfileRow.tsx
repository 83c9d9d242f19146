import type { ProfileData } from '@engawa/core/api/generated';
import { getProfileName } from '@engawa/core/profiles/names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { AppText } from '@/components/ui/AppText';

interface RestrictedProfileRowProps {
  profile: ProfileData;
  description: string;
  /** The button that lifts the block or ban. With large text it wraps below the name. */
  children: ReactNode;
}

export function RestrictedProfileRow({
  profile,
  description,
  children,
}: RestrictedProfileRowProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 py-3.5 pl-4 pr-3">
      <View className="grow basis-[124px] flex-row items-center gap-3">
        <ProfileAvatar profile={profile} size={40} />
        <View accessible className="flex-1">
          <AppText variant="titleMedium">{getProfileName(t, profile)}</AppText>
          <AppText variant="bodySmall" color="textMuted">
            {description}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}
