import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { isBlank } from './characters';

/** Returns the first visible grapheme of `name` for an icon, or '' when `name` is blank. */
export function getFirstGrapheme(name: string): string {
  for (const grapheme of splitGraphemes(name)) {
    if (!isBlank(grapheme)) return grapheme;
  }
  return '';
}
