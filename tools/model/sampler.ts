import {FLOAT, Graph, INT32, int, UINT8} from './graph';

/** The spread of values that a patch is stretched to. */
const CONTRAST = 0.45;
/** Keeps the stretch from turning a blank patch's noise into strokes. In levels of 255. */
const NOISE_FLOOR = 6;

/**
 * Cuts a turned and scaled patch out of a picture and evens out its exposure. It takes the green
 * channel alone, which is the sharpest and sits in the same place in RGBA and BGRA.
 *
 * Inputs: `pixels`, the picture's bytes; `size` [2, 1, 1], its width and height; `columns`
 * [2, 1, width] and `rows` [2, height, 1], whose sum is each patch pixel's place in the picture;
 * `reach` [1], the distance between the pixels that are blended. Only the pixels under the patch
 * are touched, so the cost does not grow with the picture.
 */
export function buildSampler(): Graph {
  const graph = new Graph(13);
  const op = graph.op.bind(graph);
  const {scalar, longs} = graph;
  const pixels = graph.input('pixels', UINT8, 1);
  const size = graph.input('size', FLOAT, 3);
  const reach = graph.input('reach', FLOAT, 1);
  const places = op('Add', [graph.input('columns', FLOAT, 3), graph.input('rows', FLOAT, 3)]);

  const part = (pair: string, at: number) =>
    op('Slice', [pair, longs(at), longs(at + 1), longs(0)]);
  const toInt = (value: string) => op('Cast', [value], int('to', INT32));
  const inside = (place: string) =>
    toInt(op('Min', [op('Relu', [place]), op('Sub', [size, scalar(1)])]));

  const slack = op('Mul', [op('Sub', [reach, scalar(1)]), scalar(0.5)]);
  const low = op('Floor', [op('Sub', [places, slack])]);
  const share = op('Div', [op('Sub', [places, low]), reach]);
  const corners = [inside(low), inside(op('Add', [low, reach]))];
  const times = (value: string, factor: string) => op('Mul', [value, toInt(factor)]);
  const rowBytes = op('Mul', [part(size, 0), scalar(4)]);
  const greens = corners.map(corner =>
    op('Add', [times(part(corner, 0), scalar(4)), toInt(scalar(1))]),
  );
  const rowStarts = corners.map(corner => times(part(corner, 1), rowBytes));

  const levelAt = (rowStart: string, green: string) => {
    const index = op('Reshape', [op('Add', [rowStart, green]), longs(-1)]);
    return op('Cast', [op('GatherElements', [pixels, index])], int('to', FLOAT));
  };
  const blend = ([from, to]: string[], axis: number) => {
    const weight = op('Reshape', [part(share, axis), longs(-1)]);
    return op('Add', [from!, op('Mul', [op('Sub', [to!, from!]), weight])]);
  };
  const patch = blend(
    rowStarts.map(start =>
      blend(
        greens.map(green => levelAt(start, green)),
        0,
      ),
    ),
    1,
  );

  const centred = op('Sub', [patch, op('ReduceMean', [patch])]);
  const deviation = op('Sqrt', [op('ReduceMean', [op('Mul', [centred, centred])])]);
  const gain = op('Div', [scalar(CONTRAST), op('Add', [deviation, scalar(NOISE_FLOOR)])]);
  graph.output('patch', FLOAT, op('Mul', [centred, gain]));
  return graph;
}
