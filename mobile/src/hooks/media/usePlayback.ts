import { useEvent, useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { useState } from 'react';

function setPlayerTime(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

export function usePlayback(player: VideoPlayer) {
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [seconds, setSeconds] = useState(0);
  const [isSeeking, setIsSeeking] = useState(false);

  function seekTo(targetSeconds: number) {
    setPlayerTime(player, targetSeconds);
    setSeconds(targetSeconds);
  }

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!isSeeking) {
      setSeconds(currentTime);
    }
  });
  useEventListener(player, 'playToEnd', () => {
    player.pause();
    seekTo(0);
  });

  return {
    isPlaying,
    isLoading: status === 'loading',
    seconds,
    togglePlayback: () => (isPlaying ? player.pause() : player.play()),
    startSeeking: () => setIsSeeking(true),
    seekTo,
    finishSeeking: () => setIsSeeking(false),
  };
}
