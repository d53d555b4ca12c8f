import {EDGE_ANGLES, EDGE_SPAN} from '@deckbuilder/core/recognition/edges';
import {FLOAT, Graph, INT64, int, ints, text} from './graph';

const EDGES = 56;
/** Slopes of the evened-out picture, per pixel: the faintest edge, and one that counts in full. */
const FAINT = 0.025;
const STRONG = 0.1;
/** A pixel votes for the angles this many steps to either side of its own. */
const ANGLE_DOUBT = 4;

const range = (from: number, count: number) => Array.from({length: count}, (_, at) => from + at);

/** The picture's slopes to the right and downwards, each [1, 1, height, width]. */
function slopesOf(graph: Graph, picture: string): [string, string] {
  const across = [-1, -3, 0, 3, 1].map(weight => weight / 10);
  const along = [1, 4, 6, 4, 1].map(weight => weight / 16);
  const padded = graph.op(
    'Pad',
    [picture, graph.longs(0, 0, 2, 2, 0, 0, 2, 2)],
    text('mode', 'edge'),
  );
  const filtered = (rows: number[], columns: number[]) => {
    const kernel = rows.flatMap(row => columns.map(column => row * column));
    return graph.op('Conv', [padded, graph.floats(kernel, [1, 1, 5, 5])]);
  };
  return [filtered(along, across), filtered(across, along)];
}

/**
 * Finds the longest straight edges of `x` [1, 1, height, width] with a Hough transform.
 *
 * An edge is the points p, measured from the picture's middle, with p · (cos a, sin a) = d; its
 * brighter side is the one that (cos a, sin a) points to. Outputs: `angles` and `distances`
 * [edges, 1], and `support` [edges, EDGE_SPAN], the running total of pixels along each that are
 * really on an edge.
 */
export function buildEdgeFinder(): Graph {
  const graph = new Graph(16);
  const {scalar, longs} = graph;
  const op = graph.op.bind(graph);
  const binary = (type: string) => (a: string, b: string | number) =>
    op(type, [a, typeof b === 'number' ? scalar(b) : b]);
  const [add, sub, mul, div] = [binary('Add'), binary('Sub'), binary('Mul'), binary('Div')];
  const cast = (value: string, type: number) => op('Cast', [value], int('to', type));
  const flat = (value: string) => op('Reshape', [value, longs(-1)]);
  const column = (value: string) => op('Reshape', [value, longs(-1, 1)]);
  const unit = (value: string) => op('Clip', [value, scalar(0), scalar(1)]);
  const peak = (value: string, rows: number, columns: number) => {
    const pads = [rows, columns, rows, columns];
    return op(
      'MaxPool',
      [value],
      ints('kernel_shape', [2 * rows + 1, 2 * columns + 1]),
      ints('pads', pads),
    );
  };

  const picture = graph.input('x', FLOAT, 4);
  const sizes = cast(op('Shape', [picture]), FLOAT);
  const [height, width] = [2, 3].map(axis => op('Gather', [sizes, longs(axis)])) as [
    string,
    string,
  ];
  const [middleX, middleY] = [mul(sub(width, 1), 0.5), mul(sub(height, 1), 0.5)];
  const [dx, dy] = slopesOf(graph, picture);

  // Edge pixels: those steeper than their neighbours across the edge.
  const steepness = op('Sqrt', [add(mul(dx, dx), mul(dy, dy))]);
  const isUpright = op('Greater', [op('Abs', [dx]), op('Abs', [dy])]);
  const crest = op('Where', [isUpright, peak(steepness, 0, 1), peak(steepness, 1, 0)]);
  const isEdge = op('GreaterOrEqual', [steepness, op('Max', [crest, scalar(FAINT)])]);
  const found = flat(op('NonZero', [flat(isEdge)]));
  const atEdges = (map: string) => column(op('GatherElements', [flat(map), found]));
  const row = op('Floor', [div(add(column(cast(found, FLOAT)), 0.5), width)]);
  const x = sub(sub(column(cast(found, FLOAT)), mul(row, width)), middleX);
  const y = sub(row, middleY);
  const strength = atEdges(steepness);
  // The half-angle form of atan2, which ONNX lacks.
  const direction = mul(
    op('Atan', [div(add(atEdges(dy), 1e-4), add(add(strength, atEdges(dx)), 1e-7))]),
    2,
  );

  // Each votes for the lines through it at about its own angle.
  const step = (2 * Math.PI) / EDGE_ANGLES;
  const nearby = graph.floats(range(EDGE_ANGLES - ANGLE_DOUBT, 2 * ANGLE_DOUBT + 1));
  const unwrapped = add(op('Round', [div(direction, step)]), nearby);
  const bin = sub(
    unwrapped,
    mul(op('Floor', [div(add(unwrapped, 0.5), EDGE_ANGLES)]), EDGE_ANGLES),
  );
  const distance = add(mul(x, op('Cos', [mul(bin, step)])), mul(y, op('Sin', [mul(bin, step)])));
  const cell = add(mul(bin, EDGE_SPAN), op('Round', [add(distance, EDGE_SPAN / 2)]));
  const weight = op('Expand', [unit(div(strength, STRONG)), op('Shape', [cell])]);
  const empty = op('Expand', [scalar(0), longs(EDGE_ANGLES * EDGE_SPAN)]);
  const tally = op(
    'ScatterElements',
    [empty, flat(cast(cell, INT64)), flat(weight)],
    text('reduction', 'add'),
  );
  const grid = op('Reshape', [tally, longs(1, 1, EDGE_ANGLES, EDGE_SPAN)]);
  const votes = op(
    'Conv',
    [grid, graph.floats([0.6, 1, 0.6], [1, 1, 1, 3])],
    ints('pads', [0, 1, 0, 1]),
  );
  const peaks = mul(
    votes,
    cast(op('GreaterOrEqual', [votes, peak(peak(votes, 2, 0), 0, 2)]), FLOAT),
  );
  graph.nodes.push({
    opType: 'TopK',
    input: [flat(peaks), longs(EDGES)],
    output: ['tallies', 'cells'],
    attribute: [],
  });
  const cells = column(cast('cells', FLOAT));
  const bins = op('Floor', [div(add(cells, 0.5), EDGE_SPAN)]);
  const angles = mul(bins, step);
  const distances = sub(sub(cells, mul(bins, EDGE_SPAN)), EDGE_SPAN / 2);

  // Walk along each winner. Outside the picture the walk lands on a frame of zeros.
  const [cos, sin] = [op('Cos', [angles]), op('Sin', [angles])];
  const walk = graph.floats(range(-EDGE_SPAN / 2, EDGE_SPAN));
  const framed = (place: string, size: string) =>
    op('Min', [op('Relu', [op('Round', [add(place, 1)])]), add(size, 1)]);
  const walkX = framed(add(sub(mul(distances, cos), mul(walk, sin)), middleX), width);
  const walkY = framed(add(add(mul(distances, sin), mul(walk, cos)), middleY), height);
  const visited = flat(cast(add(mul(walkY, add(width, 2)), walkX), INT64));
  const alongWalk = (map: string) => {
    const padded = flat(op('Pad', [map, longs(0, 0, 1, 1, 0, 0, 1, 1)]));
    return op('Reshape', [op('GatherElements', [padded, visited]), longs(EDGES, EDGE_SPAN)]);
  };
  const [walkDx, walkDy] = [alongWalk(dx), alongWalk(dy)];
  const across = add(mul(walkDx, cos), mul(walkDy, sin));
  const astray = op('Abs', [sub(mul(walkDy, cos), mul(walkDx, sin))]);
  const support = unit(div(sub(across, mul(astray, 2)), STRONG / 2));

  graph.output('angles', FLOAT, angles);
  graph.output('distances', FLOAT, distances);
  graph.output('support', FLOAT, op('CumSum', [support, longs(1)]));
  return graph;
}
