import { type MediaViewerOptions, useMediaViewer } from '@engawa/core/media/useMediaViewer';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { GroupLoader } from '@/components/groups/GroupLoader';
import { VideoControls } from '@/components/media/viewer/VideoControls';
import { ViewerBar } from '@/components/media/viewer/ViewerBar';
import { ViewerGallery } from '@/components/media/viewer/ViewerGallery';
import { ViewerHeader } from '@/components/media/viewer/ViewerHeader';
import { ViewerNotice } from '@/components/media/viewer/ViewerNotice';
import { ViewerThumbnails } from '@/components/media/viewer/ViewerThumbnails';
import { useViewerPlayer } from '@/hooks/media/useViewerPlayer';
import { type StackScreenProps, useAppNavigation } from '@/navigation/types';

function MediaViewer(options: MediaViewerOptions) {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const viewer = useMediaViewer(options);
  const player = useViewerPlayer(viewer);
  const galleryRef = useRef<GalleryRefType>(null);
  const [areBarsVisible, setAreBarsVisible] = useState(true);
  const toggleBars = useCallback(() => setAreBarsVisible((areVisible) => !areVisible), []);
  const closeViewer = useCallback(() => navigation.goBack(), [navigation]);
  const { item, items } = viewer;

  return (
    <View className="flex-1 bg-mediaBackground" onAccessibilityEscape={closeViewer}>
      {isFocused && <StatusBar style="light" />}
      <ViewerGallery
        ref={galleryRef}
        viewer={viewer}
        initialIndex={options.initialIndex}
        player={player}
        onTap={toggleBars}
        onDismiss={closeViewer}
      />
      <ViewerNotice viewer={viewer} />
      <ViewerBar edge="top" isVisible={areBarsVisible}>
        <ViewerHeader viewer={viewer} onClose={closeViewer} />
      </ViewerBar>
      <ViewerBar edge="bottom" isVisible={areBarsVisible && (player !== null || items.length > 1)}>
        {player && (
          <VideoControls key={item.id} player={player} durationSec={item.durationSec ?? 0} />
        )}
        {items.length > 1 && (
          <ViewerThumbnails
            items={items}
            selectedIndex={viewer.index}
            onSelect={(index) => galleryRef.current?.setIndex(index)}
          />
        )}
      </ViewerBar>
    </View>
  );
}

export function MediaViewerScreen({ route: { params } }: StackScreenProps<'MediaViewer'>) {
  return <GroupLoader groupId={params.groupId}>{() => <MediaViewer {...params} />}</GroupLoader>;
}
