import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import type { CallAudio } from './types';

// iOS has no API for the user's ringtone or a ringback tone. `_BUNDLE_` plays assets/sounds.
const RINGTONE = Platform.OS === 'ios' ? '_BUNDLE_' : '_DEFAULT_';
const RINGBACK = Platform.OS === 'ios' ? '_BUNDLE_' : '_DTMF_';
const ANDROID_12_API_LEVEL = 31;

export const callAudio: CallAudio = {
  async requestHeadsetAccess() {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
    }
  },
  startRingtone(durationSeconds) {
    // The library plays the pattern once, so the pattern covers the whole duration.
    const vibrationPattern = [0, ...Array.from({ length: durationSeconds }, () => 1000)];
    InCallManager.startRingtone(RINGTONE, vibrationPattern, 'default', durationSeconds);
  },
  stopRingtone: () => InCallManager.stopRingtone(),
  startSession: () => InCallManager.start({ media: 'audio' }),
  stopSession: () => InCallManager.stop(),
  startRingback: () => InCallManager.startRingback(RINGBACK),
  stopRingback: () => InCallManager.stopRingback(),
  // `false` would force the earpiece although a headset is connected.
  // @ts-expect-error The library's types omit `null`, which selects the default route.
  setSpeaker: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn ? true : null),
};
