import {sumBy} from 'es-toolkit/math';
import {type Card, COLORS, isLand} from '../cards/card';
import {groupBy} from '../shared/collections';
import type {DeckLine} from './deck';

const SLICE_KINDS = [...COLORS, 'multi', 'C'] as const;
export type SliceKind = (typeof SLICE_KINDS)[number];

export interface PieSlice {
  kind: SliceKind;
  count: number;
  share: number;
  lines: DeckLine[];
}

const kindOf = ({colors}: Card): SliceKind => (colors.length > 1 ? 'multi' : (colors[0] ?? 'C'));

/** The non-land cards by colour, each counted once. Empty slices are left out. */
export function pieOf(lines: readonly DeckLine[]): PieSlice[] {
  const spells = lines.filter(line => !isLand(line.card));
  const total = sumBy(spells, line => line.qty);
  const groups = groupBy(spells, line => kindOf(line.card));
  return SLICE_KINDS.flatMap(kind => {
    const members = groups.get(kind) ?? [];
    const count = sumBy(members, line => line.qty);
    return count > 0 ? [{kind, count, share: count / total, lines: members}] : [];
  });
}
