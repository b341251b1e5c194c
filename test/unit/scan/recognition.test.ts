import { createRowLocator } from '@functions/scan/imaging/flatten-page';
import { createImage, getPixel } from '@functions/scan/imaging/gray-image';
import { extractStrip, STRIP_HEIGHT } from '@functions/scan/imaging/line-strip';
import { selectLineRegions } from '@functions/scan/imaging/page-regions';
import { fitTextRegion, getCenterPoint, type TextRegion } from '@functions/scan/imaging/text-region';
import { ALPHABET } from '@functions/scan/recognition/alphabet';
import { decodeWords } from '@functions/scan/recognition/decode-words';
import { createRange } from '@functions/scan/statistics';

import { computeCtcGradients } from '../../../dev/fraction-model/ctc';

/** Each frame maps characters to their probabilities. The key '' is the blank. */
function createFrames(...frames: Record<string, number>[]): Float32Array[] {
  return frames.map((frame) => Float32Array.from(ALPHABET, (character) => frame[character] ?? 0));
}

function fitCurve(getY: (x: number) => number): TextRegion {
  return fitTextRegion(
    createRange(600).flatMap((x) => createRange(9).map((row) => ({ x, y: getY(x) + row - 4 }))),
    1,
  );
}

describe('decodeWords', () => {
  it('collapses repeated frames unless a blank separates them', () => {
    const frames = createFrames({ '½': 1 }, { ' ': 1 }, { e: 1 }, { e: 1 }, { g: 1 }, { '': 1 }, { g: 1 });
    expect(decodeWords(frames).map(({ text }) => text)).toEqual(['½', 'egg']);
  });

  it('lowers the confidence of a word beside a character that was almost read', () => {
    const frames = createFrames({ '': 0.6, 1: 0.4 }, { '½': 1 });
    expect(decodeWords(frames)).toMatchObject([{ text: '½', confidence: expect.closeTo(0.6) }]);
  });
});

it('follows a curved line within a pixel', () => {
  const getY = (x: number) => 100 + (x - 200) ** 2 / 6000;
  const { x, y } = getCenterPoint(fitCurve(getY), 500);
  expect(Math.abs(y - getY(x))).toBeLessThan(1);
});

it('gives both ends of a sloping row the same y', () => {
  const locateRow = createRowLocator([fitCurve((x) => 100 + 0.05 * x)], 300);
  expect(locateRow({ x: 0, y: 150 })).toBeCloseTo(locateRow({ x: 600, y: 180 }), 0);
});

it('refuses a page with more text than can be read in time', () => {
  const regions = createRange(150).map((row) => ({
    angle: 0,
    left: 0,
    right: 800,
    centerLine: [{ x: 0, y: 15 * row }],
    height: 10,
  }));
  expect(() => selectLineRegions(regions)).toThrow(expect.objectContaining({ code: 'image_too_large' }));
});

it.each([
  ['dark text in a shadow', 90, 30],
  ['light text on a dark ground', 20, 200],
])('turns %s into black on white', (_, paperLevel, inkLevel) => {
  const page = createImage(200, 40, (x, y) => (x % 20 < 6 && Math.abs(y - 20) < 7 ? inkLevel : paperLevel));
  const strip = extractStrip(page, { angle: 0, left: 0, right: 200, centerLine: [{ x: 0, y: 20 }], height: 20 }, 1);
  expect({ ink: getPixel(strip, 4, STRIP_HEIGHT / 2), paper: getPixel(strip, 4, 0) }).toEqual({ ink: 0, paper: 255 });
});

it('computes the CTC gradient from all alignments of a label', () => {
  // "a" has three equally likely alignments on two frames, and each frame holds "a" in two of them.
  const label = ALPHABET.indexOf('a');
  const gradients = computeCtcGradients(createFrames({ '': 0.5, a: 0.5 }, { '': 0.5, a: 0.5 }), [label]);
  expect(gradients[0]?.[label]).toBeCloseTo(0.5 - 2 / 3);
});
