import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// With an unloaded font, every icon updates its state after the test has rendered.
jest.mock('expo-font', () => ({ isLoaded: () => true }));

// The preset's native module stub returns undefined for `randomUUID`.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

// FlashList's own `jestSetup` replaces the list with an export that version 2.0 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 60 }),
  };
});

// The test renderer has no native view handles, and a sheet warns when its scroll view lacks one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// Paper components that draw an icon, such as Button and Portal, would bundle a second icon font.
jest.mock('react-native-paper/lib/module/components/MaterialCommunityIcon', () => {
  throw new Error('an import from react-native-paper adds MaterialCommunityIcons to the bundle');
});

// A real server sends events at any time, so their updates cannot be wrapped in `act`. Testing
// Library still enables the flag inside its own `act` calls.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// React's development build captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;
