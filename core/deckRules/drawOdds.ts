const rows: number[][] = [];

/** The binomial coefficient, from rows of Pascal's triangle that grow as they are needed. */
function choose(n: number, k: number): number {
  if (k < 0 || k > n) return 0;
  const row = (rows[n] ??= [1]);
  for (let at = row.length; at <= k; at++) row[at] = ((row[at - 1] as number) * (n - at + 1)) / at;
  return row[k] as number;
}

/** The chance of `wanted` or more of a library's `hits` among the first `seen` cards. */
export function chanceOfAtLeast(wanted: number, seen: number, hits: number, library: number) {
  let misses = 0;
  for (let drawn = 0; drawn < wanted; drawn++) {
    misses += choose(hits, drawn) * choose(library - hits, seen - drawn);
  }
  return Math.max(1 - misses / choose(library, seen), 0);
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
