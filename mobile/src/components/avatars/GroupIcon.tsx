import { isBlank } from '@engawa/core/text/characters';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useThemeColors } from '@/theme/useThemeColors';

import { GroupBackground } from './GroupBackground';
import { NameInitial } from './NameInitial';

const RADIUS_RATIO = 0.3;
const TILES_PER_ROW = 3;

export function GroupIcon({ name, size }: { name: string; size: number }) {
  const colors = useThemeColors();

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * RADIUS_RATIO }}
    >
      <GroupBackground name={name} tileSize={size / TILES_PER_ROW} />
      {isBlank(name) ? (
        <Icon name="groups" size={size / 2} color="textOnFill" />
      ) : (
        <NameInitial name={name} containerSize={size} color={colors.textOnFill} />
      )}
    </View>
  );
}
