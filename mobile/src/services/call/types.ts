import type { ServerEventPayloads } from '@engawa/core/api/events';

type Signal = ServerEventPayloads['call:signal'];
export type SessionDescription = NonNullable<Signal['description']>;
export type IceCandidate = NonNullable<Signal['candidate']>;

/** The part of `RTCPeerConnection` that react-native-webrtc and browsers implement alike. */
export interface PeerConnection {
  readonly connectionState: RTCPeerConnectionState;
  readonly signalingState: RTCSignalingState;
  readonly localDescription: { sdp: string } | null;
  readonly remoteDescription: { sdp: string } | null;
  /** Creates an offer or an answer, whichever `signalingState` requires. */
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: IceCandidate | null }) => void,
  ): void;
  restartIce(): void;
  close(): void;
}

export interface Microphone {
  /** Returns a connection that sends this microphone's audio and plays the audio it receives. */
  createPeerConnection: (iceServers: RTCIceServer[]) => PeerConnection;
  setMuted: (isMuted: boolean) => void;
  releaseStream: () => void;
}

export interface WebRtc {
  openMicrophone: () => Promise<Microphone>;
}

export interface CallAudio {
  /** Call it before `startSession`. After a denial, the call uses no Bluetooth headset. */
  requestHeadsetAccess: () => Promise<void>;
  /** Rings and vibrates, as far as the device's ringer mode allows. */
  startRingtone: (durationSeconds: number) => void;
  stopRingtone: () => void;
  /** Takes the audio focus and enables the proximity sensor. The ringtone must have stopped. */
  startSession: () => void;
  stopSession: () => void;
  startRingback: () => void;
  stopRingback: () => void;
  setSpeaker: (isOn: boolean) => void;
}

interface ServiceNotification {
  title: string;
  description: string;
}

/** Keeps the microphone and JavaScript timers running while the app is in the background. */
export interface ForegroundService {
  /** The service stops when `completion` resolves. */
  startService: (notification: ServiceNotification, completion: Promise<void>) => Promise<void>;
}

export interface CallServices {
  callAudio: CallAudio;
  foregroundService: ForegroundService;
  webRtc: WebRtc;
}
