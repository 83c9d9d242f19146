import type { IceCandidate, SessionDescription } from '@/services/call/types';

type Listener = (event: { candidate: IceCandidate | null }) => void;

/** Follows the signaling states of `RTCPeerConnection`. A test sets the connection state. */
export class FakePeerConnection {
  connectionState: RTCPeerConnectionState = 'new';
  signalingState: RTCSignalingState = 'stable';
  localDescription: SessionDescription | null = null;
  remoteDescription: SessionDescription | null = null;
  readonly remoteCandidates: IceCandidate[] = [];
  private readonly listeners = new Map<string, Listener>();
  private iceGeneration = 0;

  async setLocalDescription() {
    const type = this.signalingState === 'have-remote-offer' ? 'answer' : 'offer';
    this.localDescription = { type, sdp: `${type} ${this.iceGeneration}` };
    this.signalingState = type === 'offer' ? 'have-local-offer' : 'stable';
  }

  async setRemoteDescription(description: SessionDescription) {
    if ((description.type === 'answer') !== (this.signalingState === 'have-local-offer')) {
      throw new Error(`${description.type} is invalid in state ${this.signalingState}`);
    }
    this.remoteDescription = description;
    this.signalingState = description.type === 'offer' ? 'have-remote-offer' : 'stable';
  }

  async addIceCandidate(candidate: IceCandidate) {
    if (!this.remoteDescription) {
      throw new Error('remoteDescription is null');
    }
    this.remoteCandidates.push(candidate);
  }

  addEventListener(type: string, listener: Listener) {
    this.listeners.set(type, listener);
  }

  restartIce() {
    this.iceGeneration += 1;
  }

  /** Unlike a browser, react-native-webrtc reports the `closed` state with an event. */
  close() {
    this.setConnectionState('closed');
  }

  setConnectionState(state: RTCPeerConnectionState) {
    this.connectionState = state;
    this.listeners.get('connectionstatechange')?.({ candidate: null });
  }

  emitCandidate(candidate: IceCandidate | null) {
    this.listeners.get('icecandidate')?.({ candidate });
  }
}
