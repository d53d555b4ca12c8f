/** A source of numbers in [0, 1), such as `Math.random`. */
export type Random = () => number;

/** Repeatable numbers for simulations and benchmarks (Park and Miller's generator). */
export function seededRandom(seed: number): Random {
  const MODULUS = 2_147_483_647;
  let state = ((seed + 1) * 1_103_515) % MODULUS;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}

/** Fisher and Yates's shuffle: every order is equally likely. */
export function shuffled<T>(items: readonly T[], random: Random): T[] {
  const result = [...items];
  for (let last = result.length - 1; last > 0; last--) {
    const pick = Math.floor(random() * (last + 1));
    [result[last], result[pick]] = [result[pick] as T, result[last] as T];
  }
  return result;
}
