import {createHash} from 'node:crypto';
import {COLORS} from '@deckbuilder/core/cards/card';
import type {RawCard} from '@deckbuilder/core/cards/fromScryfall';
import {sumBy} from 'es-toolkit/math';

/** What a card says, before it is printed in a set. */
export type Design = Partial<RawCard> & {name: string};

export const colorsIn = (text: string) => COLORS.filter(color => text.includes(`{${color}}`));

/** `cost` is written without braces, as in `2GG`. In `text`, `~` stands for the name. */
export function design(
  name: string,
  cost: string,
  typeLine: string,
  text: string,
  more: Partial<RawCard> = {},
): Design {
  const symbols = cost.match(/\d+|\D/g) ?? [];
  const manaCost = symbols.map(symbol => `{${symbol}}`).join('');
  const manaValue = sumBy(symbols, symbol => (symbol === 'X' ? 0 : Number(symbol) || 1));
  const strength = String(Math.max(1, manaValue - 1));
  return {
    name,
    mana_cost: manaCost,
    cmc: manaValue,
    type_line: typeLine,
    oracle_text: text.replaceAll('~', name),
    colors: colorsIn(manaCost),
    color_identity: colorsIn(manaCost + text),
    keywords:
      text.match(/^(Flying|Trample|Haste|Vigilance|Deathtouch|Lifelink|Flash|Partner)\b/gm) ?? [],
    ...(typeLine.includes('Creature') && {
      power: strength,
      toughness: String(Math.max(1, manaValue)),
    }),
    ...more,
  };
}

/** Two designs on one card, with each field where Scryfall puts it for the layout. */
export function twoFaced(layout: string, front: Design, back: Design): Design {
  const faces = [front, back];
  const identity = COLORS.filter(color => faces.some(face => face.color_identity?.includes(color)));
  const isOneSided = layout === 'split' || layout === 'adventure';
  const whole = layout !== 'reversible_card' && {
    cmc: (front.cmc ?? 0) + (layout === 'split' ? (back.cmc ?? 0) : 0),
    type_line: `${front.type_line} // ${back.type_line}`,
  };
  return {
    name: `${front.name} // ${back.name}`,
    layout,
    color_identity: identity,
    card_faces: faces,
    ...whole,
    ...(isOneSided && {colors: identity, mana_cost: `${front.mana_cost} // ${back.mana_cost}`}),
  };
}

/** The same id for the same text, shaped like the version-4 UUIDs that Scryfall insists on. */
export function uuidFor(text: string): string {
  const hex = createHash('sha256').update(text).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
