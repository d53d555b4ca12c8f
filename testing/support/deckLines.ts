import type {Card, Color} from '@deckbuilder/core/cards/card';
import type {RawCard} from '@deckbuilder/core/cards/fromScryfall';
import type {DeckLine} from '@deckbuilder/core/deckRules/deck';
import {makeCard} from './makeCard';

export const line = (card: Card, qty = 1): DeckLine => ({card, qty, isCommander: false});

export const leader = (card: Card): DeckLine => ({card, qty: 1, isCommander: true});

export const makeLegend = (name: string, text = '', fields: Partial<RawCard> = {}) =>
  makeCard(name, {type_line: 'Legendary Creature — Human', oracle_text: text, ...fields});

export const makeBasic = (type: string, color: Color) =>
  makeCard(type, {type_line: `Basic Land — ${type}`, cmc: 0, color_identity: [color]});
