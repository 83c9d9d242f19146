import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';

import type { WebRtc } from './types';

export const webRtc: WebRtc = {
  async openMicrophone() {
    const stream = await mediaDevices.getUserMedia({ audio: true });
    return {
      createPeerConnection(iceServers) {
        const connection = new RTCPeerConnection({ iceServers });
        stream.getTracks().forEach((track) => connection.addTrack(track, stream));
        return connection;
      },
      setMuted: (isMuted) => stream.getTracks().forEach((track) => (track.enabled = !isMuted)),
      // In this library `track.stop()` only disables the native track.
      releaseStream: () => stream.release(),
    };
  },
};
