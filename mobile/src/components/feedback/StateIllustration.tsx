import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui/Icon';
import { type Tone, TONE_COLORS } from '@/theme/tones';
import { useThemeColors } from '@/theme/useThemeColors';

import illustrationImage from '../../../assets/state-illustration.png';

const IMAGE_SIZE = { width: 168, height: 132 };
const BUBBLE_FRAME = { left: 70, top: 44, width: 80, height: 52, borderRadius: 22 };
const BUBBLE_TAIL_PATH = 'M83 88L80 105L100 94Z';

export function StateIllustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  const colors = useThemeColors();
  const { container, foreground } = TONE_COLORS[tone];

  return (
    <View aria-hidden>
      <Image source={illustrationImage} style={IMAGE_SIZE} />
      <Svg {...IMAGE_SIZE} style={StyleSheet.absoluteFill}>
        <Path d={BUBBLE_TAIL_PATH} fill={colors[container]} />
      </Svg>
      <View
        className="absolute items-center justify-center"
        style={{ ...BUBBLE_FRAME, backgroundColor: colors[container] }}
      >
        <Icon name={icon} size={30} color={foreground} />
      </View>
    </View>
  );
}
