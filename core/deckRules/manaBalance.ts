import {sumBy} from 'es-toolkit/math';
import {ensure} from '../shared/collections';
import {COMMANDER_DECK_CARDS, type DeckLine, OPENING_HAND} from './deck';
import {chanceOfColor, type DrawQuestion} from './drawOdds';
import {type ManaSource, sourcesOf} from './manaSources';
import {type Demand, MANA_KINDS, type ManaKind, symbolsOf} from './manaSymbols';

/** A colour that is on time less often than this is short. */
const RELIABLE = 0.9;
/** Costs beyond this are planned for as if they were this, which bounds the arithmetic. */
const LAST_TURN = 10;

export interface ColorBalance {
  kind: ManaKind;
  symbols: number;
  /** Of all the deck's coloured symbols. */
  symbolShare: number;
  sources: number;
  /** Of all the deck's mana sources. A dual land counts for both colours, so these pass 100%. */
  sourceShare: number;
  sourceLines: DeckLine[];
  /** The mean chance of casting this colour's spells on time. Null if none requires it. */
  onTime: number | null;
  /** How many other sources would have to make this colour for it to be reliable. */
  shortBy: number;
}

interface Need extends DrawQuestion {
  kinds: ManaKind[];
  copies: number;
}

const copiesIn = (sources: readonly ManaSource[]) => sumBy(sources, source => source.line.qty);

/** The deck's distinct demands, each with the sources that could meet it by its turn. */
function needsOf(lines: readonly DeckLine[], sources: readonly ManaSource[]): Need[] {
  // An unfinished deck is judged as if spells will fill it.
  const size = Math.max(
    sumBy(lines, line => line.qty),
    COMMANDER_DECK_CARDS,
  );
  const library = size - sumBy(lines, line => (line.isCommander ? line.qty : 0));
  const needOf = ({kinds, pips, turn}: Demand): Need => {
    const mana = Math.min(turn, LAST_TURN);
    const need = {
      kinds,
      pips,
      mana,
      library,
      seen: OPENING_HAND + mana,
      copies: 0,
      sources: 0,
      matching: 0,
    };
    for (const source of sources) {
      if (source.fromTurn > mana) continue;
      need.sources += source.line.qty;
      if (kinds.some(kind => source.kinds.includes(kind))) need.matching += source.line.qty;
    }
    return need;
  };
  const needs = new Map<string, Need>();
  for (const {card, qty} of lines) {
    for (const demand of symbolsOf(card).demands) {
      const key = `${demand.kinds.join('')} ${demand.pips} ${demand.turn}`;
      ensure(needs, key, () => needOf(demand)).copies += qty;
    }
  }
  return [...needs.values()];
}

/** The mean chance over some needs, were `extra` more of the sources to make their colour. */
function meanChance(needs: readonly Need[], extra: number): number {
  const chanceOf = (need: Need) => {
    const matching = need.matching + extra;
    const sources = Math.max(need.sources, matching);
    return chanceOfColor({...need, matching, sources, library: Math.max(need.library, sources)});
  };
  return sumBy(needs, need => need.copies * chanceOf(need)) / sumBy(needs, need => need.copies);
}

/** The fewest extra sources that make the needs reliable, found by halving. */
function shortfallOf(needs: readonly Need[]): number {
  let [tooFew, enough] = [0, 64];
  while (enough - tooFew > 1) {
    const middle = (tooFew + enough) / 2;
    if (meanChance(needs, middle) >= RELIABLE) enough = middle;
    else tooFew = middle;
  }
  return enough;
}

/** For each kind of mana in the deck's costs, what its spells ask for and its sources supply. */
export function balanceOf(lines: readonly DeckLine[]): ColorBalance[] {
  const sources = sourcesOf(lines);
  const needs = needsOf(lines, sources);
  const asked = MANA_KINDS.map(kind => ({
    kind,
    symbols: sumBy(lines, line => line.qty * (symbolsOf(line.card).counts[kind] ?? 0)),
  })).filter(({symbols}) => symbols > 0);
  return asked.map(({kind, symbols}) => {
    const making = sources.filter(source => source.kinds.includes(kind));
    const own = needs.filter(need => need.kinds.includes(kind));
    const onTime = own.length > 0 ? meanChance(own, 0) : null;
    return {
      kind,
      symbols,
      symbolShare: symbols / sumBy(asked, other => other.symbols),
      sources: copiesIn(making),
      sourceShare: copiesIn(making) / Math.max(copiesIn(sources), 1),
      sourceLines: making.map(source => source.line),
      onTime,
      shortBy: onTime !== null && onTime < RELIABLE ? shortfallOf(own) : 0,
    };
  });
}
