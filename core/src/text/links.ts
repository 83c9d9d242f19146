import { splitByRanges, type TextRange } from './ranges';

export interface LinkSegment {
  /** For a link, also its URL. */
  text: string;
  isLink: boolean;
}

// Scheme, host, port and path. The host's last label is ASCII, so a Japanese or Korean particle
// that follows it is left out. The path admits no punctuation outside ASCII. There is no `i` flag,
// because together with `u` it matches U+017F as "s".
const URL_PATTERN =
  /(?:[Hh]ttps?|HTTPS?):\/\/(?:[\p{L}\p{N}_-]+\.)*[A-Za-z\d-]+(?::\d+)?(?:[/?#][\p{L}\p{M}\p{N}!#$%&'()*+,./:;=?@[\]^_|~-]*)?/gu;
const TRAILING_PUNCTUATION = ".,:;!?'*~";
const OPENING_BRACKETS = '([';
const CLOSING_BRACKETS = ')]';

/** Returns the index of the first bracket in `url` that has no counterpart, or `url.length`. */
function findUnbalancedBracket(url: string): number {
  const openingIndexes: number[] = [];
  for (let index = 0; index < url.length; index += 1) {
    const character = url.charAt(index);
    if (OPENING_BRACKETS.includes(character)) {
      openingIndexes.push(index);
    } else if (CLOSING_BRACKETS.includes(character) && openingIndexes.pop() === undefined) {
      return index;
    }
  }
  return openingIndexes[0] ?? url.length;
}

function getLinkRange({ 0: url, index }: RegExpExecArray): TextRange {
  let length = findUnbalancedBracket(url);
  while (TRAILING_PUNCTUATION.includes(url.charAt(length - 1))) length -= 1;
  return { start: index, end: index + length };
}

/** Splits `body` into plain text and http or https links. The segments concatenate to `body`. */
export function splitLinks(body: string): LinkSegment[] {
  const linkRanges = Array.from(body.matchAll(URL_PATTERN), getLinkRange);
  return splitByRanges(body, linkRanges).map(({ text, isMatch }) => ({ text, isLink: isMatch }));
}
