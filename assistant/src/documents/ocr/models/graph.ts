import { readFile } from 'node:fs/promises';
import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  ModelProtoSchema,
  NodeProtoSchema,
  TensorProto_DataType as DataType,
  TensorProtoSchema,
  type GraphProto,
  type NodeProto,
  type TensorProto,
  type ValueInfoProto,
} from 'onnx-buf';

export type Rewrite = (graph: GraphProto) => void;

/** An ONNX file's bytes after some rewrites of its graph. */
export async function rewrittenModel(path: string, rewrites: Rewrite[]): Promise<Uint8Array> {
  const model = fromBinary(ModelProtoSchema, await readFile(path));
  rewrites.forEach(rewrite => rewrite(required(model.graph)));
  return toBinary(ModelProtoSchema, model);
}

export function required<T>(part: T | undefined): T {
  if (part === undefined) {
    throw new Error('The model is not built like PP-OCRv4');
  }
  return part;
}

export function newNode(
  opType: string,
  input: string[],
  output: string[],
  settings: Record<string, number | bigint> = {},
): NodeProto {
  const attribute = Object.entries(settings).map(([name, value]) =>
    typeof value === 'bigint'
      ? { name, i: value, type: AttributeType.INT }
      : { name, f: value, type: AttributeType.FLOAT },
  );
  return create(NodeProtoSchema, { opType, input, output, attribute });
}

/** The weights that are a node's input, unless that input is computed. */
export function weightsOf(
  graph: GraphProto,
  node: NodeProto,
  input: number,
): TensorProto | undefined {
  return graph.node.find(({ output }) => output[0] === node.input[input])?.attribute[0]?.t;
}

export function valuesOf(weights: TensorProto): Float32Array {
  return new Float32Array(new Uint8Array(weights.rawData).buffer);
}

/** The values of an input that is known to be weights. */
export function inputOf(graph: GraphProto, node: NodeProto | undefined, input: number) {
  return valuesOf(required(weightsOf(graph, required(node), input)));
}

export function setValues(weights: TensorProto, values: number[], dims: number[]): void {
  weights.rawData = new Uint8Array(new Float32Array(values).buffer);
  weights.dims = dims.map(BigInt);
}

export function addWeights(graph: GraphProto, values: number[], dims = [values.length]): string {
  const name = `weights_${graph.initializer.length}`;
  const weights = create(TensorProtoSchema, { name, dataType: DataType.FLOAT });
  setValues(weights, values, dims);
  graph.initializer.push(weights);
  return name;
}

/** Declares another size for one axis of the graph's input or output. */
export function setSize([port]: ValueInfoProto[], axis: number, size: number): void {
  const type = port?.type?.value;
  const shape = type?.case === 'tensorType' ? type.value.shape : undefined;
  required(shape?.dim[axis]).value = { case: 'dimValue', value: BigInt(size) };
}
