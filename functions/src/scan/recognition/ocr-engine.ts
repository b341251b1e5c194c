import sharp from 'sharp';

import { FailureError } from '@core/failure';

import { readWithLeadingNumber } from './leading-number';
import { loadLineDetector } from './line-detector';
import { loadLineReader, type LineReader } from './line-reader';
import { orientPage } from './orient-page';
import { createRowLocator } from '../imaging/flatten-page';
import { toGrayImage, type GrayImage } from '../imaging/gray-image';
import { measureGapBefore, padRegion, selectLineRegions } from '../imaging/page-regions';
import { refineRegion } from '../imaging/refine-region';
import { getCenterPoint, type TextRegion } from '../imaging/text-region';
import type { PageRecognizer, RecognizedLine } from '../page-recognizer';

const MAX_WORKING_EDGE_PX = 2400;
const DETECTION_PIXEL_COUNT = 1_300_000;

async function decodeImage(image: Uint8Array): Promise<GrayImage> {
  try {
    return await toGrayImage(
      sharp(image, { autoOrient: true })
        .resize(MAX_WORKING_EDGE_PX, MAX_WORKING_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' }),
    );
  } catch (error) {
    throw new FailureError('image_invalid', `Undecodable image data: ${String(error)}`);
  }
}

async function readRegions(page: GrayImage, regions: TextRegion[], readLine: LineReader): Promise<RecognizedLine[]> {
  const locateRow = createRowLocator(regions, page.width / 2);
  const lines: RecognizedLine[] = [];
  for (const region of regions) {
    const paddedRegion = padRegion(region, regions);
    const words =
      (await readWithLeadingNumber(page, paddedRegion, measureGapBefore(paddedRegion, regions), readLine)) ??
      (await readLine(page, paddedRegion));
    const toPageX = (x: number) => getCenterPoint(region, x).x;
    lines.push({
      words: words.map((word) => ({ ...word, left: toPageX(word.left), right: toPageX(word.right) })),
      centerY: locateRow(getCenterPoint(region, (region.left + region.right) / 2)),
      height: region.height,
    });
  }
  return lines.filter(({ words }) => words.length > 0);
}

export async function loadOcrEngine(): Promise<PageRecognizer> {
  const [detectLines, readLine] = await Promise.all([loadLineDetector(), loadLineReader()]);

  return {
    async recognizePage(image) {
      const page = await orientPage(await decodeImage(image), detectLines, readLine);
      const regions = (await detectLines(page, DETECTION_PIXEL_COUNT)).map((region) => refineRegion(page, region));
      return readRegions(page, selectLineRegions(regions), readLine);
    },
  };
}
