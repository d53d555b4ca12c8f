import {ensure, groupBy} from '../shared/collections';
import type {CardSet} from './cardSource';
import {foldText, nameKey} from './names';

const CODE_SHAPE = /^[a-z0-9]{3,6}$/;

/** Other apps' codes, as rewrites to Scryfall's. A rewrite counts only if that set exists. */
const CODE_REWRITES: [RegExp, string][] = [
  [/^dar$/, 'dom'],
  [/^conf$/, 'con'],
  [/^p?list$/, 'plst'],
  [/^pp(\w{3})$/, 'p$1'],
  [/^as(\w{3})$/, 'a$1'],
  [/^y\d\d[_-](\w{3})$/, 'y$1'],
  [/^(\w{3,4})_\w+$/, '$1'],
];

const NAME_REWRITES: [RegExp, string][] = [
  [/\(.*\)|^universes beyond:| reprints$/g, ''],
  [/^extras:(.*art series)/, '$1'],
  [/^extras:(.*)/, '$1 tokens'],
  [/^(?:promo pack|prerelease[a-z ]*):(.*)/, '$1 promos'],
];
const FILLER = new Set('the of edition series set core limited classic card'.split(' '));
const ORDINALS = ['fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth', 'tenth'];

/** The words that tell a set from others, whatever their order. */
export function setNameWords(name: string): string[] {
  const text = NAME_REWRITES.reduce((so, [from, to]) => so.replace(from, to), foldText(name));
  return text
    .replace(/\b(\d+)th\b/, (whole, digits) => ORDINALS[Number(digits) - 4] ?? whole)
    .replace(/'/g, '')
    .split(/[^a-z0-9]+/)
    .map(word => (FILLER.has(word) ? word : word.replace(/s$/, '')))
    .filter(word => word && !FILLER.has(word))
    .sort();
}

const looseKey = (name: string) => setNameWords(name).join(' ');
const codesOf = (sets: CardSet[] = []) => sets.map(set => set.code);

/** Finds Scryfall's sets from the codes and names that other apps write. */
export class SetDirectory {
  private readonly codes: Set<string>;
  private readonly answers = new Map<string, string[]>();
  private names?: Record<'exact' | 'loose', Map<string, CardSet[]>>;

  /** With no sets, as when offline, anything shaped like a code is taken for one. */
  constructor(private readonly sets: readonly CardSet[]) {
    this.codes = new Set(codesOf([...sets]));
  }

  has(code: string) {
    return this.codes.size === 0 ? CODE_SHAPE.test(code) : this.codes.has(code);
  }

  /** Likeliest first. `code` may hold a name, since some apps put either in one column. */
  candidates(code: string, name = ''): string[] {
    return ensure(this.answers, `${code}\t${name}`, () => {
      const coded = this.coded(code.toLowerCase());
      const named = name || coded.length === 0 ? this.named(name || code) : [];
      const agreed = named.filter(found => coded.includes(found));
      return [...new Set([...agreed, ...named, ...coded])];
    });
  }

  private coded(code: string): string[] {
    if (!code) return [];
    const rewritten = CODE_REWRITES.map(([from, to]) => code.replace(from, to));
    const digital = this.sets.filter(set => set.arenaCode === code || set.mtgoCode === code);
    return [code, ...rewritten, ...codesOf(digital)].filter(found => this.has(found));
  }

  private named(name: string): string[] {
    if (!name) return [];
    this.names ??= {
      exact: groupBy(this.sets, set => nameKey(set.name)),
      loose: groupBy(this.sets, set => looseKey(set.name)),
    };
    return codesOf(this.names.exact.get(nameKey(name)) ?? this.names.loose.get(looseKey(name)));
  }
}
