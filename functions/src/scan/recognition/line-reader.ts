import type { RecognizedWord } from '../page-recognizer';
import { loadCharacterHead } from './character-head';
import { decodeWords } from './decode-words';
import { loadFrameEncoder } from './frame-encoder';
import { deserializeWeights } from './head-weights';
import trainedWeights from './trained-weights.json';
import type { GrayImage } from '../imaging/gray-image';
import { extractStrip, getStripScale } from '../imaging/line-strip';
import type { TextRegion } from '../imaging/text-region';

/** The model drops narrow letters ("buter", "fnely") when they get too few frames, so every line is widened. */
export const LINE_STRETCH = 1.3;

/** Reads the words of one line. Their positions are in the frame of `region`. */
export type LineReader = (page: GrayImage, region: TextRegion) => Promise<RecognizedWord[]>;

export async function loadLineReader(): Promise<LineReader> {
  const encodeFrames = await loadFrameEncoder();
  const runHead = await loadCharacterHead(deserializeWeights(trainedWeights));

  return async (page, region) => {
    const { probabilities } = await runHead(await encodeFrames(extractStrip(page, region, LINE_STRETCH)));
    const toRegionX = (stripX: number) => region.left + (stripX * getStripScale(region)) / LINE_STRETCH;
    return decodeWords(probabilities).map((word) => ({
      ...word,
      left: toRegionX(word.left),
      right: toRegionX(word.right),
    }));
  };
}
