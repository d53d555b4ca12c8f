import type {RawCard} from '@deckbuilder/core/cards/fromScryfall';
import {makeCard} from './makeCard';

const ofType =
  (type_line: string) =>
  (name: string, oracle_text: string, cmc = 3, fields: Partial<RawCard> = {}) =>
    makeCard(name, {type_line, oracle_text, cmc, ...fields});

export const sorcery = ofType('Sorcery');
export const creature = ofType('Creature — Wizard');
export const enchantment = ofType('Enchantment');
export const artifact = ofType('Artifact');

export const gameChanger = (name: string) => makeCard(name, {game_changer: true});

export const extraTurn = (name: string) => sorcery(name, 'Take an extra turn after this one.', 5);

/** Later than any list of published combos. */
export const NEW_SET = {released_at: '2999-01-01'};

/** Invented new cards, so that only their text can tell that they make a combo. */
export const EARLY_PAIR = [
  creature(
    'Mirror Tinker',
    "{T}: Create a token that's a copy of target creature you control, except it has haste.",
    3,
    NEW_SET,
  ),
  creature('Waking Sprite', 'When this creature enters, untap target permanent.', 3, NEW_SET),
] as const;

export const LATE_PAIR = [
  enchantment('Tithe of Veins', 'Whenever you gain life, each opponent loses 1 life.', 3, NEW_SET),
  enchantment(
    'Red Harvest',
    'Whenever an opponent loses life, you gain that much life.',
    3,
    NEW_SET,
  ),
] as const;
