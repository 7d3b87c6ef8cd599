// The published models spell out steps that the runtime can do at once, and work that Latin text
// on grey paper never needs. These rewrites give the same readings in less time and memory.
import { TensorProto_DataType as DataType, type GraphProto, type NodeProto } from 'onnx-buf';
import {
  addWeights,
  inputOf,
  newNode,
  required,
  setSize,
  setValues,
  valuesOf,
  weightsOf,
  type Rewrite,
} from './graph';

/** Names each hard swish and scaling as such, so the runtime merges it into its convolution. */
export const fuseActivations: Rewrite = graph => {
  const steps = graph.node.filter(node => node.opType !== 'Constant');
  const fused = graph.node.filter(node => node.opType === 'Constant');
  const startsWith = (...types: string[]) =>
    types.every((type, index) => steps[index]?.opType === type);
  let channels = 0;
  while (steps[0]) {
    if (startsWith('Conv')) {
      channels = Number(weightsOf(graph, steps[0], 1)?.dims[0]);
    }
    if (startsWith('Add', 'Clip', 'Mul', 'Div')) {
      fused.push(...hardSwish(steps.splice(0, 4)));
    } else if (startsWith('Mul', 'Add') && weightsOf(graph, steps[0], 0)) {
      fused.push(scaling(graph, steps.splice(0, 2), channels));
    } else {
      fused.push(...steps.splice(0, 1));
    }
  }
  graph.node = fused;
};

function hardSwish(steps: NodeProto[]): NodeProto[] {
  const input = required(steps[0]?.input[0]);
  const gate = `${input}_gate`;
  return [
    newNode('HardSigmoid', [input], [gate], { alpha: 1 / 6, beta: 1 / 2 }),
    newNode('Mul', [input, gate], required(steps.at(-1)).output),
  ];
}

function scaling(graph: GraphProto, steps: NodeProto[], channels: number): NodeProto {
  const [multiply, add] = [required(steps[0]), required(steps[1])];
  const scalar = (node: NodeProto, input: number) => required(inputOf(graph, node, input)[0]);
  const [scale, shift, mean, variance] = [scalar(multiply, 0), scalar(add, 1), 0, 1];
  const weights = [scale, shift, mean, variance].map(value =>
    addWeights(graph, Array(channels).fill(value)),
  );
  return newNode('BatchNormalization', [required(multiply.input[1]), ...weights], add.output, {
    epsilon: 1e-12,
  });
}

/** Sums the first layer's weights for red, green and blue, so that one grey plane will do. */
export const takeGrey: Rewrite = graph => {
  const first = required(graph.node.find(node => node.opType === 'Conv'));
  const weights = required(weightsOf(graph, first, 1));
  const [filters = 0, colours = 0, height = 0, width = 0] = weights.dims.map(Number);
  const area = height * width;
  const sums = Array<number>(filters * area).fill(0);
  valuesOf(weights).forEach((value, index) => {
    const place = Math.floor(index / (colours * area)) * area + (index % area);
    sums[place] = (sums[place] ?? 0) + value;
  });
  setValues(weights, sums, [filters, 1, height, width]);
  setSize(graph.input, 1, 1);
};

/** Takes shades from 0 to 255 as they are, in place of floats from -1 to 1. */
export const takeBytes: Rewrite = graph => {
  const input = required(graph.input[0]);
  const type = input.type?.value;
  graph.node.unshift(
    newNode('Cast', ['shades'], ['floats'], { to: BigInt(DataType.FLOAT) }),
    newNode('Div', ['floats', addWeights(graph, [127.5])], ['scaled']),
    newNode('Sub', ['scaled', addWeights(graph, [1])], [input.name]),
  );
  input.name = 'shades';
  required(type?.case === 'tensorType' ? type.value : undefined).elemType = DataType.UINT8;
};

/** Leaves the last layer only these of its outputs, in this order. */
export const keepClasses =
  (classes: number[]): Rewrite =>
  graph => {
    for (const opType of ['MatMul', 'Add']) {
      const last = required(graph.node.findLast(node => node.opType === opType));
      const weights = required(weightsOf(graph, last, 1));
      const values = valuesOf(weights);
      const columns = Number(weights.dims.at(-1));
      const rows = Array.from({ length: values.length / columns }, (_, row) =>
        classes.map(column => required(values[row * columns + column])),
      );
      setValues(weights, rows.flat(), weights.dims.map(Number).with(-1, classes.length));
    }
    setSize(graph.output, 2, classes.length);
  };
