import { sumBy } from '@core/collections';
import { FailureError } from '@core/failure';

import { getMedian } from '../statistics';
import { getCenterPoint, getRegionLength, rotatePoint, type TextRegion } from './text-region';

/** Text that is steeper than this many radians on the upright page is a spine, a tab or a photo credit. */
const MAX_LINE_ANGLE = 0.6;
/** A region that is lower than this share of the median is a speck. */
const MIN_HEIGHT_RATIO = 0.4;

// Lengths are in line heights.
/** No printed line is longer. Reading a longer region, such as a rule, would take quadratic time. */
const MAX_LINE_LENGTH = 150;
/** All lines of a page together: about 10,000 characters. Ten such pages fit into the timeout of extractScan. */
const MAX_TOTAL_LENGTH = 5000;
/** The detector stops up to this far short of both ends of a line. */
const END_PADDING = 0.9;
/** Leaves room for the dots of a capital umlaut. */
const PADDED_HEIGHT = 1.07;
const SAME_ROW_TOLERANCE = 0.6;
/** A region is a fragment of a letter if it is this close to a line, or if it is this low and within the padding. */
const FRAGMENT_HEIGHT = 0.5;
const FRAGMENT_DISTANCE = 0.3;

function isFragmentOf(region: TextRegion, line: TextRegion): boolean {
  if (getRegionLength(region) >= getRegionLength(line)) return false;
  const center = getCenterPoint(region, (region.left + region.right) / 2);
  const { x } = rotatePoint(center, -line.angle);
  const reach = line.height * (region.height < FRAGMENT_HEIGHT * line.height ? END_PADDING : FRAGMENT_DISTANCE);
  const isSameRow = Math.abs(getCenterPoint(line, x).y - center.y) < SAME_ROW_TOLERANCE * line.height;
  return isSameRow && x > line.left - reach && x < line.right + reach;
}

function getRelativeLength(region: TextRegion): number {
  return getRegionLength(region) / region.height;
}

/** Returns those `regions` of an upright page that are lines of its text. Throws if there is too much of it. */
export function selectLineRegions(regions: TextRegion[]): TextRegion[] {
  const minHeight = MIN_HEIGHT_RATIO * getMedian(regions.map(({ height }) => height));
  const levelRegions = regions
    .filter(({ angle, height }) => Math.abs(angle) <= MAX_LINE_ANGLE && height >= minHeight)
    .filter((region) => getRelativeLength(region) <= MAX_LINE_LENGTH);

  const totalLength = Math.round(sumBy(levelRegions, getRelativeLength));
  if (totalLength > MAX_TOTAL_LENGTH) {
    throw new FailureError(
      'image_too_large',
      `The text is ${totalLength} line heights long; the limit is ${MAX_TOTAL_LENGTH}`,
    );
  }
  return levelRegions.filter((region) => !levelRegions.some((line) => isFragmentOf(region, line)));
}

/** Returns the free distance from the end of `first` to the start of `second`, or Infinity if they do not face. */
function measureGap(first: TextRegion, second: TextRegion): number {
  const [end, start] = [getCenterPoint(first, first.right), getCenterPoint(second, second.left)];
  const isSameRow = Math.abs(start.y - end.y) < SAME_ROW_TOLERANCE * Math.max(first.height, second.height);
  return isSameRow && start.x >= end.x ? start.x - end.x : Infinity;
}

export function measureGapBefore(region: TextRegion, pageRegions: TextRegion[]): number {
  return Math.min(...pageRegions.map((other) => measureGap(other, region)));
}

/** Widens `region` to hold its whole line, without reaching into any of the `pageRegions` beside it. */
export function padRegion(region: TextRegion, pageRegions: TextRegion[]): TextRegion {
  const padding = END_PADDING * region.height;
  return {
    ...region,
    height: region.height * PADDED_HEIGHT,
    left: region.left - Math.min(padding, measureGapBefore(region, pageRegions) / 2),
    right: region.right + Math.min(padding, ...pageRegions.map((other) => measureGap(region, other) / 2)),
  };
}
