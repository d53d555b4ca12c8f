import {FLOAT, Graph, INT32, int} from './graph';
import {simplifyBackbone, takeOneChannel} from './simplify';

const TEXT_PROBABILITY = 0.25;

/**
 * Finds text in `x` [1, 1, height, width]. The output `edges` [2, count] holds the rows and then
 * the columns at which runs of text pixels start and stop, so the app never walks the pixels.
 */
export function buildDetector(original: Uint8Array): Graph {
  const graph = Graph.decode(original);
  const op = graph.op.bind(graph);
  graph.input('x', FLOAT, 4);
  const probability = graph.nodes.at(-1)!.output[0]!;
  takeOneChannel(graph);
  simplifyBackbone(graph);

  const isText = op('Greater', [probability, graph.scalar(TEXT_PROBABILITY)]);
  const mask = op('Cast', [isText], int('to', FLOAT));
  const padded = (left: number) => op('Pad', [mask, graph.longs(0, 0, 0, left, 0, 0, 0, 1 - left)]);
  const changes = op('NonZero', [op('Sub', [padded(0), padded(1)])]);
  const edges = op('Slice', [changes, graph.longs(2), graph.longs(4), graph.longs(0)]);
  graph.output('edges', INT32, op('Cast', [edges], int('to', INT32)));
  return graph;
}
