import {meanBy, sumBy} from 'es-toolkit/math';
import {type Card, isLand} from '../cards/card';
import {castOddsOf} from '../deckRules/castOdds';
import {COMMANDER_DECK_CARDS, type DeckLine} from '../deckRules/deck';
import {rulesText} from '../cards/rulesText';
import {type Combo, countsForBracket} from './combos/findCombos';
import {earning, type JobPoints, jobsOf} from './jobs';
import {needOf, needsComboPartner, supplyIn} from './needs';
import {cardKey} from './ratings/ratings';
import {hasRole} from './roles';
import {isFree} from './roles/mana';

/** The share of its worth that half a combo loses without the other half. */
const COMBO_RELIANCE = 0.75;
/** A smaller loss is not worth pointing out. */
const NOTABLE_LOSS = 0.4;

/** A spell with lower odds than these is pointed out. */
const HARD_TO_CAST = 0.6;

/** What one copy of a card is worth in one deck, and why. */
export interface CardWorth {
  card: Card;
  points: number;
  /** Its main job first. Their points add up to `points`. */
  jobs: JobPoints[];
  /** How reliably the deck can cast it, from 0 to 1. */
  castOdds: number;
  /** What the deck has too little of for it, if anything. */
  lacks?: 'targets' | 'theme' | 'partner';
}

/** What keeps a card from doing its job in the deck, if anything does. */
export const faultOf = ({castOdds, lacks}: CardWorth) =>
  castOdds < HARD_TO_CAST ? ('hardToCast' as const) : lacks;

/** Weighs any card as a member of the deck, whether or not it is in it yet. */
export function worthIn(
  lines: readonly DeckLine[],
  combos: readonly Combo[],
): (card: Card) => CardWorth {
  const odds = castOddsOf(lines);
  const supplyOf = supplyIn(lines);
  // An unfinished deck is given the benefit of the doubt for the cards still to come.
  const filled = Math.min(sumBy(lines, line => line.qty) / COMMANDER_DECK_CARDS, 1);
  const leaders = lines.filter(line => line.isCommander).map(line => odds.of(line.card));
  const spells = lines.filter(({card}) => !isLand(card) && !isFree(card) && !hasRole(card, 'ramp'));
  const deckOdds = spells.length > 0 ? meanBy(spells, line => odds.of(line.card)) : 1;
  const offColorLands = new Set(
    odds.sources
      .filter(({kinds}) => odds.asked.size > 0 && !kinds.some(kind => odds.asked.has(kind)))
      .map(source => source.line.card),
  );

  function castOddsFor(card: Card): number {
    if (!isFree(card)) return odds.of(card);
    const needsLeader = rulesText(card).includes('if you control a commander');
    return needsLeader ? Math.max(odds.of(card), ...leaders) : 1;
  }

  function comboJob(card: Card, own: readonly Combo[]): JobPoints[] {
    const combo = own.find(countsForBracket);
    if (!combo) return [];
    const partner = combo.cards.find(piece => cardKey(piece) !== cardKey(card)) ?? card;
    return [earning(combo.isEarly ? 'earlyCombo' : 'combo', castOddsFor(partner))];
  }

  return card => {
    const key = cardKey(card);
    const own = combos.filter(({cards}) => cardKey(cards[0]) === key || cardKey(cards[1]) === key);
    const need = needOf(card);
    const supplied = need ? Math.min(supplyOf(card, need) / need.enough, 1) : 1;
    const isAlone = own.length === 0 && needsComboPartner(card);
    const loss = isAlone ? COMBO_RELIANCE : (need?.reliance ?? 0) * (1 - supplied);
    const castOdds = castOddsFor(card);
    // Mana and free spells win nothing alone: they are worth what the rest of the deck can cast.
    const usable = isFree(card) || hasRole(card, 'ramp') ? Math.min(castOdds, deckOdds) : castOdds;
    const share = usable * (1 - filled * loss);

    const lacking = need?.kind === 'targets' ? 'targets' : 'theme';

    let jobs = jobsOf(card);
    if (isLand(card) && offColorLands.has(card))
      jobs = jobs.filter(({job}) => job !== 'land' && job !== 'untappedLand');
    if (need && need.kind !== 'targets' && supplied > 0)
      jobs = [...jobs, earning('theme', supplied)];
    if (own.length > 0) jobs = [...jobs, ...comboJob(card, own)];
    if (share < 1) jobs = jobs.map(({job, axis, points}) => ({job, axis, points: points * share}));
    return {
      card,
      points: sumBy(jobs, job => job.points),
      jobs,
      castOdds,
      lacks: isAlone ? 'partner' : loss >= NOTABLE_LOSS ? lacking : undefined,
    };
  };
}
