/* eslint-disable no-bitwise -- sets of mana kinds are bit masks */
import {type DeckLine} from '../../deckRules/deck';
import {MANA_KINDS, type ManaKind} from '../../deckRules/manaSymbols';
import {Pacer, SHORT_SLICE_MS} from '../../shared/pace';
import {seededRandom} from '../../shared/random';
import {LAND_TURNS, LAST_TURN, type Opening, playOpening} from './playOpening';
import {maskOf, simDeckOf} from './simCards';

export const SIMULATED_GAMES = 2_000;

/** Shares of games, from 0 to 1. */
export interface HowItRuns {
  games: number;
  /** The first seven cards are worth keeping. */
  keepable: number;
  /** Play starts with fewer than seven cards, the free mulligan notwithstanding. */
  shortHanded: number;
  /** For each turn from the first: no land drop has been missed yet. */
  landDrops: number[];
  commanders: {
    name: string;
    /** For each turn from the first: it has been cast. */
    castBy: number[];
    /** The turn by which it is cast in half of the games, or null if it never is. */
    usualTurn: number | null;
  }[];
  /** A card waits only for a colour, with mana enough on the battlefield. */
  colorTrouble: number;
  /** The kind that is most often missing then. */
  scarcest: ManaKind | null;
}

export interface SimOptions {
  /** The deck's size with its unresolved cards, which are played as blanks. */
  size?: number;
  games?: number;
  seed?: number;
  signal?: AbortSignal;
}

const turnsUpTo = (last: number) => Array.from({length: last}, (_, at) => at + 1);

/** Plays the opening turns many times, resting so that taps get through. One deck gives one answer. */
export async function simulateOpenings(
  lines: readonly DeckLine[],
  {size = 0, games = SIMULATED_GAMES, seed = 1, signal}: SimOptions = {},
): Promise<HowItRuns> {
  const leaders = lines.filter(line => line.isCommander);
  // The order of rows differs between devices, and must not change the figures.
  const rest = lines
    .filter(line => !line.isCommander)
    .sort((a, b) => (a.card.name < b.card.name ? -1 : 1));
  const deck = simDeckOf([...leaders.map(line => ({...line, qty: 1})), ...rest], size);
  const random = seededRandom(seed);
  const openings = await new Pacer(signal, SHORT_SLICE_MS).map(Array.from({length: games}), () =>
    playOpening(deck, random),
  );
  const troubled = openings.filter(opening => opening.missingKinds !== 0);
  const misses = MANA_KINDS.map(kind => {
    const mask = maskOf([kind]);
    return troubled.filter(opening => opening.missingKinds & mask).length;
  });

  /** For each number from 1 to `last`, the share of games that `count` puts from 1 up to it. */
  function sharesUpTo(last: number, count: (opening: Opening) => number): number[] {
    const tally: number[] = new Array(LAST_TURN + 2).fill(0);
    for (const value of openings.map(count)) (tally[value] as number)++;
    let sum = 0;
    return turnsUpTo(last).map(value => (sum += tally[value] as number) / games);
  }

  const [keepable = 0, fullHanded = 0] = sharesUpTo(2, opening => opening.mulligans + 1);
  return {
    games,
    keepable,
    shortHanded: 1 - fullHanded,
    landDrops: sharesUpTo(LAND_TURNS, opening => opening.landDrops + 1).map(missed => 1 - missed),
    commanders: leaders.map(({card}, at) => {
      const castBy = sharesUpTo(LAST_TURN, opening => opening.castTurns[at] as number);
      return {
        name: card.name,
        castBy,
        usualTurn: castBy.findIndex(share => share >= 0.5) + 1 || null,
      };
    }),
    colorTrouble: troubled.length / games,
    scarcest:
      troubled.length > 0 ? (MANA_KINDS[misses.indexOf(Math.max(...misses))] ?? null) : null,
  };
}
