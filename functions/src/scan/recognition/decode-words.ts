import { sumBy } from '@core/collections';

import type { RecognizedWord } from '../page-recognizer';
import { ALPHABET, BLANK_CLASS } from './alphabet';
import { FRAME_WIDTH } from './frame-encoder';

/** A character is emitted near its middle and extends about this many strip pixels to each side. */
const HALF_CHARACTER_WIDTH = 11;
const SPACE_CLASS = ALPHABET.indexOf(' ');

interface Emission {
  classIndex: number;
  frameIndex: number;
  probability: number;
}

/** Takes the best class of each frame and collapses each run of one class into its most probable frame. */
function findEmissions(probabilitiesByFrame: Float32Array[]): Emission[] {
  const emissions: Emission[] = [];
  probabilitiesByFrame.forEach((probabilities, frameIndex) => {
    const probability = probabilities.reduce((first, second) => Math.max(first, second));
    const emission = { classIndex: probabilities.indexOf(probability), frameIndex, probability };
    const previous = emissions.at(-1);
    if (previous?.classIndex !== emission.classIndex) emissions.push(emission);
    else if (probability > previous.probability) Object.assign(previous, emission);
  });
  return emissions.filter(({ classIndex }) => classIndex !== BLANK_CLASS);
}

/** Returns the probability that no further character hides in the frames between the neighbors of an emission. */
function measureCompleteness(probabilitiesByFrame: Float32Array[], characters: Emission[], index: number): number {
  const [previous, current, next] = [characters[index - 1], characters[index], characters[index + 1]];
  const emittedClasses = [previous, current, next].flatMap((emission) => emission?.classIndex ?? []);
  const expectedClasses = [...new Set([BLANK_CLASS, SPACE_CLASS, ...emittedClasses])];
  const frames = probabilitiesByFrame.slice(previous ? previous.frameIndex + 1 : 0, next?.frameIndex);
  return Math.min(...frames.map((frame) => sumBy(expectedClasses, (classIndex) => frame[classIndex] ?? 0)));
}

/** Decodes CTC output greedily. The positions of the words are in pixels of the strip. */
export function decodeWords(probabilitiesByFrame: Float32Array[]): RecognizedWord[] {
  const characters = findEmissions(probabilitiesByFrame)
    .map((emission, index, all) => ({ ...emission, followsSpace: all[index - 1]?.classIndex === SPACE_CLASS }))
    .filter(({ classIndex }) => classIndex !== SPACE_CLASS);

  const words: RecognizedWord[] = [];
  characters.forEach(({ classIndex, frameIndex, probability, followsSpace }, index) => {
    const centerX = (frameIndex + 0.5) * FRAME_WIDTH;
    const word = followsSpace ? undefined : words.pop();
    const completeness = measureCompleteness(probabilitiesByFrame, characters, index);
    words.push({
      text: `${word?.text ?? ''}${ALPHABET[classIndex]}`,
      left: word?.left ?? centerX - HALF_CHARACTER_WIDTH,
      right: centerX + HALF_CHARACTER_WIDTH,
      confidence: Math.min(word?.confidence ?? 1, probability, completeness),
    });
  });
  return words;
}
