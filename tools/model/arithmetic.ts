import {type Graph, int} from './graph';

/** Short names for the operators that the hand-built graphs use most. Each returns its result's name. */
export function arithmeticOf(graph: Graph) {
  const op = graph.op.bind(graph);
  const {scalar, longs} = graph;
  const binary = (type: string) => (a: string, b: string | number) =>
    op(type, [a, typeof b === 'number' ? scalar(b) : b]);
  return {
    op,
    scalar,
    longs,
    add: binary('Add'),
    sub: binary('Sub'),
    mul: binary('Mul'),
    div: binary('Div'),
    cast: (value: string, type: number) => op('Cast', [value], int('to', type)),
    flat: (value: string) => op('Reshape', [value, longs(-1)]),
    column: (value: string) => op('Reshape', [value, longs(-1, 1)]),
    withinUnit: (value: string) => op('Clip', [value, scalar(0), scalar(1)]),
  };
}
