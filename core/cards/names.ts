import type {Card} from './card';

const NON_ASCII = /[^ -~]/;

/** Lower case without accents, for searching: "Lim-Dûl's Æther" becomes "lim-dul's aether". */
export function foldText(text: string): string {
  const lower = text.toLowerCase();
  if (!NON_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/æ/g, 'ae')
    .replace(/[‘’]/g, "'");
}

/** Equal for two spellings of a name that differ in case, accents, spaces or punctuation. */
export const nameKey = (name: string) => foldText(name).replace(/[\s!-/:-@[-^`{-~“”–—®™]/g, '');

export const frontName = (name: string) => name.split(' // ', 1)[0] ?? name;

/** The full name, each face's, and the flavour and localised names. */
export const titlesOf = (card: Card) => [
  card.name,
  ...card.faces.map(face => face.name),
  ...(card.otherNames ?? []),
];

/** A collector number as Scryfall has it: `073/269` is number 73. */
export const plainNumber = (written: string) =>
  written.replace(/^#?0*(?=\d)|\/\d+$|\.0+$/g, '').replace(/\*$/, '★');
