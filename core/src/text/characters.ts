// These definitions are the same as those in server/engawa/text.py.
const WHITESPACE_PATTERN = /\p{White_Space}/u;
// U+2800 (blank Braille pattern) and U+1D159 (null notehead) are symbols that render as nothing.
const VISIBLE_PATTERN =
  /[^\p{Default_Ignorable_Code_Point}\p{Cf}\u2800\u{1D159}\p{White_Space}\p{Cc}\p{M}]/u;
const UNSTORABLE_PATTERN = /[\0\p{Cs}]/u;
const SINGLE_LINE_FORBIDDEN_PATTERN = /[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims Unicode White_Space. `String.prototype.trim` keeps U+0085 and removes U+FEFF. */
export function trimWhitespace(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && WHITESPACE_PATTERN.test(text.charAt(start))) start += 1;
  while (end > start && WHITESPACE_PATTERN.test(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end);
}

/** Returns whether `text` has no visible character. */
export function isBlank(text: string): boolean {
  return !VISIBLE_PATTERN.test(text);
}

/** Returns whether `text` has no NUL or lone surrogate, which PostgreSQL cannot store. */
export function isStorable(text: string): boolean {
  return !UNSTORABLE_PATTERN.test(text);
}

/** Returns whether `text` has no control, line separator or bidirectional override character. */
export function isSingleLine(text: string): boolean {
  return !SINGLE_LINE_FORBIDDEN_PATTERN.test(text);
}

/**
 * Converts full-width characters to ASCII and removes the invisible format characters that copied
 * text can contain. For addresses, codes and links only: other text is kept as written.
 */
export function normalizeTypedText(text: string): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}
