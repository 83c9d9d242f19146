const LATIN_MARKS_PATTERN = /(\p{Script=Latin})\p{M}+/gu;

/** Equates the same strings as Python's `str.casefold`, which JavaScript lacks. */
function foldCase(text: string): string {
  return (
    text
      .toLowerCase()
      // Upper-casing expands "ß" to "SS". Dotless "ı" is skipped, since it would become "i".
      .replace(/[^ı]+/g, (part) => part.toUpperCase().toLowerCase())
      .replaceAll('ς', 'σ')
  );
}

/** Removes the differences that the server's search ignores: case, width and Latin accents. */
export function foldSearchText(text: string): string {
  return foldCase(text.normalize('NFKC'))
    .normalize('NFD')
    .replace(LATIN_MARKS_PATTERN, '$1')
    .normalize('NFC');
}
