// jest-expo has no native module for expo-video, whose import would throw.
import { EventEmitter } from 'expo';
import type { VideoPlayerEvents, VideoSource, VideoViewProps } from 'expo-video';
import { useMemo } from 'react';
import { View } from 'react-native';

class FakeVideoPlayer extends EventEmitter<VideoPlayerEvents> {
  playing = false;
  currentTime = 0;

  constructor(public source: VideoSource) {
    super();
  }

  play() {
    this.playing = true;
    this.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.emit('playingChange', { isPlaying: false });
  }
}

export function useVideoPlayer(source: VideoSource) {
  return useMemo(() => new FakeVideoPlayer(source), [source]);
}

export function VideoView(props: VideoViewProps) {
  return <View testID="video" {...props} />;
}
