import type { KeyboardEvent } from 'react';

const IME_KEY_CODE = 229;

/**
 * Whether an input method consumes the key press. Safari ends the composition before the
 * `keydown` of the confirming Enter, so only `keyCode` identifies that event.
 */
export function isImeKeyEvent({ nativeEvent }: KeyboardEvent): boolean {
  return nativeEvent.isComposing || nativeEvent.keyCode === IME_KEY_CODE;
}
