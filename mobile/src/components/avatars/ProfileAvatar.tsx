import { isBlank } from '@engawa/core/text/characters';
import { getProfileColor } from '@engawa/core/theme/identity';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useMediaSource } from '@/hooks/useMediaSource';
import { useThemeScheme } from '@/theme/useThemeColors';

import { NameInitial } from './NameInitial';

interface ProfileAvatarProps {
  profile: { id: string; displayName: string | null; avatarUrl?: string | null };
  size: number;
}

/** The initial stays behind the photo, so it shows while the photo loads and if loading fails. */
export function ProfileAvatar({ profile, size }: ProfileAvatarProps) {
  const source = useMediaSource(profile.avatarUrl);
  const isDark = useThemeScheme() === 'dark';
  const { strong, pale } = getProfileColor(profile.id);
  const name = profile.displayName ?? '';

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: isDark ? strong : pale }}
    >
      {isBlank(name) ? (
        <Icon name="person" size={size / 2} color={isDark ? 'textOnFill' : 'textMuted'} />
      ) : (
        <NameInitial name={name} containerSize={size} color={isDark ? pale : strong} />
      )}
      {source && (
        <Image source={source} recyclingKey={source.uri} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
