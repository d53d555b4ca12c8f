import {type Card, isLand} from '../cards/card';
import {TOP_BAR} from '../deckRules/curve';
import type {DeckItem} from '../deckRules/deck';
import {groupCards, typeGroupsOf} from '../deckRules/typeGroups';
import {countedRolesOf} from '../scoring/roleCounts';
import {jobsOf} from '../scoring/jobs';
import {defineSlot} from '../store/tables';

export const GROUPINGS = ['type', 'manaValue', 'role'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** How this device lays out a deck's cards. */
export const deckLayoutSlot = defineSlot<{grouping: Grouping; isGrid: boolean}>('deckLayout', {
  grouping: 'type',
  isGrid: false,
});

const COSTS = ['mv0', 'mv1', 'mv2', 'mv3', 'mv4', 'mv5', 'mv6', 'mv7', 'Land'] as const;
const costKindOf = (card: Card) =>
  isLand(card) ? 'Land' : (COSTS[Math.min(Math.floor(card.manaValue), TOP_BAR)] ?? 'mv0');

const LESSER_ROLES = {
  counterspell: 'counterspell',
  tutor: 'tutor',
  narrowTutor: 'tutor',
  protection: 'protection',
  recursion: 'recursion',
  stax: 'stax',
} as const;
const ROLES = [
  ...(['ramp', 'draw', 'removal', 'sweeper'] as const),
  ...new Set(Object.values(LESSER_ROLES)),
  ...(['plan', 'Land'] as const),
];

/** A card stands once: under its main job, or else under the first of its counted roles. */
function roleKindOf(card: Card) {
  if (isLand(card)) return 'Land';
  const main = jobsOf(card)[0]?.job ?? '';
  const lesser = main in LESSER_ROLES ? LESSER_ROLES[main as keyof typeof LESSER_ROLES] : undefined;
  return lesser ?? countedRolesOf(card)[0] ?? 'plan';
}

export function groupsOf(items: readonly DeckItem[], grouping: Grouping) {
  if (grouping === 'manaValue') return groupCards(items, COSTS, costKindOf);
  return grouping === 'role' ? groupCards(items, ROLES, roleKindOf) : typeGroupsOf(items);
}

export type DeckGroup = ReturnType<typeof groupsOf>[number];
