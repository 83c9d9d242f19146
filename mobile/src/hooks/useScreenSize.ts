import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** The side margin of dialogs and empty states, which is halved on narrow screens. */
export function useWideMargin(): number {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH ? 16 : 32;
}

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
