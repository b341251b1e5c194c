import { sumBy } from '@core/collections';

import { rotatePoint, type Point, type TextRegion } from './text-region';

/** The slope at a point is averaged over the text within about this many pixels. */
const SMOOTHING_RADIUS = 70;
const STEP_LENGTH = 40;

interface SlopeSample extends Point {
  slope: number;
}

function listSlopeSamples({ centerLine, angle }: TextRegion): SlopeSample[] {
  const points = centerLine.map((point) => rotatePoint(point, angle));
  return points.flatMap((start, index) => {
    const end = points[index + 1];
    if (!end) return [];
    return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2, slope: (end.y - start.y) / (end.x - start.x) };
  });
}

function estimateSlope(samples: SlopeSample[], { x, y }: Point): number {
  const getWeight = (sample: Point) => 1 / ((sample.x - x) ** 2 + (sample.y - y) ** 2 + SMOOTHING_RADIUS ** 2) ** 2;
  return sumBy(samples, (sample) => sample.slope * getWeight(sample)) / sumBy(samples, getWeight);
}

/**
 * Lines bend on a curved page and fan out in perspective. The returned function follows the local direction of the
 * text from a point to `referenceX` and returns the y there, so that all parts of one printed row get the same y.
 */
export function createRowLocator(regions: TextRegion[], referenceX: number): (point: Point) => number {
  const samples = regions.flatMap(listSlopeSamples);
  if (samples.length === 0) return ({ y }) => y;

  return (start) => {
    const stepCount = Math.ceil(Math.abs(referenceX - start.x) / STEP_LENGTH);
    const stepX = (referenceX - start.x) / stepCount;
    let { y } = start;
    for (let step = 0; step < stepCount; step++) {
      y += stepX * estimateSlope(samples, { x: start.x + (step + 0.5) * stepX, y });
    }
    return y;
  };
}
