import {foldText} from '@deckbuilder/core/cards/names';
import {CHARACTERS, SYMBOLS} from '@deckbuilder/core/recognition/alphabet';
import {FLOAT, Graph, type GraphNode, INT32, int, ints} from './graph';
import {simplifyBackbone, takeOneChannel} from './simplify';

/** The model is overconfident, so no single step may count for more than this. */
const LEAST_PROBABILITY = 1e-3;

/** The model was exported for strips 48 pixels high. A mean over the rows serves any height. */
function poolAnyHeight(graph: Graph) {
  const pool = graph.nodes.find(node => node.opType === 'AveragePool')!;
  const rowMean = `${pool.input[0]}_mean`;
  graph.nodes.splice(graph.nodes.indexOf(pool), 0, {
    opType: 'ReduceMean',
    input: pool.input,
    output: [rowMean],
    attribute: [ints('axes', [2])],
  });
  pool.input = [rowMean];
  pool.attribute = [ints('kernel_shape', [1, 2]), ints('strides', [1, 2])];
}

/** Keeps the given columns of a node's weights. */
function keepClasses(graph: Graph, node: GraphNode, kept: number[]) {
  const weights = graph.valuesOf(node.input[1]!);
  const dims = graph.dimsOf(node.input[1]!);
  const classes = dims.pop()!;
  const values = [];
  for (let row = 0; row < weights.length; row += classes) {
    values.push(...kept.map(column => weights[row + column]!));
  }
  node.input[1] = graph.floats(values, [...dims, kept.length]);
}

/**
 * Reads the strip `x` [1, 1, height, width] in steps of 8 pixels. For each step `best` is the
 * likeliest of CHARACTERS and `costs` holds the negative log probability of each of SYMBOLS.
 */
export function buildRecognizer(original: Uint8Array, dictionary: string): Graph {
  const graph = Graph.decode(original);
  const op = graph.op.bind(graph);
  graph.input('x', FLOAT, 4);
  const [product, sum, softmax] = graph.nodes.slice(-3) as [GraphNode, GraphNode, GraphNode];
  takeOneChannel(graph);
  simplifyBackbone(graph);
  poolAnyHeight(graph);

  const classes = ['', ...dictionary.split('\n'), ' '];
  const unknown = CHARACTERS.filter(character => !classes.includes(character));
  if (unknown.length > 0) throw new Error(`The text model cannot read ${unknown.join(' ')}.`);
  const kept = CHARACTERS.map(character => classes.indexOf(character));
  keepClasses(graph, product, kept);
  keepClasses(graph, sum, kept);

  const probabilities = softmax.output[0]!;
  const best = op('ArgMax', [probabilities], int('axis', 2), int('keepdims', 0));
  graph.output('best', INT32, op('Cast', [best], int('to', INT32)));

  const folding = CHARACTERS.flatMap(character => {
    const symbol = Math.max(0, SYMBOLS.indexOf(foldText(character)));
    return [...SYMBOLS].map((_, at) => Number(at === symbol));
  });
  const folded = op('MatMul', [
    probabilities,
    graph.floats(folding, [kept.length, SYMBOLS.length]),
  ]);
  const floored = op('Add', [folded, graph.scalar(LEAST_PROBABILITY)]);
  graph.output('costs', FLOAT, op('Neg', [op('Log', [floored])]));
  return graph;
}
