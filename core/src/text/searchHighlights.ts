import { graphemeSegments, splitGraphemes } from 'unicode-segmenter/grapheme';

import { normalizeField } from './fields';
import { splitByRanges, type TextRange, type TextSegment } from './ranges';
import { foldSearchText } from './searchFolding';

// This many full-width characters fit on the first of a result's two lines on a narrow phone.
const SNIPPET_CONTEXT_GRAPHEMES = 18;

interface FoldedCluster extends TextRange {
  foldedText: string;
}

/** Folds `text` grapheme by grapheme, keeping the source range of each. */
function foldClusters(text: string): FoldedCluster[] {
  const clusters: FoldedCluster[] = [];
  for (const { segment, index } of graphemeSegments(text)) {
    const foldedText = foldSearchText(segment);
    const end = index + segment.length;
    const previous = clusters.at(-1);
    const joinedText = (previous?.foldedText ?? '') + foldedText;
    const composedText = joinedText.normalize('NFC');
    // Normalization composes some separate graphemes, such as the Hangul letters ㅋ and ㅠ.
    if (previous && composedText !== joinedText) {
      previous.foldedText = composedText;
      previous.end = end;
    } else {
      clusters.push({ foldedText, start: index, end });
    }
  }
  return clusters;
}

/** Returns the ranges of `body` that match `query`, extended to whole graphemes. */
export function findHighlightRanges(body: string, query: string): TextRange[] {
  const foldedQuery = foldSearchText(normalizeField('searchQuery', query));
  if (foldedQuery === '') return [];

  const clusters = foldClusters(body);
  const foldedBody = clusters.map((cluster) => cluster.foldedText).join('');
  const clustersByOffset = clusters.flatMap((cluster) =>
    Array<TextRange>(cluster.foldedText.length).fill(cluster),
  );

  const ranges: TextRange[] = [];
  let offset = foldedBody.indexOf(foldedQuery);
  while (offset !== -1) {
    const endOffset = offset + foldedQuery.length;
    for (const { start, end } of clustersByOffset.slice(offset, endOffset)) {
      const previous = ranges.at(-1);
      if (previous && start <= previous.end) previous.end = end;
      else ranges.push({ start, end });
    }
    offset = foldedBody.indexOf(foldedQuery, endOffset);
  }
  return ranges;
}

function truncateStart(text: string): string {
  const graphemes = Array.from(splitGraphemes(text));
  if (graphemes.length <= SNIPPET_CONTEXT_GRAPHEMES) return text;
  const context = graphemes.slice(-SNIPPET_CONTEXT_GRAPHEMES).join('');
  // Drops the word that was cut, unless it is the only one.
  return `…${context.replace(/^\S* (?=\S)/, '')}`;
}

/**
 * Returns `body` without line breaks, starting shortly before the first match of `query`. The end
 * is not truncated, since the view limits the number of lines.
 */
export function getSearchSnippet(body: string, query: string): TextSegment[] {
  const ranges = findHighlightRanges(body, query);
  return splitByRanges(body, ranges).map(({ text, isMatch }, index) => {
    const singleLineText = text.replace(/\s+/g, ' ');
    const precedesFirstMatch = index === 0 && !isMatch && ranges.length > 0;
    return { text: precedesFirstMatch ? truncateStart(singleLineText) : singleLineText, isMatch };
  });
}
