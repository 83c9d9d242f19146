import { Easing } from 'react-native-reanimated';

export const EASE_OUT = Easing.bezier(0, 0, 0.58, 1);

export const DURATIONS_MS = {
  enter: 240,
  exit: 180,
  selection: 160,
  error: 150,
  reducedMotion: 100,
};
