import type { WebRtc } from '@/services/call/types';

export const browserWebRtc: WebRtc = {
  async openMicrophone() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const tracks = stream.getTracks();
    const player = Object.assign(new Audio(), { autoplay: true });
    return {
      createPeerConnection(iceServers) {
        const connection = new RTCPeerConnection({ iceServers });
        connection.addEventListener('track', ({ track }) => {
          player.srcObject = new MediaStream([track]);
        });
        tracks.forEach((track) => connection.addTrack(track, stream));
        return connection;
      },
      setMuted: (isMuted) => tracks.forEach((track) => (track.enabled = !isMuted)),
      releaseStream() {
        tracks.forEach((track) => track.stop());
        player.srcObject = null;
      },
    };
  },
};
