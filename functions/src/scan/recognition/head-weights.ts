import type { DenseLayer, HeadWeights } from './character-head';

const MAX_INT16 = 32_767;

/** The values are little-endian 16-bit integers in base64, each to be multiplied by `scale`. */
interface QuantizedVector {
  scale: number;
  values: string;
}
type SerializedLayer = Record<keyof DenseLayer, QuantizedVector>;
type SerializedWeights = Record<keyof HeadWeights, SerializedLayer>;

function quantizeVector(vector: Float32Array): QuantizedVector {
  const scale = vector.reduce((maximum, value) => Math.max(maximum, Math.abs(value)), 0) / MAX_INT16;
  const integers = Int16Array.from(vector, (value) => Math.round(value / scale));
  return { scale, values: Buffer.from(integers.buffer).toString('base64') };
}

function dequantizeVector({ scale, values }: QuantizedVector): Float32Array {
  const integers = new Int16Array(new Uint8Array(Buffer.from(values, 'base64')).buffer);
  return Float32Array.from(integers, (value) => value * scale);
}

export function serializeWeights({ hidden, output }: HeadWeights): SerializedWeights {
  return {
    hidden: { weights: quantizeVector(hidden.weights), biases: quantizeVector(hidden.biases) },
    output: { weights: quantizeVector(output.weights), biases: quantizeVector(output.biases) },
  };
}

export function deserializeWeights({ hidden, output }: SerializedWeights): HeadWeights {
  return {
    hidden: { weights: dequantizeVector(hidden.weights), biases: dequantizeVector(hidden.biases) },
    output: { weights: dequantizeVector(output.weights), biases: dequantizeVector(output.biases) },
  };
}
