import { useWindowDimensions } from 'react-native';

const WIDTH_RATIO = 0.66;
const MAX_WIDTH = 460;
/** The row's padding and the avatar column. */
const ROW_INSETS = 64;
const STATUS_WIDTH = 58;

/** Returns the maximum width of a message, which leaves room for its time and read count. */
export function useMessageWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - ROW_INSETS - STATUS_WIDTH * fontScale;
  return Math.floor(Math.max(width / 2, Math.min(width * WIDTH_RATIO, availableWidth, MAX_WIDTH)));
}
