import {foldText} from '../cards/names';
import {groupBy} from '../shared/collections';
import type {Change} from '../store/localStore';
import type {Transaction} from '../store/transaction';
import {changeStack} from './edits';
import {placeKey} from './entry';
import {type Holding, tallyOf} from './holdings';
import type {Stack} from './stack';

const MOST_SUGGESTIONS = 6;

/** Groups by location, whatever its capitals, under the spelling that comes first in the alphabet. */
function byPlace<T>(items: readonly T[], locationOf: (item: T) => string): [string, T[]][] {
  const spellings = groupBy(groupBy(items, locationOf), ([location]) => placeKey(location));
  return Array.from(spellings.values(), same => [
    same.map(([location]) => location).sort()[0] ?? '',
    same.flatMap(([, group]) => group),
  ]);
}

/** The locations in use, the one with the most stacks first. */
export const locationsOf = (stacks: readonly Stack[]): string[] =>
  byPlace(stacks, stack => stack.location)
    .sort((a, b) => b[1].length - a[1].length)
    .flatMap(([location]) => location || []);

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
    byPlace(holdings, ({stack}) => stack.location),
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
    if (placeKey(stack.location) === placeKey(from)) changeStack(tx, stack, {location: to});
  }
}

/** The locations of a filter after `changes`: one whose cards all went to another is now that one. */
export function followRenames(
  chosen: readonly string[],
  changes: readonly Change<'entries'>[],
  stacks: readonly Stack[],
): readonly string[] {
  const followed = chosen.map(location => {
    const isThere = (copies?: {location: string}) =>
      copies && placeKey(copies.location) === placeKey(location);
    const moved = changes.flatMap(({before, after}) =>
      after && isThere(before) ? after.location : [],
    );
    const [to = location, ...others] = new Set(moved);
    const isLeft = stacks.some(stack => isThere(stack) && stack.location !== to);
    return others.length > 0 || isLeft ? location : to;
  });
  return followed.every((location, at) => location === chosen[at])
    ? chosen
    : [...new Set(followed)];
}
