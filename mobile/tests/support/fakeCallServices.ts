import { FakePeerConnection } from './FakePeerConnection';

function createFakeMicrophone() {
  const connection = new FakePeerConnection();
  return {
    connection,
    createPeerConnection: jest.fn(() => connection),
    setMuted: jest.fn(),
    releaseStream: jest.fn(),
  };
}

function createFakeWebRtc() {
  const microphones: ReturnType<typeof createFakeMicrophone>[] = [];
  const openMicrophone = jest.fn(async () => {
    const microphone = createFakeMicrophone();
    microphones.push(microphone);
    return microphone;
  });
  return { microphones, openMicrophone };
}

function createFakeForegroundService() {
  const service = {
    isRunning: false,
    async startService(_notification: unknown, completion: Promise<void>) {
      service.isRunning = true;
      void completion.then(() => (service.isRunning = false));
    },
  };
  return service;
}

export function createFakeCallServices() {
  return {
    callAudio: {
      requestHeadsetAccess: jest.fn(async () => {}),
      startRingtone: jest.fn(),
      stopRingtone: jest.fn(),
      startSession: jest.fn(),
      stopSession: jest.fn(),
      startRingback: jest.fn(),
      stopRingback: jest.fn(),
      setSpeaker: jest.fn(),
    },
    foregroundService: createFakeForegroundService(),
    webRtc: createFakeWebRtc(),
  };
}
