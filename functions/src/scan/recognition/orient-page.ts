import { findMaxBy, sumBy } from '@core/collections';

import type { LineDetector } from './line-detector';
import type { LineReader } from './line-reader';
import { createPipeline, toGrayImage, type GrayImage } from '../imaging/gray-image';
import { hasLightText, invertImage, straightenRegion } from '../imaging/line-strip';
import { refineRegion } from '../imaging/refine-region';
import { getRegionLength, type TextRegion } from '../imaging/text-region';

/** The direction of the lines is found on a reduced image with this many pixels. */
const PREVIEW_PIXEL_COUNT = 300_000;
/** Small print vanishes there. If fewer than `MIN_LONG_LINE_COUNT` long lines remain, the larger size is used. */
const LARGE_PREVIEW_PIXEL_COUNT = 1_300_000;
const MIN_LONG_LINE_COUNT = 5;
/** Lines within this many radians of each other count as parallel. */
const PARALLEL_TOLERANCE = 0.25;
/** This many lines, cut to this many line heights, are read both ways to tell whether the page is upside down. */
const SAMPLE_COUNT = 4;
const SAMPLE_LENGTH = 10;

/** Returns the signed difference between two line directions, which are the same after half a turn. */
function getAngleDifference(first: number, second: number): number {
  return Math.atan(Math.tan(first - second));
}

function findParallelRegions(regions: TextRegion[], angle: number): TextRegion[] {
  return regions.filter((region) => Math.abs(getAngleDifference(region.angle, angle)) < PARALLEL_TOLERANCE);
}

/** Returns the same area, to be read from its other end. */
function reverseRegion({ angle, left, right, centerLine, height }: TextRegion): TextRegion {
  const reversedLine = centerLine.map(({ x, y }) => ({ x: -x, y: -y })).reverse();
  return { angle: angle + Math.PI, left: -right, right: -left, centerLine: reversedLine, height };
}

/** Returns the mean direction of the largest family of parallel lines. */
function findMainAngle(regions: TextRegion[]): number {
  const reference = findMaxBy(regions, ({ angle }) => sumBy(findParallelRegions(regions, angle), getRegionLength));
  if (!reference) return 0;
  const family = findParallelRegions(regions, reference.angle);
  const offset = sumBy(family, (region) => getRegionLength(region) * getAngleDifference(region.angle, reference.angle));
  return reference.angle + offset / sumBy(family, getRegionLength);
}

async function measureLegibility(image: GrayImage, regions: TextRegion[], readLine: LineReader): Promise<number> {
  const lines = await Promise.all(regions.map((region) => readLine(image, region)));
  return sumBy(lines.flat(), ({ text, confidence }) => text.length * confidence);
}

/** Returns the starts of the longest lines that run along `angle`, all pointing in its direction. */
function selectSamples(image: GrayImage, regions: TextRegion[], angle: number): TextRegion[] {
  return findParallelRegions(regions, angle)
    .sort((first, second) => getRegionLength(second) - getRegionLength(first))
    .slice(0, SAMPLE_COUNT)
    .map((region) => (Math.cos(region.angle - angle) > 0 ? region : reverseRegion(region)))
    .map((region) => ({ ...region, right: Math.min(region.right, region.left + SAMPLE_LENGTH * region.height) }))
    .map((region) => refineRegion(image, region));
}

async function detectPreviewLines(image: GrayImage, detectLines: LineDetector): Promise<TextRegion[]> {
  const regions = await detectLines(image, PREVIEW_PIXEL_COUNT);
  const longLines = regions.filter((region) => getRegionLength(region) >= SAMPLE_LENGTH * region.height);
  return longLines.length >= MIN_LONG_LINE_COUNT ? regions : detectLines(image, LARGE_PREVIEW_PIXEL_COUNT);
}

/** Returns `image` with its text running from left to right, and inverted if that text is light. */
export async function orientPage(image: GrayImage, detectLines: LineDetector, readLine: LineReader) {
  const regions = await detectPreviewLines(image, detectLines);
  const angle = findMainAngle(regions);
  const samples = selectSamples(image, regions, angle);

  const forwardLegibility = await measureLegibility(image, samples, readLine);
  const backwardLegibility = await measureLegibility(image, samples.map(reverseRegion), readLine);
  const uprightAngle = backwardLegibility > forwardLegibility ? angle + Math.PI : angle;
  // Whole degrees are exact enough, and they leave a screenshot or a flatbed scan without resampling.
  const degrees = Math.round((uprightAngle * 180) / Math.PI);

  // The detector misses short words more often when they are light on dark.
  const isDarkPage = samples.every((region) => hasLightText(straightenRegion(image, region)));
  return toGrayImage(createPipeline(isDarkPage ? invertImage(image) : image).rotate(-degrees, { background: 'gray' }));
}
