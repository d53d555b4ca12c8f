import {sumBy} from 'es-toolkit/math';
import {type Card, isLand} from '../cards/card';
import {perCard} from '../cards/perCard';
import {ensure} from '../shared/collections';
import {COMMANDER_DECK_CARDS, type DeckLine, OPENING_HAND} from './deck';
import {chanceOfAtLeast, chanceOfColor} from './drawOdds';
import {type ManaSource, sourcesOf} from './manaSources';
import {costOf, type Demand, MANA_KINDS, type ManaKind} from './manaSymbols';

const USUAL_LANDS = 36;
/** Lands, and other sources at their share, with which a deck of any curve has mana enough. */
const ENOUGH_SOURCES = 36;
/** A rock or a mana creature must be drawn early, cast and kept, so it is half a land. */
const NONLAND_SHARE = 0.5;
/** Colours are judged on one turn for every spell, so that a cheaper one is never worse off. */
const COLOR_TURN = 4;
const COLOR_MANA = 3;
/** A spell that is cast this many turns late still does its job. */
const GRACE_TURNS = 2;
const DEAREST_MANA = 8;

const castableCosts = perCard((card: Card) => {
  const [front] = card.faces;
  const faces = ['transform', 'flip', 'meld'].includes(card.layout) ? [front] : card.faces;
  const costs = faces.filter(face => face === front || face.manaCost).map(costOf);
  return costs.map(({demands}) =>
    demands.map(demand => ({...demand, key: `${demand.kinds.join('')}${demand.pips}`})),
  );
});

export interface CastOdds {
  /** From 0 to 1: how reliably the deck has the colours and the amount of mana for a spell. */
  of(card: Card): number;
  /** The kinds of mana that the deck's spells ask for. */
  asked: ReadonlySet<ManaKind>;
  sources: ManaSource[];
}

/** An unfinished deck is judged as if its empty slots will first get the lands that it lacks. */
export function castOddsOf(lines: readonly DeckLine[]): CastOdds {
  const size = sumBy(lines, line => line.qty);
  const library =
    Math.max(size, COMMANDER_DECK_CARDS) - sumBy(lines, line => (line.isCommander ? line.qty : 0));
  const sources = sourcesOf(lines).filter(source => source.kinds.length > 0);
  const lands = sources.filter(source => source.isLandDrop);
  const landCount = sumBy(lands, source => source.line.qty);
  const landsToCome = Math.max(Math.min(COMMANDER_DECK_CARDS - size, USUAL_LANDS - landCount), 0);

  const landKinds = new Set(landsToCome > 0 ? MANA_KINDS : lands.flatMap(land => land.kinds));
  const isPayable = (demands: Demand[]) =>
    demands.every(({kinds}) => kinds.some(kind => landKinds.has(kind)));
  const early = sources.filter(
    ({isLandDrop, fromTurn, line}) =>
      isLandDrop || (fromTurn <= COLOR_TURN && castableCosts(line.card).some(isPayable)),
  );
  const countOf = (some: ManaSource[]) =>
    landsToCome +
    Math.round(sumBy(some, ({line, isLandDrop}) => line.qty * (isLandDrop ? 1 : NONLAND_SHARE)));
  const total = Math.min(countOf(early), library);

  const colorOdds = new Map<string, number>();
  const chanceOf = ({kinds, pips}: Demand) => {
    const matching = countOf(
      early.filter(source => kinds.some(kind => source.kinds.includes(kind))),
    );
    return chanceOfColor({
      library,
      sources: total,
      matching: Math.min(matching, total),
      seen: OPENING_HAND + COLOR_TURN,
      mana: Math.max(pips, COLOR_MANA),
      pips,
    });
  };
  const manaOdds = Array.from({length: DEAREST_MANA + 1}, (_, mana) => {
    const seen = OPENING_HAND + mana + GRACE_TURNS;
    const usual = chanceOfAtLeast(mana, seen, ENOUGH_SOURCES, COMMANDER_DECK_CARDS - 1);
    return Math.min(chanceOfAtLeast(mana, seen, total, library) / usual, 1);
  });

  const asked = new Set<ManaKind>();
  for (const {card} of lines) {
    for (const demands of castableCosts(card)) {
      for (const {kinds} of demands) for (const kind of kinds) asked.add(kind);
    }
  }
  return {
    asked,
    sources,
    of(card) {
      if (isLand(card)) return 1;
      let best = 0;
      for (const demands of castableCosts(card)) {
        let chance = 1;
        for (const demand of demands)
          chance *= ensure(colorOdds, demand.key, () => chanceOf(demand));
        best = Math.max(best, chance);
      }
      return best * (manaOdds[Math.min(Math.ceil(card.manaValue), DEAREST_MANA)] as number);
    },
  };
}
