/** `npx tsx dev/fraction-model/train.ts` retrains the character head of the scanner. docs/scan.md lists its fonts. */
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { ALPHABET } from '@functions/scan/recognition/alphabet';
import { loadCharacterHead, type DenseLayer, type HeadWeights } from '@functions/scan/recognition/character-head';
import { decodeWords } from '@functions/scan/recognition/decode-words';
import { serializeWeights } from '@functions/scan/recognition/head-weights';
import { LINE_STRETCH } from '@functions/scan/recognition/line-reader';

import { createRandom } from './random';
import { FONT_FAMILIES } from './render-sample';
import { absorbStandardization, standardizeFeatures } from './standardize-features';
import { trainHead } from './train-head';
import { createTrainingSamples, type TrainingSample } from './training-samples';

const VALIDATION_SAMPLE_COUNT = 1000;
const STRETCHED_SAMPLE_COUNT = 10_000;
/** Lines that are not widened stand for condensed type and for text that is foreshortened near the spine. */
const NARROW_SAMPLE_COUNT = 8000;
const EPOCH_COUNT = 8;
const SEEDS = { narrowSamples: 1, training: 2, stretchedSamples: 3 };

/** The samples hold these characters far more often than recipes do. Lowering their logits makes up for that. */
const RARE_CHARACTERS = 'èêàâçîñûÉ⅛⅜';
const RARE_CHARACTER_PENALTY = 1.5;

const WEIGHTS_PATH = join(__dirname, '../../functions/src/scan/recognition/trained-weights.json');

/** Fontconfig silently substitutes a missing family, which would make the training set less varied. */
function requireFonts(): void {
  const installedFamilies = execFileSync('fc-list', [':', 'family'], { encoding: 'utf8' }).split(/[,\n]/);
  const missingFamilies = FONT_FAMILIES.filter((family) => !installedFamilies.includes(family));
  if (missingFamilies.length > 0) throw new Error(`Missing font families: ${missingFamilies.join(', ')}`);
}

function penalizeRareCharacters({ weights, biases }: DenseLayer): DenseLayer {
  const rareClasses = [...RARE_CHARACTERS].map((character) => ALPHABET.indexOf(character));
  return {
    weights,
    biases: biases.map((bias, index) => (rareClasses.includes(index) ? bias - RARE_CHARACTER_PENALTY : bias)),
  };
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
  console.log(`Rendering ${VALIDATION_SAMPLE_COUNT + STRETCHED_SAMPLE_COUNT + NARROW_SAMPLE_COUNT} lines`);
  const random = createRandom(SEEDS.stretchedSamples);
  const validationSamples = await createTrainingSamples(VALIDATION_SAMPLE_COUNT, LINE_STRETCH, random);
  const trainingSamples = [
    ...(await createTrainingSamples(NARROW_SAMPLE_COUNT, 1, createRandom(SEEDS.narrowSamples))),
    ...(await createTrainingSamples(STRETCHED_SAMPLE_COUNT, LINE_STRETCH, random)),
  ];

  const scales = standardizeFeatures(trainingSamples.flatMap(({ frames }) => frames));
  const { hidden, output } = await trainHead(trainingSamples, EPOCH_COUNT, createRandom(SEEDS.training));
  const weights = { hidden: absorbStandardization(hidden, scales), output: penalizeRareCharacters(output) };
  await writeFile(WEIGHTS_PATH, `${JSON.stringify(serializeWeights(weights), null, 2)}\n`);
  console.log(
    `${await countExactLines(weights, validationSamples)} of ${VALIDATION_SAMPLE_COUNT} unseen lines are exact`,
  );
}

void trainModel();
