// The call libraries read their native modules when they load, so import this file before them.
import { NativeModules } from 'react-native';

/** Returns an object whose every property is a Jest mock function. */
function createNativeModule(): Record<string, jest.Mock> {
  return new Proxy<Record<string, jest.Mock>>(
    {},
    { get: (methods, name: string) => (methods[name] ??= jest.fn()) },
  );
}

export const InCallManager = createNativeModule();
export const RNBackgroundActions = createNativeModule();
export const WebRTCModule = createNativeModule();

Object.assign(NativeModules, { InCallManager, RNBackgroundActions, WebRTCModule });
jest.mock('react-native-webrtc/lib/commonjs/Logger');
