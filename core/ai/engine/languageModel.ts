import type {Ratings} from '../../scoring/ratings/ratings';
import type {AiResult} from '../job';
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
export interface LanguageModel {
  pickCards(question: Question): Promise<string[]>;
  pickSwaps(question: Question): Promise<{add: string; cut: string; reason: string}[]>;
}

export interface Resources {
  pool: CardPool;
  ratings?: Ratings;
  /** Without one, the built-in engine answers alone. */
  model?: LanguageModel;
}

export type Answer = Partial<Omit<AiResult, 'engine'>>;

const CANDIDATES_SHOWN = 200;

export function questionFor(
  kind: AiKind,
  {context}: Ranking,
  candidates: readonly PoolCard[],
  data: Question['data'],
): Question {
  const commanders = context.commanders.map(({name, faces}) => ({
    name,
    text: faces.map(face => face.oracleText).join('\n'),
  }));
  return {
    kind,
    universe: context.theme.universe?.name,
    data: {
      commanders,
      colorIdentity: context.colors,
      ...data,
      candidates: candidates.slice(0, CANDIDATES_SHOWN).map(entry => entry.card.name),
    },
  };
}

/** The model's picks that are real cards and pass `isAllowed`, each once, and how many were not. */
export async function modelPicks(
  {pool, model}: Resources,
  question: Question,
  isAllowed: (entry: PoolCard) => boolean,
) {
  const named = ((await model?.pickCards(question)) ?? []).map(name => pool.named(name));
  const picks = new Set(named.filter(entry => entry !== undefined).filter(isAllowed));
  return {picks, dropped: named.length - picks.size};
}
