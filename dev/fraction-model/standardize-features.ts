import { sumBy } from '@core/collections';
import type { DenseLayer } from '@functions/scan/recognition/character-head';
import { FEATURE_COUNT, type Frame } from '@functions/scan/recognition/frame-encoder';
import { createRange, getMean } from '@functions/scan/statistics';

const MEASURED_FRAME_COUNT = 20_000;
const MIN_DEVIATION = 0.1;

interface FeatureScale {
  mean: number;
  deviation: number;
}

/** Gives every feature of `frames` zero mean and unit variance, in place, and returns what it had before. */
export function standardizeFeatures(frames: Frame[]): FeatureScale[] {
  const measuredFrames = frames.slice(0, MEASURED_FRAME_COUNT);
  const scales = createRange(FEATURE_COUNT).map((index) => {
    const values = measuredFrames.map(({ features }) => features[index] ?? 0);
    const mean = getMean(values);
    const deviation = Math.sqrt(getMean(values.map((value) => (value - mean) ** 2)));
    return { mean, deviation: Math.max(deviation, MIN_DEVIATION) };
  });
  for (const { features } of frames) {
    scales.forEach(({ mean, deviation }, index) => {
      features[index] = ((features[index] ?? 0) - mean) / deviation;
    });
  }
  return scales;
}

/** Converts a `layer` that was trained on standardized features to one that gives the same result on raw features. */
export function absorbStandardization(layer: DenseLayer, scales: FeatureScale[]): DenseLayer {
  const weights = layer.weights.map((weight, index) => weight / (scales[index % FEATURE_COUNT]?.deviation ?? 1));
  const getMeanResponse = (row: number) =>
    sumBy([...scales.entries()], ([index, { mean }]) => mean * (weights[row * FEATURE_COUNT + index] ?? 0));
  return { weights, biases: layer.biases.map((bias, row) => bias - getMeanResponse(row)) };
}
