import type {Ratings} from '../../scoring/ratings/ratings';
import type {AiResult, Note} from '../job';
import type {AiKind} from '../request';
import type {CardPool, PoolCard} from './cardPool';
import type {Ranking} from './ranking';

/** What a language model is asked. `data` holds everything that a user wrote. */
export interface Question {
  kind: AiKind;
  /** From our own list or Scryfall's set names, never from the user's text. */
  universe: string | undefined;
  data: Record<string, unknown>;
}

/** A language model. Nothing that it answers is trusted. */
export interface Adviser {
  pickCards(question: Question): Promise<string[]>;
  pickSwaps(question: Question): Promise<{add: string; cut: string; reason: string}[]>;
}

export interface Resources {
  pool: CardPool;
  ratings?: Ratings;
  /** Without one, the built-in engine answers alone. */
  adviser?: Adviser;
}

export type Answer = Partial<Omit<AiResult, 'engine'>>;

const CANDIDATES_SHOWN = 200;

export function questionFor(
  kind: AiKind,
  {brief, universe}: Ranking,
  candidates: readonly PoolCard[],
  data: Question['data'],
): Question {
  const commanders = brief.commanders.map(({name, faces}) => ({
    name,
    text: faces.map(face => face.oracleText).join('\n'),
  }));
  return {
    kind,
    universe: universe?.name,
    data: {
      commanders,
      colorIdentity: brief.colors,
      theme: brief.theme,
      ...data,
      candidates: candidates.slice(0, CANDIDATES_SHOWN).map(entry => entry.card.name),
    },
  };
}

/** The model's picks that are real cards and pass `isAllowed`, each once, and how many were not. */
export async function advisedCards(
  {pool, adviser}: Resources,
  question: Question,
  isAllowed: (entry: PoolCard) => boolean,
) {
  const named = ((await adviser?.pickCards(question)) ?? []).map(name => pool.named(name));
  const picks = new Set(named.filter(entry => entry !== undefined).filter(isAllowed));
  return {picks, dropped: named.length - picks.size};
}

export const countNote = (code: 'dropped' | 'fewCards' | 'unknownCards', count: number): Note[] =>
  count > 0 ? [{code, count}] : [];

export const universeNote = ({universe}: Ranking): Note[] =>
  universe ? [{code: 'universe', name: universe.name}] : [];
