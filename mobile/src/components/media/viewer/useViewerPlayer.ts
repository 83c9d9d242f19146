import type { MediaViewerState } from '@engawa/core/media/useMediaViewer';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect } from 'react';

import { useMediaSource } from '@/hooks/useMediaSource';
import { useServices } from '@/services/ServicesContext';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

function configurePlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
}

/** Plays the viewer's current item. Returns null when that is not a playable video. */
export function useViewerPlayer({
  item,
  getStatus,
  recordFailure,
}: MediaViewerState): VideoPlayer | null {
  const { remoteMedia } = useServices();
  const player = useVideoPlayer(null, configurePlayer);
  const isPlayable = item.kind === 'video' && getStatus(item) === 'ready';
  const source = useMediaSource(isPlayable ? item.url : null);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (isPlayable && status === 'error') {
      recordFailure(item.id);
    }
  });

  useEffect(() => {
    // Not in the cleanup: on unmount the native player is already released.
    player.pause();
    let isCurrent = true;
    if (source) {
      remoteMedia.loadVideo(player, source).then(
        () => isCurrent && player.play(),
        () => isCurrent && recordFailure(item.id),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [item.id, player, recordFailure, remoteMedia, source]);

  return isPlayable ? player : null;
}
