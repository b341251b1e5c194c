/** `npx tsx dev/fraction-model/train.ts` retrains the character head of the scanner. docs/scan.md lists its fonts. */
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { loadCharacterHead, type HeadWeights } from '@functions/scan/recognition/character-head';
import { decodeWords } from '@functions/scan/recognition/decode-words';
import { serializeWeights } from '@functions/scan/recognition/head-weights';

import { createRandom } from './random';
import { FONT_FAMILIES } from './render-sample';
import { absorbStandardization, standardizeFeatures } from './standardize-features';
import { trainHead } from './train-head';
import { createTrainingSamples, type TrainingSample } from './training-samples';

const VALIDATION_SAMPLE_COUNT = 1000;
const TRAINING_SAMPLE_COUNT = 4000;
const EPOCH_COUNT = 2;
const SAMPLE_SEED = 1;
const TRAINING_SEED = 2;
const WEIGHTS_PATH = join(__dirname, '../../functions/src/scan/recognition/trained-weights.json');

/** Fontconfig silently substitutes a missing family, which would make the training set less varied. */
function requireFonts(): void {
  const installedFamilies = execFileSync('fc-list', [':', 'family'], { encoding: 'utf8' }).split(/[,\n]/);
  const missingFamilies = FONT_FAMILIES.filter((family) => !installedFamilies.includes(family));
  if (missingFamilies.length > 0) throw new Error(`Missing font families: ${missingFamilies.join(', ')}`);
}

async function countExactLines(weights: HeadWeights, samples: TrainingSample[]): Promise<number> {
  const runHead = await loadCharacterHead(weights);
  let exactCount = 0;
  for (const { text, frames } of samples) {
    const words = decodeWords((await runHead(frames)).probabilities);
    if (words.map((word) => word.text).join(' ') === text) exactCount++;
  }
  return exactCount;
}

async function trainModel(): Promise<void> {
  requireFonts();
  console.log(`Rendering ${VALIDATION_SAMPLE_COUNT + TRAINING_SAMPLE_COUNT} lines`);
  const sampleRandom = createRandom(SAMPLE_SEED);
  const validationSamples = await createTrainingSamples(VALIDATION_SAMPLE_COUNT, sampleRandom);
  const trainingSamples = await createTrainingSamples(TRAINING_SAMPLE_COUNT, sampleRandom);

  const scales = standardizeFeatures(trainingSamples.flatMap(({ frames }) => frames));
  const { hidden, output } = await trainHead(trainingSamples, EPOCH_COUNT, createRandom(TRAINING_SEED));
  const weights = { hidden: absorbStandardization(hidden, scales), output };
  await writeFile(WEIGHTS_PATH, `${JSON.stringify(serializeWeights(weights), null, 2)}\n`);
  console.log(
    `${await countExactLines(weights, validationSamples)} of ${VALIDATION_SAMPLE_COUNT} unseen lines are exact`,
  );
}

void trainModel();
