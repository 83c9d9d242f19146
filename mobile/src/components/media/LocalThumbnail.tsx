import type { LocalMedia } from '@engawa/core/media/localMedia';
import { usePreviewUri } from '@engawa/core/media/usePreviewUri';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/services/ServicesContext';

import { DurationBadge } from './DurationBadge';

/** Fills its parent. An icon represents a file that the device cannot decode. */
export function LocalThumbnail({ media }: { media: LocalMedia }) {
  const uri = usePreviewUri(useServices().mediaFiles, media);

  return (
    <View className="flex-1 items-center justify-center bg-neutralContainer">
      {uri ? (
        <Image source={uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={media.kind === 'video' ? 'videocam' : 'image'} />
      )}
      <DurationBadge seconds={media.durationSec} />
    </View>
  );
}
