import { getAttachmentLabel } from '@engawa/core/media/mediaText';
import type { MediaViewerState } from '@engawa/core/media/useMediaViewer';
import type { VideoPlayer } from 'expo-video';
import { type Ref, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { ViewerPage } from './ViewerPage';

const PAGE_GAP = 16;
const DISMISS_DISTANCE = 100;

interface ViewerGalleryProps {
  ref: Ref<GalleryRefType>;
  viewer: MediaViewerState;
  initialIndex: number;
  player: VideoPlayer | null;
  onTap: () => void;
  onDismiss: () => void;
}

/** Swipe sideways to change the item, pinch or double-tap to zoom, and pull down to dismiss. */
export function ViewerGallery({
  ref,
  viewer,
  initialIndex,
  player,
  onTap,
  onDismiss,
}: ViewerGalleryProps) {
  const { t } = useTranslation();
  const isDismissed = useSharedValue(false);

  // After the release, the gallery calls this for every frame of its return animation.
  const handlePull = useCallback(
    ({ released, translateY }: VerticalPullOptions) => {
      'worklet';
      if (released && translateY > DISMISS_DISTANCE && !isDismissed.get()) {
        isDismissed.set(true);
        scheduleOnRN(onDismiss);
      }
    },
    [isDismissed, onDismiss],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={getAttachmentLabel(t, viewer.item, viewer.index, viewer.items.length)}
      className="flex-1"
    >
      <Gallery
        ref={ref}
        data={viewer.items}
        initialIndex={initialIndex}
        gap={PAGE_GAP}
        windowSize={3}
        tapOnEdgeToItem={false}
        keyExtractor={(item) => item.id}
        renderItem={(item, index) =>
          viewer.getStatus(item) === 'ready' ? (
            <ViewerPage
              item={item}
              player={index === viewer.index ? player : null}
              onError={() => viewer.recordFailure(item.id)}
            />
          ) : (
            <View />
          )
        }
        onIndexChange={viewer.setIndex}
        onTap={onTap}
        onVerticalPull={handlePull}
      />
    </View>
  );
}
