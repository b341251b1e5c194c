import { readFile } from 'node:fs/promises';

import protobuf from 'protobufjs';

import { WHITE, type GrayImage } from '../imaging/gray-image';
import { createRange } from '../statistics';

/** Matches the `cpu` option of extractScan. */
const THREAD_COUNT = 2;
const CHANNEL_COUNT = 3;

/** The fields of onnx.proto that this module writes. */
const ONNX_SCHEMA = `
  message Model { optional int32 ir_version = 1; optional Graph graph = 7; repeated OperatorSet opset_import = 8; }
  message OperatorSet { optional int32 version = 2; }
  message Graph { repeated Node node = 1; repeated Value input = 11; repeated Value output = 12; }
  message Node {
    repeated string input = 1; repeated string output = 2; optional string op_type = 4; repeated Attribute attribute = 5;
  }
  message Attribute { enum Kind { INT = 2; } optional string name = 1; optional int32 i = 3; optional Kind type = 20; }
  message Value { optional string name = 1; optional Type type = 2; }
  message Type { optional TensorType tensor_type = 1; }
  message TensorType { enum Kind { FLOAT = 1; } optional Kind elem_type = 1; }`;

/** Runs a model on `image` and returns the requested tensors, flattened, under the caller's keys. */
type ImageModel<Key extends string> = (image: GrayImage) => Promise<Record<Key, Float32Array>>;

/** Rows of equal length. */
export type Matrix = Float32Array[];
export type MatrixProduct = (left: Matrix, right: Matrix) => Promise<Matrix>;

function encodeModel(model: object): Uint8Array {
  const modelType = protobuf.parse(ONNX_SCHEMA).root.lookupType('Model');
  return modelType.encode(modelType.fromObject(model)).finish();
}

async function loadSession(model: Uint8Array) {
  // ONNX Runtime reports usage to its vendor unless this variable is set before it loads.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const session = await InferenceSession.create(model, {
    intraOpNumThreads: THREAD_COUNT,
    // Every input has another size, so a memory pattern per size would only accumulate.
    enableMemPattern: false,
    // Each session has its own threads, which would otherwise spin while another session runs.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  return { session, Tensor };
}

/** Returns three identical color planes with values from -1 to 1, as the PaddleOCR models expect. */
function toColorPlanes({ pixels }: GrayImage): Float32Array {
  const planes = new Float32Array(CHANNEL_COUNT * pixels.length);
  for (let index = 0; index < pixels.length; index++) planes[index] = (2 * (pixels[index] ?? 0)) / WHITE - 1;
  for (let channel = 1; channel < CHANNEL_COUNT; channel++)
    planes.copyWithin(channel * pixels.length, 0, pixels.length);
  return planes;
}

/** Loads the PaddleOCR model at `path`. `tensorNames` may name any float tensor of its graph, not only its outputs. */
export async function loadImageModel<Key extends string>(
  path: string,
  tensorNames: Record<Key, string>,
): Promise<ImageModel<Key>> {
  // Protobuf merges concatenated messages, so appending a model adds its outputs to the graph.
  const addedOutputs = encodeModel({ graph: { output: Object.values(tensorNames).map((name) => ({ name })) } });
  const { session, Tensor } = await loadSession(Buffer.concat([await readFile(path), addedOutputs]));

  return async (image) => {
    const input = new Tensor(toColorPlanes(image), [1, CHANNEL_COUNT, image.height, image.width]);
    const outputs = await session.run({ x: input });
    const entries = Object.entries<string>(tensorNames).map(([key, name]) => [key, outputs[name]?.data]);
    return Object.fromEntries(entries) as Record<Key, Float32Array>;
  };
}

export function flattenMatrix(rows: Matrix): Float32Array {
  const values = new Float32Array(rows.length * (rows[0]?.length ?? 0));
  rows.forEach((row, index) => values.set(row, index * row.length));
  return values;
}

/** The rows share the memory of `values`. */
export function splitIntoRows(values: Float32Array, rowCount: number): Matrix {
  const columnCount = values.length / rowCount;
  return createRange(rowCount).map((index) => values.subarray(index * columnCount, (index + 1) * columnCount));
}

/** Loads the runtime's native matrix product. `transposedOperand` is transposed before the multiplication. */
export async function loadMatrixProduct(transposedOperand?: 'left' | 'right'): Promise<MatrixProduct> {
  const describeValue = (name: string) => ({ name, type: { tensorType: { elemType: 'FLOAT' } } });
  const attribute = [
    { name: 'transA', type: 'INT', i: Number(transposedOperand === 'left') },
    { name: 'transB', type: 'INT', i: Number(transposedOperand === 'right') },
  ];
  const node = { opType: 'Gemm', input: ['left', 'right'], output: ['product'], attribute };
  const graph = { node: [node], input: node.input.map(describeValue), output: node.output.map(describeValue) };
  const { session, Tensor } = await loadSession(encodeModel({ irVersion: 8, opsetImport: [{ version: 13 }], graph }));
  const toTensor = (rows: Matrix) => new Tensor(flattenMatrix(rows), [rows.length, rows[0]?.length ?? 0]);

  return async (left, right) => {
    const { product } = await session.run({ left: toTensor(left), right: toTensor(right) });
    return splitIntoRows(product?.data as Float32Array, product?.dims[0] ?? 0);
  };
}
