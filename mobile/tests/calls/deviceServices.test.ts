// Runs each library's own JavaScript, and replaces only its native module.
import { AppRegistry, PermissionsAndroid, Platform, Vibration } from 'react-native';
import { setImmediate as flushPromises } from 'node:timers/promises';

import type { CallServices } from '@/services/call/types';

import { InCallManager, RNBackgroundActions, WebRTCModule } from '../support/nativeCallModules';

const { callAudio, foregroundService, webRtc }: CallServices = jest.requireActual(
  '@/services/call/deviceCallServices',
).deviceCallServices;
const isIos = Platform.OS === 'ios';

beforeEach(() => jest.clearAllMocks());

describe('webRtc', () => {
  beforeEach(() => {
    const track = { id: 'track-1', kind: 'audio', enabled: true, readyState: 'live' };
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
    WebRTCModule.requestPermission.mockResolvedValue(true);
    WebRTCModule.getUserMedia.mockImplementation((_, resolve) => resolve('stream-1', [track]));
    WebRTCModule.peerConnectionInit.mockReturnValue(true);
    const rtpParameters = { codecs: [], encodings: [], headerExtensions: [], rtcp: {} };
    WebRTCModule.peerConnectionAddTrack.mockReturnValue({
      transceiver: { sender: { rtpParameters }, receiver: { rtpParameters } },
    });
  });

  test('opens the microphone without the camera', async () => {
    await webRtc.openMicrophone();

    expect(Object.keys(WebRTCModule.getUserMedia.mock.lastCall[0])).toEqual(['audio']);
  });

  test('a peer connection uses the ICE servers', async () => {
    const iceServer = { urls: ['turn:turn.invalid:3478'], username: '1:a', credential: 'b' };

    (await webRtc.openMicrophone()).createPeerConnection([{ ...iceServer }]);

    expect(WebRTCModule.peerConnectionInit.mock.lastCall[0]).toEqual({ iceServers: [iceServer] });
  });

  test('a peer connection sends the microphone track', async () => {
    (await webRtc.openMicrophone()).createPeerConnection([]);

    expect(WebRTCModule.peerConnectionAddTrack.mock.lastCall[1]).toBe('track-1');
  });

  test('muting disables the native track', async () => {
    (await webRtc.openMicrophone()).setMuted(true);

    expect(WebRTCModule.mediaStreamTrackSetEnabled).toHaveBeenCalledWith(-1, 'track-1', false);
  });

  test('releasing the stream releases the native track', async () => {
    (await webRtc.openMicrophone()).releaseStream();

    expect(WebRTCModule.mediaStreamTrackRelease).toHaveBeenCalledWith('track-1');
  });
});

describe('callAudio', () => {
  test('starts an audio session with automatic routing', () => {
    callAudio.startSession();

    expect(InCallManager.start).toHaveBeenCalledWith('audio', true, '');
  });

  test('rings and vibrates for the whole duration', () => {
    const expectedPattern = [0, 1000, 1000, 1000];
    const vibrateSpy = jest.spyOn(Vibration, 'vibrate').mockImplementation();

    callAudio.startRingtone(3);

    if (isIos) {
      expect(InCallManager.startRingtone).toHaveBeenCalledWith('_BUNDLE_', 'default');
      expect(vibrateSpy).toHaveBeenCalledWith(expectedPattern, false);
    } else {
      const { startRingtoneWithVibration } = InCallManager;
      expect(startRingtoneWithVibration).toHaveBeenCalledWith('_DEFAULT_', 3, expectedPattern);
    }
  });

  test('plays the bundled ringback tone on iOS and the system tone on Android', () => {
    callAudio.startRingback();

    expect(InCallManager.startRingback).toHaveBeenCalledWith(isIos ? '_BUNDLE_' : '_DTMF_');
  });

  test('turning the speaker off selects the default route (0), not the earpiece (-1)', () => {
    callAudio.setSpeaker(true);
    callAudio.setSpeaker(false);

    expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[1], [0]]);
  });
});

describe('foregroundService', () => {
  async function startService(completion: Promise<void>) {
    // Android runs the registered task once the native service has started.
    const registerSpy = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
    await foregroundService.startService({ title: 'Call', description: 'Tap' }, completion);
    void registerSpy.mock.lastCall?.[1]()({});
    await flushPromises();
  }

  test('runs with the microphone type during the call', async () => {
    await startService(new Promise(() => {}));

    expect(RNBackgroundActions.start).toHaveBeenCalledWith(
      expect.objectContaining({ taskTitle: 'Call', foregroundServiceType: ['microphone'] }),
    );
    expect(RNBackgroundActions.stop).not.toHaveBeenCalled();
  });

  test('stops when the call completes', async () => {
    await startService(Promise.resolve());

    expect(RNBackgroundActions.stop).toHaveBeenCalledTimes(1);
  });
});

test.each([30, 31])('only Android 12 and later asks for Bluetooth: version %i', async (version) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

  await callAudio.requestHeadsetAccess();

  const isRequired = !isIos && version === 31;
  expect(request.mock.calls).toEqual(isRequired ? [['android.permission.BLUETOOTH_CONNECT']] : []);
});
