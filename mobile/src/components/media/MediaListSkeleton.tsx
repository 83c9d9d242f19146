import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

const APPEARANCE_DELAY_MS = 200;
const ROW_OPACITIES = [1, 0.7, 0.4, 0.15];

export function MediaListSkeleton({
  columnCount,
  isStopped,
}: {
  columnCount: number;
  isStopped: boolean;
}) {
  const { t } = useTranslation();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-hidden={isStopped}
      entering={FadeIn.delay(APPEARANCE_DELAY_MS)}
    >
      {ROW_OPACITIES.map((opacity) => (
        <View key={opacity} className="flex-row" style={{ opacity }}>
          {Array.from({ length: columnCount }, (_, index) => (
            <View key={index} className="m-px aspect-square flex-1 bg-separatorLine" />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}
