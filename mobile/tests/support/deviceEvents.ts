import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, BackHandler } from 'react-native';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const backListeners = new Set<() => unknown>();

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => addListener(appStateListeners, listener));
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_type, listener) => addListener(backListeners, listener));
});

export async function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

/** Calls the listeners from newest to oldest until one handles the event, as Android does. */
export async function pressHardwareBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
}
