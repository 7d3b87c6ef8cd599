import { addWeights, inputOf, newNode, required, type Rewrite } from './graph';

/** The four pixels that a doubling makes of one, row by row. */
const QUARTERS = [0, 1, 2, 3];
/** The sixteen that two doublings make: which quarter each lies in, and which quarter of that. */
const SIXTEENTHS = QUARTERS.flatMap(row =>
  QUARTERS.map(column => ({
    outer: 2 * Math.floor(row / 2) + Math.floor(column / 2),
    inner: 2 * (row % 2) + (column % 2),
  })),
);

const at = (values: Float32Array, index: number) => required(values[index]);

/**
 * The detector ends by doubling its map twice, which the runtime does slowly and on one thread.
 * This works out each pixel's sixteen parts as channels, and spreads them out only at the end.
 */
export const enlargeLast: Rewrite = graph => {
  const steps = graph.node.filter(node => node.opType !== 'Constant');
  const start = steps.findIndex(node => node.opType === 'ConvTranspose');
  const replaced = steps.slice(start, start + 5);
  const [first, addBias, normalise, , second] = replaced;

  const [firstWeights, secondWeights] = [inputOf(graph, first, 1), inputOf(graph, second, 1)];
  const channels = [...inputOf(graph, addBias, 1).keys()];
  const quarterChannels = QUARTERS.flatMap(quarter =>
    channels.map(channel => ({ quarter, channel })),
  );
  const toQuarters = quarterChannels.map(({ quarter, channel }) =>
    channels.map(from => at(firstWeights, (from * channels.length + channel) * 4 + quarter)),
  );
  const toSixteenths = SIXTEENTHS.map(({ outer, inner }) =>
    quarterChannels.map(({ quarter, channel }) =>
      quarter === outer ? at(secondWeights, channel * 4 + inner) : 0,
    ),
  );

  const filters = (rows: number[][]) =>
    addWeights(graph, rows.flat(), [rows.length, required(rows[0]).length, 1, 1]);
  const forEachQuarter = (values: Float32Array) =>
    addWeights(
      graph,
      QUARTERS.flatMap(() => [...values]),
    );
  const bias = forEachQuarter(inputOf(graph, addBias, 1));
  const norms = [1, 2, 3, 4].map(input => forEachQuarter(inputOf(graph, normalise, input)));

  const replacements = [
    newNode('Conv', [required(first?.input[0]), filters(toQuarters), bias], ['quarters']),
    newNode('BatchNormalization', ['quarters', ...norms], ['normalised']),
    newNode('Relu', ['normalised'], ['rectified']),
    newNode('Conv', ['rectified', filters(toSixteenths)], ['sixteenths']),
    newNode('DepthToSpace', ['sixteenths'], required(second).output, { blocksize: 4n }),
  ];
  graph.node = graph.node
    .flatMap(node => (node === second ? replacements : node))
    .filter(node => !replaced.includes(node));
};
