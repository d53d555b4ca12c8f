import {EDGE_SPAN_PX} from '@deckbuilder/core/recognition/edges';
import {arithmeticOf} from './arithmetic';
import {FLOAT, Graph, INT64, ints, text} from './graph';

const EDGES = 56;
/** Steps of a full turn in which directions are tried. */
const ANGLES = 288;
const ANGLE_STEP = (2 * Math.PI) / ANGLES;
/** A pixel votes for the angles this many steps to either side of its own. */
const ANGLE_DOUBT = 4;
/** Slopes of the evened-out picture, per pixel: the faintest edge, and one that counts in full. */
const FAINT = 0.025;
const STRONG = 0.1;

const range = (from: number, count: number) => Array.from({length: count}, (_, at) => from + at);

/** The picture's slopes to the right and downwards, its size, and its middle. */
function slopesOf(graph: Graph, picture: string) {
  const {op, longs, cast, mul, sub} = arithmeticOf(graph);
  const across = [-1, -3, 0, 3, 1].map(weight => weight / 10);
  const along = [1, 4, 6, 4, 1].map(weight => weight / 16);
  const padded = op('Pad', [picture, longs(0, 0, 2, 2, 0, 0, 2, 2)], text('mode', 'edge'));
  const filtered = (rows: number[], columns: number[]) => {
    const kernel = rows.flatMap(row => columns.map(column => row * column));
    return op('Conv', [padded, graph.floats(kernel, [1, 1, 5, 5])]);
  };
  const sizes = cast(op('Shape', [picture]), FLOAT);
  const [height, width] = [op('Gather', [sizes, longs(2)]), op('Gather', [sizes, longs(3)])];
  const [middleX, middleY] = [mul(sub(width, 1), 0.5), mul(sub(height, 1), 0.5)];
  return {
    dx: filtered(along, across),
    dy: filtered(across, along),
    width,
    height,
    middleX,
    middleY,
  };
}

type Slopes = ReturnType<typeof slopesOf>;

/** The largest value within this many rows and columns of each cell. */
function largestNear(graph: Graph, map: string, rows: number, columns: number) {
  const window = ints('kernel_shape', [2 * rows + 1, 2 * columns + 1]);
  return graph.op('MaxPool', [map], window, ints('pads', [rows, columns, rows, columns]));
}

/** The pixels that are steeper than their neighbours across the edge, one to a row. */
function edgePixelsOf(graph: Graph, {dx, dy, width, middleX, middleY}: Slopes) {
  const {op, scalar, add, sub, mul, div, cast, flat, column} = arithmeticOf(graph);
  const steepness = op('Sqrt', [add(mul(dx, dx), mul(dy, dy))]);
  const isUpright = op('Greater', [op('Abs', [dx]), op('Abs', [dy])]);
  const crest = op('Where', [
    isUpright,
    largestNear(graph, steepness, 0, 1),
    largestNear(graph, steepness, 1, 0),
  ]);
  const isEdge = op('GreaterOrEqual', [steepness, op('Max', [crest, scalar(FAINT)])]);
  const found = flat(op('NonZero', [flat(isEdge)]));
  const picked = (map: string) => column(op('GatherElements', [flat(map), found]));
  const index = column(cast(found, FLOAT));
  const row = op('Floor', [div(add(index, 0.5), width)]);
  const strength = picked(steepness);
  // The half-angle form of atan2, which ONNX lacks. The small terms settle 0 / 0 as half a turn.
  const halfAngle = op('Atan', [
    div(add(picked(dy), 1e-4), add(op('Relu', [add(strength, picked(dx))]), 1e-7)),
  ]);
  return {
    x: sub(sub(index, mul(row, width)), middleX),
    y: sub(row, middleY),
    strength,
    angle: mul(halfAngle, 2),
  };
}

/** Each pixel votes for the lines through it at about its own angle. Gives [1, 1, angles, distances]. */
function votesOf(graph: Graph, {x, y, strength, angle}: ReturnType<typeof edgePixelsOf>) {
  const {op, scalar, longs, add, sub, mul, div, cast, flat, withinUnit} = arithmeticOf(graph);
  const nearby = graph.floats(range(ANGLES - ANGLE_DOUBT, 2 * ANGLE_DOUBT + 1));
  const unwrapped = add(op('Round', [div(angle, ANGLE_STEP)]), nearby);
  const bin = sub(unwrapped, mul(op('Floor', [div(add(unwrapped, 0.5), ANGLES)]), ANGLES));
  const tried = mul(bin, ANGLE_STEP);
  const distance = add(mul(x, op('Cos', [tried])), mul(y, op('Sin', [tried])));
  const cell = add(mul(bin, EDGE_SPAN_PX), op('Round', [add(distance, EDGE_SPAN_PX / 2)]));
  const weight = op('Expand', [withinUnit(div(strength, STRONG)), op('Shape', [cell])]);
  const empty = op('Expand', [scalar(0), longs(ANGLES * EDGE_SPAN_PX)]);
  const tally = op(
    'ScatterElements',
    [empty, flat(cast(cell, INT64)), flat(weight)],
    text('reduction', 'add'),
  );
  const grid = op('Reshape', [tally, longs(1, 1, ANGLES, EDGE_SPAN_PX)]);
  return op('Conv', [grid, graph.floats([0.6, 1, 0.6], [1, 1, 1, 3])], ints('pads', [0, 1, 0, 1]));
}

function winnersOf(graph: Graph, votes: string) {
  const {op, longs, add, sub, mul, div, cast, flat, column} = arithmeticOf(graph);
  const isPeak = op('GreaterOrEqual', [
    votes,
    largestNear(graph, largestNear(graph, votes, 2, 0), 0, 2),
  ]);
  const input = [flat(mul(votes, cast(isPeak, FLOAT))), longs(EDGES)];
  graph.nodes.push({opType: 'TopK', input, output: ['tallies', 'cells'], attribute: []});
  const cells = column(cast('cells', FLOAT));
  const bins = op('Floor', [div(add(cells, 0.5), EDGE_SPAN_PX)]);
  return {
    angles: mul(bins, ANGLE_STEP),
    distances: sub(sub(cells, mul(bins, EDGE_SPAN_PX)), EDGE_SPAN_PX / 2),
  };
}

/** Walks along each line and totals the pixels that slope straight across it. */
function supportOf(
  graph: Graph,
  slopes: Slopes,
  {angles, distances}: ReturnType<typeof winnersOf>,
) {
  const {op, longs, add, sub, mul, div, cast, flat, withinUnit} = arithmeticOf(graph);
  const [cos, sin] = [op('Cos', [angles]), op('Sin', [angles])];
  const walk = graph.floats(range(-EDGE_SPAN_PX / 2, EDGE_SPAN_PX));
  // Outside the picture the walk lands on a frame of zeros.
  const framed = (place: string, size: string) =>
    op('Min', [op('Relu', [op('Round', [add(place, 1)])]), add(size, 1)]);
  const x = framed(add(sub(mul(distances, cos), mul(walk, sin)), slopes.middleX), slopes.width);
  const y = framed(add(add(mul(distances, sin), mul(walk, cos)), slopes.middleY), slopes.height);
  const visited = flat(cast(add(mul(y, add(slopes.width, 2)), x), INT64));
  const walked = (map: string) => {
    const padded = flat(op('Pad', [map, longs(0, 0, 1, 1, 0, 0, 1, 1)]));
    return op('Reshape', [op('GatherElements', [padded, visited]), longs(EDGES, EDGE_SPAN_PX)]);
  };
  const [dx, dy] = [walked(slopes.dx), walked(slopes.dy)];
  const across = add(mul(dx, cos), mul(dy, sin));
  const astray = op('Abs', [sub(mul(dy, cos), mul(dx, sin))]);
  return op('CumSum', [withinUnit(div(sub(across, mul(astray, 2)), STRONG / 2)), longs(1)]);
}

/**
 * Finds the longest straight edges of `x` [1, 1, height, width] with a Hough transform.
 *
 * An edge is the points p, measured from the picture's middle, with p · (cos a, sin a) = d; its
 * brighter side is the one that (cos a, sin a) points to. Outputs: `angles` and `distances`
 * [edges, 1], and `support` [edges, EDGE_SPAN_PX], the running total of pixels along each that are
 * really on an edge.
 */
export function buildEdgeFinder(): Graph {
  const graph = new Graph(16);
  const slopes = slopesOf(graph, graph.input('x', FLOAT, 4));
  const winners = winnersOf(graph, votesOf(graph, edgePixelsOf(graph, slopes)));
  graph.output('angles', FLOAT, winners.angles);
  graph.output('distances', FLOAT, winners.distances);
  graph.output('support', FLOAT, supportOf(graph, slopes, winners));
  return graph;
}
