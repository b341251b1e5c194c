import sharp, { type Sharp } from 'sharp';

import { clampNumber } from '../statistics';

/** One byte per pixel, row by row. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export const WHITE = 255;

export function createPipeline({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function toGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.grayscale().removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function createImage(width: number, height: number, getValue: (x: number, y: number) => number): GrayImage {
  const pixels = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) pixels[y * width + x] = getValue(x, y);
  }
  return { pixels: new Uint8Array(pixels.buffer), width, height };
}

/** Coordinates outside the image give the nearest edge pixel. */
export function getPixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  return pixels[clampNumber(y, 0, height - 1) * width + clampNumber(x, 0, width - 1)] ?? WHITE;
}

/** Interpolates bilinearly between the four pixels around fractional coordinates. */
export function samplePixel(image: GrayImage, x: number, y: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const upper = interpolateLinear(getPixel(image, left, top), getPixel(image, left + 1, top), x - left);
  const lower = interpolateLinear(getPixel(image, left, top + 1), getPixel(image, left + 1, top + 1), x - left);
  return interpolateLinear(upper, lower, y - top);
}

export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
