import {foldText} from '../cards/names';
import {groupBy} from '../shared/collections';
import type {Transaction} from '../store/transaction';
import {changeStack} from './edits';
import {type Holding, tallyOf} from './holdings';
import type {Stack} from './stack';

const MOST_SUGGESTIONS = 6;

/** The locations in use, the one with the most stacks first. */
export function locationsOf(stacks: readonly Stack[]): string[] {
  const counts = new Map<string, number>();
  for (const {location} of stacks) {
    if (location) counts.set(location, (counts.get(location) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1]).map(([location]) => location);
}

/** Locations that complete what is typed, or the other ones once it names one exactly. */
export function suggestLocations(inUse: readonly string[], typed: string): string[] {
  const wanted = inUse.includes(typed) ? '' : foldText(typed.trim());
  return inUse
    .filter(location => location !== typed && foldText(location).includes(wanted))
    .slice(0, MOST_SUGGESTIONS);
}

/** Each location's count and value, by name. Cards with no location come last, under `''`. */
export function locationTallies(holdings: readonly Holding[]) {
  const sortName = (location: string) => foldText(location) || '\uffff';
  return Array.from(
    groupBy(holdings, ({stack}) => stack.location),
    ([location, group]) => ({location, ...tallyOf(group)}),
  ).sort((a, b) => (sortName(a.location) < sortName(b.location) ? -1 : 1));
}

/** Renaming to a location that is in use merges the two. */
export function renameLocation(
  tx: Transaction,
  stacks: readonly Stack[],
  from: string,
  to: string,
) {
  for (const stack of stacks) {
    if (stack.location === from) changeStack(tx, stack, {location: to});
  }
}
