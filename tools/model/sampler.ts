import {arithmeticOf} from './arithmetic';
import {FLOAT, Graph, INT32, UINT8} from './graph';

/** Keeps the stretch from turning a blank patch's noise into strokes. In levels of 255. */
const NOISE_FLOOR = 6;

/**
 * Cuts a turned and scaled patch out of a picture and evens out its exposure. It takes the green
 * channel alone, which is the sharpest and sits in the same place in RGBA and BGRA.
 *
 * Inputs: `pixels`, the picture's bytes; `size` [2, 1, 1], its width and height; `columns`
 * [2, 1, width] and `rows` [2, height, 1], whose sum is each patch pixel's place in the picture;
 * `reach` [1], the distance between the pixels that are blended; `contrast` [1], the standard
 * deviation that the patch is stretched to. Only the pixels under the patch
 * are touched, so the cost does not grow with the picture.
 */
export function buildSampler(): Graph {
  const graph = new Graph(13);
  const {op, scalar, longs, add, sub, mul, div, cast, flat} = arithmeticOf(graph);
  const pixels = graph.input('pixels', UINT8, 1);
  const size = graph.input('size', FLOAT, 3);
  const reach = graph.input('reach', FLOAT, 1);
  const contrast = graph.input('contrast', FLOAT, 1);
  const places = add(graph.input('columns', FLOAT, 3), graph.input('rows', FLOAT, 3));

  const part = (pair: string, axis: number) =>
    op('Slice', [pair, longs(axis), longs(axis + 1), longs(0)]);
  const whole = (value: string) => cast(value, INT32);
  const inside = (place: string) => whole(op('Min', [op('Relu', [place]), sub(size, 1)]));

  const low = op('Floor', [sub(places, mul(sub(reach, 1), 0.5))]);
  const share = div(sub(places, low), reach);
  const corners = [inside(low), inside(add(low, reach))];
  const greens = corners.map(corner =>
    add(mul(part(corner, 0), whole(scalar(4))), whole(scalar(1))),
  );
  const rowStarts = corners.map(corner => mul(part(corner, 1), whole(mul(part(size, 0), 4))));

  const levelAt = (index: string) => cast(op('GatherElements', [pixels, flat(index)]), FLOAT);
  const blend = ([from, to]: string[], axis: number) =>
    add(from!, mul(sub(to!, from!), flat(part(share, axis))));
  const rowAt = (start: string) =>
    blend(
      greens.map(green => levelAt(add(start, green))),
      0,
    );
  const patch = blend(rowStarts.map(rowAt), 1);

  const centred = sub(patch, op('ReduceMean', [patch]));
  const deviation = op('Sqrt', [op('ReduceMean', [mul(centred, centred)])]);
  graph.output('patch', FLOAT, mul(centred, div(contrast, add(deviation, NOISE_FLOOR))));
  return graph;
}
