/** The detector often misses a lone digit before a line, and that digit is usually a quantity. */
import { getPixel, type GrayImage } from '../imaging/gray-image';
import type { RecognizedWord } from '../page-recognizer';
import { createRange, getQuantile } from '../statistics';
import type { LineReader } from './line-reader';
import { getStripScale, straightenRegion } from '../imaging/line-strip';
import type { TextRegion } from '../imaging/text-region';

// Lengths are in line heights.
const MAX_SEARCH_DISTANCE = 3.5;
/** The search also covers this much of the region itself, where a digit may be cut in two. */
const SEARCH_OVERLAP = 0.15;
const INK_PADDING = 0.5;
const CONTRAST_SAMPLE_LENGTH = 4;

/** Missed ink has at least this share of the contrast of the line's own glyphs. */
const MIN_CONTRAST_RATIO = 0.6;
const GLYPH_CONTRAST_QUANTILE = 0.8;
const MIN_NUMBER_CONFIDENCE = 0.5;

/** A glyph differs from the paper both above and below it. A vertical rule or the edge of the page does not. */
function measureColumnContrasts(strip: GrayImage): number[] {
  const rows = createRange(strip.height);
  return createRange(strip.width).map((x) => {
    const column = rows.map((y) => getPixel(strip, x, y));
    const ends = [getPixel(strip, x, 0), getPixel(strip, x, strip.height - 1)];
    return Math.max(Math.min(...ends) - Math.min(...column), Math.max(...column) - Math.max(...ends));
  });
}

/** Returns the x of the first glyph within `distance` before `region`, or null if that area is blank. */
function findInkBefore(page: GrayImage, region: TextRegion, distance: number): number | null {
  const { left, height } = region;
  const measureContrasts = (start: number, end: number) =>
    measureColumnContrasts(straightenRegion(page, { ...region, left: start, right: Math.min(end, region.right) }));
  const glyphContrast = getQuantile(
    measureContrasts(left, left + CONTRAST_SAMPLE_LENGTH * height),
    GLYPH_CONTRAST_QUANTILE,
  );
  const column = measureContrasts(left - distance, left + SEARCH_OVERLAP * height).findIndex(
    (contrast) => contrast > MIN_CONTRAST_RATIO * glyphContrast,
  );
  return column < 0 ? null : left - distance + column * getStripScale(region);
}

/** Reads `region` together with a number in the `freeDistance` before it. Returns null if no number stands there. */
export async function readWithLeadingNumber(
  page: GrayImage,
  region: TextRegion,
  freeDistance: number,
  readLine: LineReader,
): Promise<RecognizedWord[] | null> {
  if (freeDistance <= region.height) return null;
  const inkStart = findInkBefore(
    page,
    region,
    Math.min(freeDistance - region.height, MAX_SEARCH_DISTANCE * region.height),
  );
  if (inkStart === null) return null;

  const words = await readLine(page, { ...region, left: inkStart - INK_PADDING * region.height });
  const [firstWord] = words;
  const isNumber = firstWord && /^\p{N}[\p{N}/.,)–-]*(?:k?g|ml)?$/u.test(firstWord.text);
  return isNumber && firstWord.confidence >= MIN_NUMBER_CONFIDENCE ? words : null;
}
