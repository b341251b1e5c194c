import { loadFrameEncoder, type Frame } from '@functions/scan/recognition/frame-encoder';

import type { Random } from './random';
import { renderSampleStrip } from './render-sample';
import { createSampleText } from './sample-text';

export interface TrainingSample {
  text: string;
  frames: Frame[];
}

/** Renders `count` lines and encodes each once. PaddleOCR's weights stay frozen, so its frames serve every epoch. */
export async function createTrainingSamples(count: number, stretch: number, random: Random): Promise<TrainingSample[]> {
  const encodeFrames = await loadFrameEncoder();
  const samples: TrainingSample[] = [];
  while (samples.length < count) {
    const text = createSampleText(random);
    samples.push({ text, frames: await encodeFrames(await renderSampleStrip(text, stretch, random)) });
  }
  return samples;
}
