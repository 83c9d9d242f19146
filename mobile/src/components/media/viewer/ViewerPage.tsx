import type { MediaItemData } from '@engawa/core/api/generated';
import { type VideoPlayer, VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { fitContainer } from 'react-native-zoom-toolkit';

import { RemoteImage } from '../RemoteImage';

interface ViewerPageProps {
  item: MediaItemData;
  /** Null unless this page is the current video. */
  player: VideoPlayer | null;
  onError: () => void;
}

/** The cached thumbnail shows until the photo or the first video frame covers it. */
export function ViewerPage({ item, player, onError }: ViewerPageProps) {
  const size = fitContainer(item.width / item.height, useSafeAreaFrame());

  return (
    <View style={size}>
      <RemoteImage url={item.thumbnailUrl} />
      {item.kind === 'photo' && (
        <RemoteImage url={item.url} allowDownscaling={false} onError={onError} />
      )}
      {player && (
        // Android's default SurfaceView does not follow the gallery's transforms.
        <VideoView
          player={player}
          nativeControls={false}
          surfaceType="textureView"
          style={[StyleSheet.absoluteFill, size]}
        />
      )}
    </View>
  );
}
