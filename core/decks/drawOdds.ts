function choose(n: number, k: number): number {
  if (k < 0 || k > n) return 0;
  let ways = 1;
  for (let taken = 1; taken <= k; taken++) ways *= (n - k + taken) / taken;
  return ways;
}

export interface DrawQuestion {
  library: number;
  /** Mana sources in the library, and how many of those make the colour. */
  sources: number;
  matching: number;
  /** Cards seen, mana needed, and how much of that mana must be of the colour. */
  seen: number;
  mana: number;
  pips: number;
}

/**
 * The chance of the colour among the hands that hold enough mana. Leaving out the other hands
 * keeps a shortage of one colour apart from a shortage of lands.
 */
export function chanceOfColor({
  library,
  sources,
  matching,
  seen,
  mana,
  pips,
}: DrawQuestion): number {
  let hands = 0;
  let misses = 0;
  for (let drawn = Math.min(mana, sources); drawn <= Math.min(seen, sources); drawn++) {
    const rest = choose(library - sources, seen - drawn);
    hands += rest * choose(sources, drawn);
    for (let hits = 0; hits < pips; hits++) {
      misses += rest * choose(matching, hits) * choose(sources - matching, drawn - hits);
    }
  }
  return hands > 0 ? Math.max(1 - misses / hands, 0) : 0;
}
