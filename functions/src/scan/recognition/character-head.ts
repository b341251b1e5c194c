/**
 * A two-layer network on top of PaddleOCR's frames. PaddleOCR has no classes for fractions, "ö" or "ß" and often omits
 * spaces; the head corrects its logits to those of `ALPHABET`. dev/fraction-model trains it.
 */
import type { Frame } from './frame-encoder';
import { flattenMatrix, loadMatrixProduct, splitIntoRows, type Matrix } from './onnx-model';

/** The output layer sees the hidden activations of a frame and of its two neighbors. */
export const CONTEXT_FRAME_COUNT = 3;

export interface DenseLayer {
  /** One row of input weights for each output. */
  weights: Float32Array;
  biases: Float32Array;
}

export interface HeadWeights {
  hidden: DenseLayer;
  output: DenseLayer;
}

/** Each matrix has one row per frame. */
interface HeadActivations {
  hidden: Matrix;
  /** The input of the output layer. */
  contexts: Matrix;
  /** The probability of each class of `ALPHABET`. */
  probabilities: Matrix;
}

export type CharacterHead = (frames: Frame[]) => Promise<HeadActivations>;

/** Adds `source` to `target` in place. */
export function addVector(target: Float32Array, source: Float32Array): void {
  for (let index = 0; index < target.length; index++) target[index] = (target[index] ?? 0) + (source[index] ?? 0);
}

function applyRelu(values: Float32Array): void {
  for (let index = 0; index < values.length; index++) values[index] = Math.max(values[index] ?? 0, 0);
}

function applySoftmax(values: Float32Array): void {
  const exponentials: number[] = [];
  for (const value of values) exponentials.push(Math.exp(value));
  const total = exponentials.reduce((sum, value) => sum + value);
  values.set(exponentials.map((value) => value / total));
}

export async function loadCharacterHead(headWeights: HeadWeights): Promise<CharacterHead> {
  const multiplyByTransposed = await loadMatrixProduct('right');

  async function applyLayer({ weights, biases }: DenseLayer, inputs: Matrix): Promise<Matrix> {
    const outputs = await multiplyByTransposed(inputs, splitIntoRows(weights, biases.length));
    for (const output of outputs) addVector(output, biases);
    return outputs;
  }

  return async (frames) => {
    const features = frames.map((frame) => frame.features);
    const hidden = await applyLayer(headWeights.hidden, features);
    hidden.forEach(applyRelu);

    const hiddenCount = headWeights.hidden.biases.length;
    const padded = flattenMatrix([...hidden.slice(0, 1), ...hidden, ...hidden.slice(-1)]);
    const contexts = hidden.map((_, index) =>
      padded.subarray(index * hiddenCount, (index + CONTEXT_FRAME_COUNT) * hiddenCount),
    );

    const outputs = await applyLayer(headWeights.output, contexts);
    outputs.forEach((logits, index) => {
      const frame = frames[index];
      if (frame) addVector(logits, frame.priorLogits);
      applySoftmax(logits);
    });
    return { hidden, contexts, probabilities: outputs };
  };
}
