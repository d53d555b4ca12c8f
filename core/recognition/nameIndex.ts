import {minBy, uniq} from 'es-toolkit/array';
import {distance} from 'fastest-levenshtein';
import {nameKey} from '../cards/names';

export interface NameMatch {
  /** Scryfall's full name. */
  name: string;
  /** The part of it that matched: one face, or the whole. */
  face: string;
  /** `nameKey` of the face. */
  key: string;
  /** From 0 to 1. */
  similarity: number;
}

/** Three characters of five bits each. */
const TRIGRAMS = 32 ** 3;
const SHORTLIST_NAMES = 48;
/** Fewer letters than this fit some name by chance. */
const LEAST_LETTERS = 3;
const LONGEST_QUERY_LETTERS = 150;

/** Each three-character window of a key, the two ends included. */
function trigramsOf(key: string): number[] {
  const trigrams = [];
  let window = 0;
  for (let at = 0; at <= key.length; at++) {
    // Past the end the code is NaN, which gives the same 0 as the padding in front.
    window = (window * 32 + (key.charCodeAt(at) % 32 || 0)) % TRIGRAMS;
    trigrams.push(window);
  }
  return trigrams;
}

export const similarityOf = (a: string, b: string) =>
  1 - distance(a, b) / Math.max(a.length, b.length, 1);

/** Finds card names, and names of faces, from misread or mistyped text without the network. */
export class NameIndex {
  private readonly names: string[] = [];
  private readonly faces: string[] = [];
  /** `nameKey` of each name and face. Its place in this list is its id. */
  readonly keys: string[] = [];
  private readonly holders = new Array<number[] | undefined>(TRIGRAMS).fill(undefined);

  constructor(names: readonly string[]) {
    const joined = names.filter(name => name.includes(' // '));
    // Whole names come first, so that a card wins over another card's face of the same name.
    for (const name of names) this.add(name, name);
    for (const name of joined) for (const face of name.split(' // ')) this.add(name, face);
  }

  /** The cards whose names are spelled most like the text, best first. */
  nearest(text: string, limit: number): NameMatch[] {
    const key = nameKey(text).slice(0, LONGEST_QUERY_LETTERS);
    if (key.replace(/_/g, '').length < LEAST_LETTERS) return [];
    const matches = this.shortlist(key)
      .map(id => ({id, similarity: similarityOf(key, this.keys[id]!)}))
      .sort((a, b) => b.similarity - a.similarity || a.id - b.id);
    const seen = new Set<string>();
    return matches
      .filter(({id}) => !seen.has(this.names[id]!) && seen.add(this.names[id]!))
      .slice(0, limit)
      .map(({id, similarity}) => this.matchOf(id, similarity));
  }

  /** The names and faces that begin with the text, as a title cut short by the next card does. */
  startingWith(text: string): NameMatch[] {
    const key = nameKey(text).slice(0, LONGEST_QUERY_LETTERS);
    if (key.length < LEAST_LETTERS) return [];
    // The last trigram marks the end of a name.
    const lists = trigramsOf(key)
      .slice(0, -1)
      .map(trigram => this.holders[trigram] ?? []);
    return uniq(minBy(lists, ids => ids.length)!)
      .filter(id => this.keys[id]!.startsWith(key))
      .map(id => this.matchOf(id, key.length / this.keys[id]!.length));
  }

  matchOf(id: number, similarity: number): NameMatch {
    return {name: this.names[id]!, face: this.faces[id]!, key: this.keys[id]!, similarity};
  }

  private add(name: string, face: string) {
    const key = nameKey(face);
    if (!/[a-z]/.test(key)) return;
    const id = this.keys.push(key) - 1;
    this.names.push(name);
    this.faces.push(face);
    for (const trigram of trigramsOf(key)) (this.holders[trigram] ??= []).push(id);
  }

  /** The entries that share the largest part of their trigrams with the key. */
  private shortlist(key: string): number[] {
    const {keys} = this;
    const shared = new Uint8Array(keys.length);
    const needed = key.length > 11 ? 3 : key.length > 4 ? 2 : 1;
    const found: number[] = [];
    for (const trigram of new Set(trigramsOf(key))) {
      const ids = this.holders[trigram] ?? [];
      for (let at = 0; at < ids.length; at++) {
        if (++shared[ids[at]!]! === needed) found.push(ids[at]!);
      }
    }
    // Score and id share one number, so that the engine's own sort does the work.
    const ranked = new Float64Array(found.length);
    for (let at = 0; at < found.length; at++) {
      const id = found[at]!;
      const overlap = shared[id]! / (key.length + keys[id]!.length);
      ranked[at] = Math.round(overlap * 1000) * keys.length + id;
    }
    return Array.from(ranked.sort().subarray(-SHORTLIST_NAMES), packed => packed % keys.length);
  }
}
