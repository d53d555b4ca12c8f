import {minBy} from 'es-toolkit/array';
import {SYMBOLS} from './alphabet';
import type {NameIndex, NameMatch} from './nameIndex';
import {skipCosts, type Strip} from './strip';

const BEAM_WIDTH = 250;

/** The names that begin alike, and the cost of having spelled that beginning by each step. */
interface Prefix {
  ids: number[];
  costs: Float32Array;
}

/**
 * The names that the recogniser's probabilities fit best, for a line too blurred to give the right
 * letters. A beam search spells all names at once, letter by letter. `letterBonus` offsets the
 * model's habit of seeing nothing where it is unsure, which would favour the shortest names.
 */
export function searchNames(
  strip: Strip,
  index: NameIndex,
  letterBonus: number,
  limit: number,
): NameMatch[] {
  const {costs} = strip;
  const {keys} = index;
  const skips = skipCosts(strip);
  const steps = skips.length;
  const columnOf = (symbol: number) =>
    Float32Array.from(skips, (_, step) => costs[step * SYMBOLS.length + symbol]!);
  const columns = [...SYMBOLS].map((_, symbol) => columnOf(symbol));
  const blanks = columns[0]!;

  // From each step to the end: the cost of no more letters, and the least that any letters cost.
  const [ending, least] = [new Float32Array(steps + 1), new Float32Array(steps + 1)];
  for (let step = steps - 1; step >= 0; step--) {
    const letter = minBy(columns.slice(1), column => column[step]!)![step]!;
    ending[step] = ending[step + 1]! + skips[step]!;
    least[step] = least[step + 1]! + Math.min(skips[step]!, letter - letterBonus);
  }

  const extended = (before: Float32Array, letters: Float32Array) => {
    const after = new Float32Array(steps + 1);
    let on = (after[0] = Infinity);
    let hope = Infinity;
    for (let step = 0; step < steps; step++) {
      on = (before[step]! < on ? before[step]! : on) + letters[step]!;
      const past = after[step]! + blanks[step]!;
      const cost = (after[step + 1] = on < past ? on : past);
      if (cost + least[step + 1]! < hope) hope = cost + least[step + 1]!;
    }
    return {costs: after, hope};
  };

  const whole: {id: number; cost: number}[] = [];
  let beam: Prefix[] = [{ids: [...keys.keys()], costs: ending.map(rest => ending[0]! - rest)}];
  for (let length = 0; beam.length > 0; length++) {
    const longer = [];
    for (const prefix of beam) {
      const byLetter: number[][] = [];
      for (const id of prefix.ids) {
        const key = keys[id]!;
        if (key.length > length) (byLetter[SYMBOLS.indexOf(key[length]!)] ??= []).push(id);
        else
          whole.push({
            id,
            cost:
              Math.min(...prefix.costs.map((cost, step) => cost + ending[step]!)) -
              letterBonus * length,
          });
      }
      for (let symbol = 1; symbol < byLetter.length; symbol++) {
        const ids = byLetter[symbol];
        if (ids) longer.push({ids, ...extended(prefix.costs, columns[symbol]!)});
      }
    }
    beam = longer
      .filter(({hope}) => hope < Infinity)
      .sort((a, b) => a.hope - b.hope)
      .slice(0, BEAM_WIDTH);
  }
  return whole
    .sort((a, b) => a.cost - b.cost)
    .slice(0, limit)
    .map(({id}) => index.matchOf(id, 0));
}
