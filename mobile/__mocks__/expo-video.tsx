// jest-expo has no native module for expo-video, whose import would throw.
import { EventEmitter } from 'expo';
import type { VideoPlayerEvents } from 'expo-video';
import { useState } from 'react';
import { View } from 'react-native';

class FakeVideoPlayer extends EventEmitter<VideoPlayerEvents> {
  playing = false;
  currentTime = 0;

  play() {
    this.playing = true;
    this.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.emit('playingChange', { isPlaying: false });
  }
}

export function useVideoPlayer() {
  return useState(() => new FakeVideoPlayer())[0];
}

export function VideoView() {
  return <View />;
}
