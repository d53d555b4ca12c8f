import {sumBy} from 'es-toolkit/math';
import type {Color} from '../cards/card';
import type {DeckLine} from './deck';
import {BASIC_LANDS, sourcesOf} from './manaSources';
import {type ManaKind, symbolsOf} from './manaSymbols';

/** `count` basic lands, each given to the colour that has the fewest sources for its symbols. */
export function basicsFor(lines: readonly DeckLine[], identity: readonly Color[], count: number) {
  const sources = sourcesOf(lines);
  const kinds: readonly ManaKind[] = identity.length > 0 ? identity : ['C'];
  const piles = kinds.map(kind => ({
    name: BASIC_LANDS[kind],
    qty: 0,
    // A light colour needs more than its bare share to be cast at all, hence the root.
    need:
      Math.sqrt(sumBy(lines, ({card, qty}) => qty * (symbolsOf(card).counts[kind] ?? 0))) + 0.01,
    supply: sumBy(sources, source => (source.kinds.includes(kind) ? source.line.qty : 0)),
  }));
  const cover = (pile: (typeof piles)[number]) => (pile.supply + pile.qty + 0.5) / pile.need;
  for (let given = 0; given < count; given++) {
    piles.reduce((neediest, pile) => (cover(pile) < cover(neediest) ? pile : neediest)).qty++;
  }
  return piles.filter(pile => pile.qty > 0).map(({name, qty}) => ({name, qty}));
}
