import {distance} from 'fastest-levenshtein';

const SHORTEST_KEY = 3;
/** From this length, the start of a name is enough, and a second slip is forgiven. */
const LONG_KEY = 7;
const LETTERS_PER_SLIP = 5;
const MAX_SLIPS = 3;
const MAX_TITLES = 8;

/** One letter is wrong, missing or extra, or two neighbours are swapped. */
function isOneSlip(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  if (a.length > b.length) return a.slice(at + 1) === b.slice(at);
  if (a.length < b.length) return a.slice(at) === b.slice(at + 1);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at];
  return a.slice(at + (isSwap ? 2 : 1)) === b.slice(at + (isSwap ? 2 : 1));
}

/**
 * A cheap test that spares `nearTitles` most names. A title worth trying has a length in this
 * range, and starts with `head` or holds `tail`, since one slip cannot touch both.
 */
export function spellingFilter(key: string) {
  const part = Math.min(4, Math.floor((key.length - 1) / 2));
  const isLong = key.length >= LONG_KEY;
  return {
    head: key.slice(0, part),
    tail: key.slice(-Math.min(4, key.length - part - 1)),
    shortest: key.length - (isLong ? MAX_SLIPS : 1),
    longest: key.length < SHORTEST_KEY ? 0 : isLong ? 999 : key.length + 1,
  };
}

/**
 * The titles that `key` may be a mistyping of, all as `nameKey`s. Only the likeliest kind is given:
 * those one slip away, or else those that start so but for one slip, or else those a few slips away.
 */
export function nearTitles(key: string, titles: readonly string[]) {
  const {head, tail, shortest, longest} = spellingFilter(key);
  const candidates = titles.filter(
    title =>
      title.length >= shortest &&
      title.length <= longest &&
      (title.startsWith(head) || title.includes(tail)),
  );
  const oneSlip = candidates.filter(title => isOneSlip(key, title));
  if (oneSlip.length > 0 || key.length < LONG_KEY) {
    return {keys: oneSlip.slice(0, 4 * MAX_TITLES), isOneSlip: true};
  }
  const lengths = [key.length, key.length - 1, key.length + 1];
  const begun = candidates.filter(title =>
    lengths.some(length => isOneSlip(key, title.slice(0, length))),
  );
  const allowed = Math.min(MAX_SLIPS, Math.ceil(key.length / LETTERS_PER_SLIP));
  const keys =
    begun.length > 0
      ? begun
      : candidates.filter(
          title => title.length <= key.length + allowed && distance(key, title) <= allowed,
        );
  return {keys: keys.slice(0, MAX_TITLES), isOneSlip: false};
}
