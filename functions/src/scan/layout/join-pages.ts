import { findMaxBy, sumBy } from '@core/collections';
import { foldText } from '@core/text';

import type { TextLine } from './text-line';

/** A status bar, a tab bar or a line that is cut in half may stand between the overlap and the edge of the image. */
const MAX_EDGE_LINE_COUNT = 6;
/** A shorter repetition is taken as printed, because two groups may both list "1 Prise Salz". */
const MIN_OVERLAP_WORD_COUNT = 5;

function getLineKey(line: TextLine | undefined): string | undefined {
  return line && foldText(line.text).replace(/[^\p{L}\p{N}]/gu, '');
}

function takeCommonPrefix(lines: TextLine[], otherLines: TextLine[]): TextLine[] {
  const endIndex = lines.findIndex((line, index) => getLineKey(line) !== getLineKey(otherLines[index]));
  return endIndex < 0 ? lines : lines.slice(0, endIndex);
}

/** Returns the lines at the start of `page` that repeat the end of `previousPage`. */
function findOverlap(previousPage: TextLine[], page: TextLine[]): TextLine[] {
  const overlaps = page.slice(0, MAX_EDGE_LINE_COUNT + 1).flatMap((_line, startIndex) =>
    previousPage.map((_previousLine, previousIndex) => {
      const overlap = takeCommonPrefix(page.slice(startIndex), previousPage.slice(previousIndex));
      const remainingCount = previousPage.length - previousIndex - overlap.length;
      const isLong = sumBy(overlap, ({ words }) => words.length) >= MIN_OVERLAP_WORD_COUNT;
      const isOverlap = isLong ? remainingCount <= MAX_EDGE_LINE_COUNT : startIndex === 0 && remainingCount === 0;
      return isOverlap ? overlap : [];
    }),
  );
  return findMaxBy(overlaps, (overlap) => overlap.length) ?? [];
}

/** Concatenates `pages`. Consecutive screenshots overlap, and an ingredient that is read twice would be bought twice. */
export function joinPages(pages: TextLine[][]): TextLine[] {
  return pages.flatMap((page, index) => {
    const overlap = findOverlap(pages[index - 1] ?? [], page);
    return page.filter((line) => !overlap.includes(line));
  });
}
