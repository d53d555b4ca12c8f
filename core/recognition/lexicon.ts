import type {CardSet} from '../cards/cardSource';
import {NameIndex} from './nameIndex';

/** All that the reader knows about cards. It is at hand offline; build it once. */
export class Lexicon {
  readonly names: NameIndex;
  /** The codes that a card can print: three characters, of a paper set. */
  readonly setCodes: string[];

  constructor(names: readonly string[], sets: readonly CardSet[]) {
    this.names = new NameIndex(names);
    this.setCodes = sets.filter(set => set.code.length === 3 && !set.digital).map(set => set.code);
  }
}
