import {foldText} from '../cards/names';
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
