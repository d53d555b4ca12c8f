import {float, type Graph, type GraphNode} from './graph';

/** The node that alone reads `node`'s result, if it is of this type. */
function soleReader(graph: Graph, node: GraphNode, opType: string): GraphNode | undefined {
  const [reader, ...others] = graph.readersOf(node.output[0]!);
  return reader?.opType === opType && others.length === 0 ? reader : undefined;
}

function scalarOf(graph: Graph, node: GraphNode | undefined): number | undefined {
  const values = node?.input.filter(graph.isConstant).map(name => graph.valuesOf(name))[0];
  return values?.length === 1 ? values[0] : undefined;
}

/** Removes the `scale * x + shift` that follows a node, and returns its two numbers. */
function takeAffine(graph: Graph, node: GraphNode) {
  const multiply = soleReader(graph, node, 'Mul');
  const add = multiply && soleReader(graph, multiply, 'Add');
  const [scale, shift] = [scalarOf(graph, multiply), scalarOf(graph, add)];
  if (!add || scale === undefined || shift === undefined) return undefined;
  node.output = add.output;
  graph.nodes = graph.nodes.filter(other => other !== multiply && other !== add);
  return {scale, shift};
}

function rewrite(
  graph: Graph,
  conv: GraphNode,
  slot: number,
  change: (value: number, at: number) => number,
) {
  const name = conv.input[slot]!;
  conv.input[slot] = graph.floats(graph.valuesOf(name).map(change), graph.dimsOf(name));
}

/** Turns `x * clip(x + 3, 0, 6) / 6` into `x * hardSigmoid(x)`, and returns the product. */
function shortenHardSwish(graph: Graph, conv: GraphNode): GraphNode | undefined {
  const [add, product] = graph.readersOf(conv.output[0]!);
  const clip = add && soleReader(graph, add, 'Clip');
  const divide = product && soleReader(graph, product, 'Div');
  if (!clip || !divide) return undefined;
  const attribute = [float('alpha', 1 / 6), float('beta', 0.5)];
  Object.assign(clip, {opType: 'HardSigmoid', input: conv.output, attribute});
  product.output = divide.output;
  graph.nodes = graph.nodes.filter(node => node !== add && node !== divide);
  return product;
}

function isPointwise(graph: Graph, node: GraphNode): boolean {
  return (
    node.opType === 'Conv' &&
    graph
      .dimsOf(node.input[1]!)
      .slice(2)
      .every(size => size === 1)
  );
}

function foldIntoInput(graph: Graph, conv: GraphNode, scale: number, shift: number) {
  const weights = graph.valuesOf(conv.input[1]!);
  const width = graph.dimsOf(conv.input[1]!)[1]!;
  const rowSum = (row: number) =>
    weights.subarray(row * width, (row + 1) * width).reduce((sum, weight) => sum + weight, 0);
  rewrite(graph, conv, 2, (bias, row) => bias + shift * rowSum(row));
  rewrite(graph, conv, 1, weight => weight * scale);
}

/**
 * A padded convolution cannot absorb a shift of its input. As batch normalisation the step at
 * least runs in the convolutions' blocked memory layout, where Mul and Add do not.
 */
function appendAsNormalisation(
  graph: Graph,
  node: GraphNode,
  channels: number,
  scale: number,
  shift: number,
) {
  const filled = (value: number) => graph.floats(new Float32Array(channels).fill(value));
  const {output} = node;
  node.output = [`${output[0]}_unscaled`];
  graph.nodes.splice(graph.nodes.indexOf(node) + 1, 0, {
    opType: 'BatchNormalization',
    input: [...node.output, filled(scale), filled(shift), filled(0), filled(1)],
    output,
    attribute: [float('epsilon', 0)],
  });
}

/**
 * PP-OCRv4 follows each convolution with eight element-wise steps, which take longer than the
 * convolution. This leaves two or three that compute the same values.
 */
export function simplifyBackbone(graph: Graph) {
  for (const conv of graph.nodes.filter(node => node.opType === 'Conv')) {
    const before = takeAffine(graph, conv);
    if (!before) continue;
    rewrite(graph, conv, 1, weight => weight * before.scale);
    rewrite(graph, conv, 2, bias => bias * before.scale + before.shift);

    const activation = shortenHardSwish(graph, conv);
    const after = activation && takeAffine(graph, activation);
    if (!after) continue;
    const next = soleReader(graph, activation, 'Conv');
    if (next && isPointwise(graph, next)) {
      foldIntoInput(graph, next, after.scale, after.shift);
    } else {
      const channels = graph.dimsOf(conv.input[1]!)[0]!;
      appendAsNormalisation(graph, activation, channels, after.scale, after.shift);
    }
  }
}

/** Makes the first convolution take one channel, as if it were repeated three times. */
export function takeOneChannel(graph: Graph) {
  const conv = graph.nodes.find(node => node.opType === 'Conv')!;
  const weights = graph.valuesOf(conv.input[1]!);
  const [filters, , height, width] = graph.dimsOf(conv.input[1]!) as [
    number,
    number,
    number,
    number,
  ];
  const area = height * width;
  const sums = new Float32Array(filters * area);
  weights.forEach((weight, at) => {
    sums[Math.floor(at / (3 * area)) * area + (at % area)]! += weight;
  });
  conv.input[1] = graph.floats(sums, [filters, 1, height, width]);
}
