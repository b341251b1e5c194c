import { splitIntoChunks } from '@core/collections';
import { ALPHABET } from '@functions/scan/recognition/alphabet';
import {
  addVector,
  CONTEXT_FRAME_COUNT,
  loadCharacterHead,
  type DenseLayer,
  type HeadWeights,
} from '@functions/scan/recognition/character-head';
import { FEATURE_COUNT } from '@functions/scan/recognition/frame-encoder';
import { flattenMatrix, loadMatrixProduct, splitIntoRows, type Matrix } from '@functions/scan/recognition/onnx-model';

import { createAdamOptimizer } from './adam-optimizer';
import { computeCtcGradients } from './ctc';
import type { Random } from './random';
import type { TrainingSample } from './training-samples';

const HIDDEN_COUNT = 256;
const BATCH_SIZE = 32;
const INITIAL_LEARNING_RATE = 0.0015;
const INITIAL_WEIGHT_RANGE = 0.03;

function createLayer(inputCount: number, outputCount: number, random: Random): DenseLayer {
  const drawWeight = () => random.drawNumber(-INITIAL_WEIGHT_RANGE, INITIAL_WEIGHT_RANGE);
  return {
    weights: Float32Array.from({ length: inputCount * outputCount }, drawWeight),
    biases: new Float32Array(outputCount),
  };
}

async function createLayerUpdater({ weights, biases }: DenseLayer) {
  const multiplyTransposed = await loadMatrixProduct('left');
  const [updateWeights, updateBiases] = [createAdamOptimizer(weights), createAdamOptimizer(biases)];

  return async (inputs: Matrix, outputGradients: Matrix, learningRate: number) => {
    updateWeights(flattenMatrix(await multiplyTransposed(outputGradients, inputs)), learningRate);
    const biasGradients = new Float32Array(biases.length);
    for (const gradients of outputGradients) addVector(biasGradients, gradients);
    updateBiases(biasGradients, learningRate);
  };
}

/** `probabilities` holds the frames of all samples of `batch`, one after another. */
function computeLogitGradients(batch: TrainingSample[], probabilities: Matrix): Matrix {
  const remainingRows = [...probabilities];
  return batch.flatMap(({ text, frames }) => {
    const labels = [...text].map((character) => ALPHABET.indexOf(character));
    return computeCtcGradients(remainingRows.splice(0, frames.length), labels);
  });
}

/** Sums the gradients of the contexts that hold each frame, and passes them back through the ReLU. */
function computeHiddenGradients(hidden: Matrix, contextGradients: Matrix): Matrix {
  const paddedFrameCount = hidden.length + CONTEXT_FRAME_COUNT - 1;
  const padded = new Float32Array(paddedFrameCount * HIDDEN_COUNT);
  contextGradients.forEach((gradients, index) => {
    addVector(padded.subarray(index * HIDDEN_COUNT, (index + CONTEXT_FRAME_COUNT) * HIDDEN_COUNT), gradients);
  });

  const gradients = padded.subarray(HIDDEN_COUNT, -HIDDEN_COUNT);
  const activations = flattenMatrix(hidden);
  for (let index = 0; index < gradients.length; index++) {
    if (activations[index] === 0) gradients[index] = 0;
  }
  return splitIntoRows(gradients, hidden.length);
}

/** Trains new weights by backpropagation with a linearly falling learning rate. */
export async function trainHead(samples: TrainingSample[], epochCount: number, random: Random): Promise<HeadWeights> {
  const weights = {
    hidden: createLayer(FEATURE_COUNT, HIDDEN_COUNT, random),
    output: createLayer(CONTEXT_FRAME_COUNT * HIDDEN_COUNT, ALPHABET.length, random),
  };
  const runHead = await loadCharacterHead(weights);
  const multiplyMatrices = await loadMatrixProduct();
  const updateHiddenLayer = await createLayerUpdater(weights.hidden);
  const updateOutputLayer = await createLayerUpdater(weights.output);
  const outputWeights = splitIntoRows(weights.output.weights, ALPHABET.length);

  for (let epoch = 0; epoch < epochCount; epoch++) {
    const batches = splitIntoChunks(random.shuffleItems(samples), BATCH_SIZE);
    for (const [batchIndex, batch] of batches.entries()) {
      const frames = batch.flatMap((sample) => sample.frames);
      const { hidden, contexts, probabilities } = await runHead(frames);
      const logitGradients = computeLogitGradients(batch, probabilities);
      const hiddenGradients = computeHiddenGradients(hidden, await multiplyMatrices(logitGradients, outputWeights));

      const learningRate = INITIAL_LEARNING_RATE * (1 - (epoch + batchIndex / batches.length) / epochCount);
      const features = frames.map((frame) => frame.features);
      await updateOutputLayer(contexts, logitGradients, learningRate);
      await updateHiddenLayer(features, hiddenGradients, learningRate);
    }
    console.log(`Finished epoch ${epoch + 1} of ${epochCount}`);
  }
  return weights;
}
