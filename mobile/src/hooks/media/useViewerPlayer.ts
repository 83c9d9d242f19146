import type { MediaViewerState } from '@engawa/core/media/useMediaViewer';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useMediaSource } from '@/hooks/useMediaSource';
import type { MediaSource } from '@/services/media/types';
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
  const isScreenVisible = useIsScreenVisible();
  const isPlayable = item.kind === 'video' && getStatus(item) === 'ready';
  const source = useMediaSource(isPlayable ? item.url : null);
  const [resolution, setResolution] = useState<{ input: MediaSource; output: MediaSource }>();
  const playerSource = resolution?.input === source ? resolution.output : null;
  // A new source releases the previous player, which stops its sound and its download.
  const player = useVideoPlayer(playerSource, configurePlayer);

  useEffect(() => {
    let isCurrent = true;
    if (source) {
      remoteMedia.resolveVideoSource(source).then(
        (output) => isCurrent && setResolution({ input: source, output }),
        () => recordFailure(item.id),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [item.id, recordFailure, remoteMedia, source]);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (playerSource && status === 'error') {
      recordFailure(item.id);
    }
  });

  useEffect(() => {
    if (playerSource) {
      player.play();
    }
  }, [player, playerSource]);

  useEffect(() => {
    if (!isScreenVisible) {
      player.pause();
    }
  }, [isScreenVisible, player]);

  return playerSource && player;
}
