import {sumBy} from 'es-toolkit/math';
import {hasType} from '../cards/card';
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
const GROUP_ORDER = ['unresolved', ...SPELL_TYPES, 'other', LAND, 'maybe'] as const;
export type GroupKind = (typeof GROUP_ORDER)[number];

export interface TypeGroup {
  kind: GroupKind;
  count: number;
  items: DeckItem[];
}

function kindOf({row, card}: DeckItem): GroupKind {
  if (row.section === 'maybe') return 'maybe';
  return card ? (TYPES.find(type => hasType(card, type)) ?? 'other') : 'unresolved';
}

const byCostThenName = (a: DeckItem, b: DeckItem) =>
  (a.card?.manaValue ?? 0) - (b.card?.manaValue ?? 0) ||
  Number(a.row.name > b.row.name) - Number(a.row.name < b.row.name);

/** Every row but the commanders', in the sections that a deck list is read in. */
export function typeGroupsOf(items: readonly DeckItem[]): TypeGroup[] {
  const groups = groupBy(
    items.filter(item => item.row.section !== 'commander'),
    kindOf,
  );
  return GROUP_ORDER.flatMap(kind => {
    const members = groups.get(kind)?.sort(byCostThenName);
    return members ? [{kind, count: sumBy(members, item => item.row.qty), items: members}] : [];
  });
}
