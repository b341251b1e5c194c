import { groupBy, sumBy } from '@core/collections';

import { clampNumber, getMedian } from '../statistics';
import { interpolateLinear } from './gray-image';

export interface Point {
  x: number;
  y: number;
}

/**
 * The area of one text line. Its coordinates are in the line's own frame: the image rotated by `-angle` about its
 * origin, so that the line runs along the x axis.
 */
export interface TextRegion {
  /** Radians, clockwise from the image's x axis. */
  angle: number;
  left: number;
  right: number;
  /** The middle of the line, from left to right. It bends on a curved page. */
  centerLine: Point[];
  height: number;
}

/** The detector marks only the core of a line. This many core thicknesses are the font size. */
const HEIGHT_PER_THICKNESS = 1.8;
/** The length of one straight piece of the center line, in core thicknesses. */
const SEGMENT_LENGTH = 7;
/** A blob with a lower ratio of length to thickness, such as a single digit, has no direction of its own. */
const MIN_DIRECTED_ELONGATION = 4;

export function rotatePoint({ x, y }: Point, angle: number): Point {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

function getCentroid(points: Point[]): Point {
  return { x: sumBy(points, ({ x }) => x) / points.length, y: sumBy(points, ({ y }) => y) / points.length };
}

/** Returns the direction of the principal axis of `points`, or 0 when they form a compact blob. */
function getPrincipalAngle(points: Point[]): number {
  const centroid = getCentroid(points);
  const varianceX = sumBy(points, ({ x }) => (x - centroid.x) ** 2);
  const varianceY = sumBy(points, ({ y }) => (y - centroid.y) ** 2);
  const covariance = sumBy(points, ({ x, y }) => (x - centroid.x) * (y - centroid.y));

  const eigenvalueSum = varianceX + varianceY;
  const eigenvalueDifference = Math.hypot(varianceX - varianceY, 2 * covariance);
  const elongation = Math.sqrt((eigenvalueSum + eigenvalueDifference) / (eigenvalueSum - eigenvalueDifference));
  return elongation >= MIN_DIRECTED_ELONGATION ? Math.atan2(2 * covariance, varianceX - varianceY) / 2 : 0;
}

/** Fits a region to the `corePoints` of one line, which lie on a grid with a spacing of `gridSize` pixels. */
export function fitTextRegion(corePoints: Point[], gridSize: number): TextRegion {
  const angle = getPrincipalAngle(corePoints);
  const points = corePoints.map((point) => rotatePoint(point, -angle));
  const left = points.reduce((minimum, { x }) => Math.min(minimum, x), Infinity) - gridSize / 2;
  const right = points.reduce((maximum, { x }) => Math.max(maximum, x), -Infinity) + gridSize / 2;

  const getThickness = (pointCount: number, length: number) => (pointCount * gridSize ** 2) / length;
  const length = right - left;
  const segmentCount = Math.max(Math.round(length / (SEGMENT_LENGTH * getThickness(points.length, length))), 1);
  const segmentLength = length / segmentCount;
  const segments = [...groupBy(points, ({ x }) => Math.floor((x - left) / segmentLength)).values()];

  return {
    angle,
    left,
    right,
    centerLine: segments.map(getCentroid).sort((first, second) => first.x - second.x),
    height: HEIGHT_PER_THICKNESS * getMedian(segments.map((segment) => getThickness(segment.length, segmentLength))),
  };
}

/** Returns the image coordinates of the center line at `x` of the region's frame, extrapolating past its ends. */
export function getCenterPoint({ centerLine, angle }: TextRegion, x: number): Point {
  const passedCount = centerLine.filter((point) => point.x <= x).length;
  const startIndex = Math.max(clampNumber(passedCount - 1, 0, centerLine.length - 2), 0);
  const [start = { x, y: 0 }, end] = centerLine.slice(startIndex);
  const y = end ? interpolateLinear(start.y, end.y, (x - start.x) / (end.x - start.x)) : start.y;
  return rotatePoint({ x, y }, angle);
}

export function getRegionLength({ left, right }: TextRegion): number {
  return right - left;
}
