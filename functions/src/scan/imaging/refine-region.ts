import { findMaxBy, sumBy } from '@core/collections';

import { createRange } from '../statistics';
import { getPixel, type GrayImage } from './gray-image';
import { getStripScale, straightenRegion, STRIP_HEIGHT } from './line-strip';
import type { TextRegion } from './text-region';

/** The ink of a line is sought in a band of this many detected heights. */
const SEARCH_EXTENT = 1.8;
/** A row with less than this share of the strongest row's edges lies between lines. */
const BLANK_ROW_RATIO = 0.06;
/** The font size, in standard deviations of the vertical distribution of a line's edges. */
const HEIGHT_PER_DEVIATION = 4.8;
/** A smaller measurement, relative to the detected height, comes from a dash or a speck and is not trusted. */
const MIN_HEIGHT_RATIO = 0.6;
const CENTER_ROW = (STRIP_HEIGHT - 1) / 2;

interface RowEdges {
  row: number;
  strength: number;
}

/** Sums each row's horizontal brightness changes, which ignores underlines and works for light and dark text. */
function measureRowEdges(strip: GrayImage): RowEdges[] {
  const columns = createRange(strip.width);
  const strengths = createRange(strip.height).map((y) =>
    sumBy(columns, (x) => Math.abs(getPixel(strip, x + 1, y) - getPixel(strip, x - 1, y))),
  );
  const noise = Math.min(...strengths);
  return strengths.map((strength, row) => ({ row, strength: strength - noise }));
}

/** Returns `rows`, which lead outward from the center, up to the first blank row or else up to the weakest. */
function takeRowsBeforeGap(rows: RowEdges[], blankStrength: number): RowEdges[] {
  const gap = findMaxBy(rows, ({ strength }) => -Math.max(strength, blankStrength));
  return rows.slice(0, gap && rows.indexOf(gap));
}

/** Centers `region` on its ink and measures its height there. The detector's own estimate is off by up to a third. */
export function refineRegion(page: GrayImage, region: TextRegion): TextRegion {
  const searchRegion = { ...region, height: region.height * SEARCH_EXTENT };
  const rows = measureRowEdges(straightenRegion(page, searchRegion));
  const blankStrength = BLANK_ROW_RATIO * Math.max(...rows.map(({ strength }) => strength));
  const inkRows = [
    ...takeRowsBeforeGap(rows.filter(({ row }) => row < CENTER_ROW).reverse(), blankStrength),
    ...takeRowsBeforeGap(
      rows.filter(({ row }) => row > CENTER_ROW),
      blankStrength,
    ),
  ];
  if (inkRows.length === 0) return region;

  const totalStrength = sumBy(inkRows, ({ strength }) => strength);
  const meanRow = sumBy(inkRows, ({ row, strength }) => row * strength) / totalStrength;
  const variance = sumBy(inkRows, ({ row, strength }) => (row - meanRow) ** 2 * strength) / totalStrength;
  const scale = getStripScale(searchRegion);
  return {
    ...region,
    centerLine: region.centerLine.map(({ x, y }) => ({ x, y: y + (meanRow - CENTER_ROW) * scale })),
    height: Math.max(HEIGHT_PER_DEVIATION * Math.sqrt(variance) * scale, MIN_HEIGHT_RATIO * region.height),
  };
}
