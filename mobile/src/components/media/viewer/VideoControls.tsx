import { formatVideoDuration } from '@engawa/core/i18n/durations';
import Slider from '@react-native-community/slider';
import type { VideoPlayer } from 'expo-video';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { usePlayback } from '@/hooks/media/usePlayback';
import { useThemeColors } from '@/theme/useThemeColors';

function TimeText({ seconds }: { seconds: number }) {
  return (
    <AppText variant="bodySmall" color="textOnFill" style={{ fontVariant: ['tabular-nums'] }}>
      {formatVideoDuration(seconds)}
    </AppText>
  );
}

export function VideoControls({
  player,
  durationSec,
}: {
  player: VideoPlayer;
  durationSec: number;
}) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const playback = usePlayback(player);

  return (
    <View className="flex-row items-center gap-2 pl-1 pr-4">
      {playback.isLoading ? (
        <View className="h-11 w-11 justify-center">
          <Spinner color="textOnFill" />
        </View>
      ) : (
        <IconButton
          icon={playback.isPlaying ? 'pause' : 'play-arrow'}
          label={playback.isPlaying ? t('media.viewer.pause') : t('media.viewer.play')}
          color="textOnFill"
          onPress={playback.togglePlayback}
        />
      )}
      <TimeText seconds={playback.seconds} />
      <Slider
        accessibilityLabel={t('media.viewer.seek')}
        tapToSeek
        value={playback.seconds}
        maximumValue={durationSec}
        minimumTrackTintColor={colors.textOnFill}
        maximumTrackTintColor={colors.controlOutline}
        thumbTintColor={colors.textOnFill}
        style={{ flex: 1, height: 44 }}
        onSlidingStart={playback.startSeeking}
        onValueChange={playback.seekTo}
        onSlidingComplete={playback.finishSeeking}
      />
      <TimeText seconds={Math.round(durationSec)} />
    </View>
  );
}
