import {chanceOfAtLeast} from '@deckbuilder/core/deckRules/drawOdds';

const LIBRARY = 99;
const HAND = 7;
/** Cards put on the bottom after each number of mulligans. The last hand is always kept. */
const BOTTOMED = [0, 0, 1, 2];

const chanceOfExactly = (count: number, lands: number) =>
  chanceOfAtLeast(count, HAND, lands, LIBRARY) - chanceOfAtLeast(count + 1, HAND, lands, LIBRARY);

/** The chance of a land on each of `turns` turns, with `held` in hand and `left` among `cards`. */
function chanceOfDrops(turns: number, held: number, left: number, cards: number): number {
  if (turns === 0) return 1;
  const hit = left / cards;
  const afterMiss = held > 0 ? chanceOfDrops(turns - 1, held - 1, left, cards - 1) : 0;
  return hit * chanceOfDrops(turns - 1, held, left - 1, cards - 1) + (1 - hit) * afterMiss;
}

/** The exact odds for 99 cards that hold `lands` lands and no ramp, under the simulation's mulligans. */
export function exactOpeningOdds(lands: number) {
  const isKept = (count: number) => count >= 3 && count <= 5;
  const keepable = [3, 4, 5].reduce((sum, count) => sum + chanceOfExactly(count, lands), 0);
  const landDrops = [1, 2, 3, 4, 5, 6].map(turns => {
    let chance = 0;
    BOTTOMED.forEach((bottomed, mulligans) => {
      for (let count = 0; count <= HAND; count++) {
        if (mulligans < BOTTOMED.length - 1 && !isKept(count)) continue;
        const held = Math.max(count - bottomed, Math.min(count, 3));
        const reached = (1 - keepable) ** mulligans * chanceOfExactly(count, lands);
        chance += reached * chanceOfDrops(turns, held, lands - count, LIBRARY - HAND);
      }
    });
    return chance;
  });
  return {keepable, shortHanded: (1 - keepable) ** 2, landDrops};
}
