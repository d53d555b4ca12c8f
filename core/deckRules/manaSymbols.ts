import {type CardFace, COLORS} from '../cards/card';
import {perCard} from '../cards/perCard';
import {ensure} from '../shared/collections';

/** The five colours, and `C` for mana that must be colourless. */
export const MANA_KINDS = [...COLORS, 'C'] as const;
export type ManaKind = (typeof MANA_KINDS)[number];

/** What casting one face asks of the mana base: `pips` mana, each of any of `kinds`, on `turn`. */
export interface Demand {
  kinds: ManaKind[];
  pips: number;
  turn: number;
}

export interface CostSymbols {
  /** A hybrid symbol is shared between its halves. */
  counts: Partial<Record<ManaKind, number>>;
  demands: Demand[];
}

function readCost({manaCost}: CardFace, into: CostSymbols) {
  const required = new Map<string, Demand>();
  let total = 0;
  for (const symbol of manaCost.match(/[^{}\s]+(?=\})/g) ?? []) {
    const parts = symbol.split('/');
    const kinds = MANA_KINDS.filter(kind => parts.includes(kind));
    // X is taken as 1, since nobody plans to cast it for none.
    total += /^\d+$/.test(symbol) ? Number(symbol) : 1;
    for (const kind of kinds) into.counts[kind] = (into.counts[kind] ?? 0) + 1 / kinds.length;
    // Life pays for a Phyrexian symbol and any two mana for {2/W}, so they demand no colour.
    if (kinds.length === parts.length) {
      ensure(required, symbol, () => ({kinds, pips: 0, turn: 0})).pips++;
    }
  }
  for (const demand of required.values()) into.demands.push({...demand, turn: total});
}

/** The coloured symbols in one face's cost. */
export function costOf(face: CardFace): CostSymbols {
  const symbols: CostSymbols = {counts: {}, demands: []};
  readCost(face, symbols);
  return symbols;
}

/** The coloured symbols in the costs of all of a card's faces. */
export const symbolsOf = perCard(card => {
  const symbols: CostSymbols = {counts: {}, demands: []};
  for (const face of card.faces) readCost(face, symbols);
  return symbols;
});
