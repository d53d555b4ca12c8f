import {sumBy} from 'es-toolkit/math';
import {type Card, hasType} from '../cards/card';
import {groupBy} from '../shared/collections';
import type {DeckItem} from './deck';

/** A card with several types goes under the first of these that its front face has. */
const TYPES = [
  'Land',
  'Creature',
  'Planeswalker',
  'Battle',
  'Instant',
  'Sorcery',
  'Artifact',
  'Enchantment',
] as const;

const [LAND, ...SPELL_TYPES] = TYPES;
const TYPE_ORDER = [...SPELL_TYPES, 'other', LAND] as const;

export interface CardGroup<Kind> {
  kind: Kind | 'unresolved' | 'maybe';
  count: number;
  items: DeckItem[];
}

const byCostThenName = (a: DeckItem, b: DeckItem) =>
  (a.card?.manaValue ?? 0) - (b.card?.manaValue ?? 0) ||
  Number(a.row.name > b.row.name) - Number(a.row.name < b.row.name);

/** Every row but the commanders', in sections: the unresolved, each kind in order, and maybe. */
export function groupCards<Kind extends string>(
  items: readonly DeckItem[],
  order: readonly Kind[],
  kindOf: (card: Card) => Kind,
): CardGroup<Kind>[] {
  const groups = groupBy(
    items.filter(item => item.row.section !== 'commander'),
    ({row, card}) => (row.section === 'maybe' ? 'maybe' : card ? kindOf(card) : 'unresolved'),
  );
  return (['unresolved', ...order, 'maybe'] as const).flatMap(kind => {
    const members = groups.get(kind)?.sort(byCostThenName);
    return members ? [{kind, count: sumBy(members, item => item.row.qty), items: members}] : [];
  });
}

export const typeGroupsOf = (items: readonly DeckItem[]) =>
  groupCards(items, TYPE_ORDER, card => TYPES.find(type => hasType(card, type)) ?? 'other');
