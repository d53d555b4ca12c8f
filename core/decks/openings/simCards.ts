/* eslint-disable no-bitwise -- sets of mana kinds are bit masks */
import {type Card, hasType} from '../../cards/card';
import {rulesText} from '../../cards/rulesText';
import type {DeckLine} from '../../deckRules/deck';
import {type ManaSource, sourcesOf} from '../../deckRules/manaSources';
import {costOf, MANA_KINDS, type ManaKind} from '../../deckRules/manaSymbols';
import {addsLands, entersTapped, manaGain} from '../../scoring/roles/mana';

/** A card cut down to what its mana does. Sets of mana kinds are bit masks, for speed. */
export interface SimCard {
  role: 'land' | 'ramp' | 'spell';
  cost: number;
  /** It can be paid for if, for each of these, `pips` sources make one of `kinds`. */
  conditions: {kinds: number; pips: number}[];
  /** The mana that it gives each turn, of what kinds, and whether only from the next turn. */
  amount: number;
  kinds: number;
  isSlow: boolean;
}

export const maskOf = (kinds: readonly ManaKind[]) =>
  kinds.reduce((mask, kind) => mask | (1 << MANA_KINDS.indexOf(kind)), 0);

/** Hall's theorem: every group of symbols needs as many sources as it has symbols. */
function conditionsOf(card: Card): SimCard['conditions'] {
  const groups: SimCard['conditions'] = [];
  for (const demand of costOf(card.faces[0]).demands) {
    const [kinds, pips] = [maskOf(demand.kinds), demand.pips];
    const joined = groups.map(group => ({kinds: group.kinds | kinds, pips: group.pips + pips}));
    groups.push({kinds, pips}, ...joined);
  }
  return groups;
}

const USES_ITSELF_UP = /(?:sacrifice|exile) ~[^:\n]*: add|~ doesn't untap/;

function lastingMana(card: Card): number {
  if (addsLands(card)) return 1;
  return USES_ITSELF_UP.test(rulesText(card)) ? 0 : manaGain(card);
}

function simCardOf(card: Card, source: ManaSource | undefined): SimCard {
  const kinds = maskOf(source?.kinds ?? []);
  if (source?.isLandDrop) {
    const amount = Number(kinds !== 0);
    return {role: 'land', cost: 0, conditions: [], amount, kinds, isSlow: entersTapped(card)};
  }
  const amount = kinds === 0 ? 0 : lastingMana(card);
  return {
    role: amount > 0 ? 'ramp' : 'spell',
    cost: Math.ceil(card.manaValue),
    conditions: conditionsOf(card),
    amount,
    kinds,
    isSlow: hasType(card, 'Creature') || entersTapped(card),
  };
}

export interface SimDeck {
  library: SimCard[];
  commanders: SimCard[];
}

/** Stands for an unresolved card or an empty slot. */
const BLANK: SimCard = {role: 'spell', cost: 0, conditions: [], amount: 0, kinds: 0, isSlow: false};

export function simDeckOf(lines: readonly DeckLine[], size: number): SimDeck {
  const sources = new Map(sourcesOf(lines).map(source => [source.line, source]));
  const deck: SimDeck = {library: [], commanders: []};
  for (const line of lines) {
    const card = simCardOf(line.card, sources.get(line));
    const pile = line.isCommander ? deck.commanders : deck.library;
    for (let copy = 0; copy < line.qty; copy++) pile.push(card);
  }
  while (deck.library.length + deck.commanders.length < size) deck.library.push(BLANK);
  return deck;
}
