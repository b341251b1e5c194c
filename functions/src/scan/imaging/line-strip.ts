import { sumBy } from '@core/collections';

import { createRange, getMean, getMedian, getQuantile } from '../statistics';
import { createImage, getPixel, samplePixel, WHITE, type GrayImage } from './gray-image';
import { getCenterPoint, getRegionLength, rotatePoint, type TextRegion } from './text-region';

/** The input height of the recognition model. */
export const STRIP_HEIGHT = 48;

/** The height of a strip, in line heights. */
const VERTICAL_EXTENT = 1.3;
/** The rows at the top and at the bottom of a strip that hold mostly background. */
const MARGIN_HEIGHT = 6;
/** Brightness is estimated in square tiles of this size, which is small enough to follow the edge of a shadow. */
const TILE_SIZE = STRIP_HEIGHT / 2;
const PAPER_QUANTILE = 0.8;
const INK_QUANTILE = 0.01;
/** Limits the contrast gain, so that the noise of blank paper does not turn into ink. */
const MIN_CONTRAST = 40;

/** Returns the number of page pixels that one pixel of the region's strip covers. */
export function getStripScale(region: TextRegion): number {
  return (region.height * VERTICAL_EXTENT) / STRIP_HEIGHT;
}

/** Resamples `region` along its center line into an image that is `STRIP_HEIGHT` pixels high. */
export function straightenRegion(page: GrayImage, region: TextRegion, stretch = 1): GrayImage {
  const scale = getStripScale(region);
  const width = Math.max(Math.round((getRegionLength(region) * stretch) / scale), TILE_SIZE);
  const centers = createRange(width).map((x) => getCenterPoint(region, region.left + (x * scale) / stretch));
  const rowStep = rotatePoint({ x: 0, y: scale }, region.angle);

  return createImage(width, STRIP_HEIGHT, (x, y) => {
    const center = centers[x];
    const rowOffset = y - (STRIP_HEIGHT - 1) / 2;
    return center ? samplePixel(page, center.x + rowOffset * rowStep.x, center.y + rowOffset * rowStep.y) : WHITE;
  });
}

function countTileColumns(strip: GrayImage): number {
  return Math.round(strip.width / TILE_SIZE);
}

function getTilePixels(strip: GrayImage, column: number, top: number, height: number): Uint8Array {
  return createImage(TILE_SIZE, height, (x, y) => getPixel(strip, column * TILE_SIZE + x, top + y)).pixels;
}

export function hasLightText(strip: GrayImage): boolean {
  const brightnessOverMargins = sumBy(createRange(countTileColumns(strip)), (column) => {
    const topMargin = getMedian(getTilePixels(strip, column, 0, MARGIN_HEIGHT));
    const bottomMargin = getMedian(getTilePixels(strip, column, STRIP_HEIGHT - MARGIN_HEIGHT, MARGIN_HEIGHT));
    return getMean(getTilePixels(strip, column, STRIP_HEIGHT / 3, STRIP_HEIGHT / 3)) - (topMargin + bottomMargin) / 2;
  });
  return brightnessOverMargins > 0;
}

export function invertImage(image: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.map((value) => WHITE - value) };
}

function removeShadows(strip: GrayImage): GrayImage {
  const paper = createImage(countTileColumns(strip), STRIP_HEIGHT / TILE_SIZE, (column, row) =>
    Math.max(getQuantile(getTilePixels(strip, column, row * TILE_SIZE, TILE_SIZE), PAPER_QUANTILE), 1),
  );
  return createImage(
    strip.width,
    strip.height,
    (x, y) => (WHITE * getPixel(strip, x, y)) / samplePixel(paper, x / TILE_SIZE - 0.5, y / TILE_SIZE - 0.5),
  );
}

function stretchContrast(strip: GrayImage): GrayImage {
  const gain = WHITE / Math.max(WHITE - getQuantile(strip.pixels, INK_QUANTILE), MIN_CONTRAST);
  return createImage(strip.width, strip.height, (x, y) => WHITE - gain * (WHITE - getPixel(strip, x, y)));
}

/** Cuts `region` out of `page` as straight black text on white, widened by the factor `stretch`. */
export function extractStrip(page: GrayImage, region: TextRegion, stretch: number): GrayImage {
  const strip = straightenRegion(page, region, stretch);
  return stretchContrast(removeShadows(hasLightText(strip) ? invertImage(strip) : strip));
}
