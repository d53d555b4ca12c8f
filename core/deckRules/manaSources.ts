import {type Card, type CardFace, type Color, COLORS, isLand} from '../cards/card';
import {perCard} from '../cards/perCard';
import {faceText} from '../cards/rulesText';
import type {DeckLine} from './deck';
import {MANA_KINDS, type ManaKind} from './manaSymbols';

export const BASIC_LANDS: Record<ManaKind, string> = {
  W: 'Plains',
  U: 'Island',
  B: 'Swamp',
  R: 'Mountain',
  G: 'Forest',
  C: 'Wastes',
};

const landTypeOf = (color: Color) => BASIC_LANDS[color].toLowerCase();

/** An ability that can be used again, as opposed to a ritual or a trigger that fires once. */
const MANA_ABILITY = /(?:: [^:\n]*?\badd|tapped for mana[^.]*\badds|main phase, add) ([^.]*)/g;
const ANY_COLOR = /\b(?:colors?|any type)\b/;
/** What a card grants to tokens and other permanents, its own land aside. */
const GRANTED = /(?<!enchanted land has |~ has |~ gains )"[^"\n]+"/g;
const LAND_SEARCH =
  /search your library for (?:an?|up to \w+|\w+) ([^.]*?\b(?:land|plains|island|swamp|mountain|forest|gate)) cards?|((?:basic )?land|plains|island|swamp|mountain|forest)cycling/;

const isLandFace = (face: CardFace) => face.typeLine.includes('Land');

/** A spell with a land on its back, which may be played as either. */
export const hasLandBack = (card: Card) =>
  card.layout === 'modal_dfc' && !isLand(card) && card.faces.some(isLandFace);

function kindsMadeBy(face: CardFace): ManaKind[] {
  if (/Instant|Sorcery/.test(face.typeLine)) return [];
  const text = faceText(face).replace(GRANTED, '');
  const made = Array.from(text.matchAll(MANA_ABILITY), match => match[1]).join(' ');
  const types = isLandFace(face) ? face.typeLine.toLowerCase() : '';
  const isEveryType = /~ is (?:the chosen|every basic land) type/.test(text) && isLandFace(face);
  const hasLandType = (color: Color) =>
    types.includes(landTypeOf(color)) ||
    (isLandFace(face) && new RegExp(`each land is an? ${landTypeOf(color)}`).test(text));
  return MANA_KINDS.filter(
    kind =>
      made.includes(`{${kind.toLowerCase()}}`) ||
      (kind !== 'C' && (isEveryType || ANY_COLOR.test(made) || hasLandType(kind))),
  );
}

/** Tells which lands a card can search for, by their lower-case type lines. */
function landSearchOf(card: Card): ((typeLine: string) => boolean) | undefined {
  const text = faceText(card.faces[0]);
  const [, searched, cycled] = LAND_SEARCH.exec(text) ?? [];
  const wanted = searched ?? cycled;
  if (!wanted || !(isLand(card) || (searched && text.includes('onto the battlefield')))) return;
  const named = [...COLORS.map(landTypeOf), 'gate'].filter(type => wanted.includes(type));
  const needed = ['basic', 'snow'].filter(word => new RegExp(`\\b${word}\\b`).test(wanted));
  return typeLine =>
    needed.every(word => typeLine.includes(word)) &&
    (named.length === 0 || named.some(type => typeLine.includes(type)));
}

const productionOf = perCard(card => {
  // The back of a transforming card is out of reach when the mana is needed.
  const faces = card.layout === 'modal_dfc' ? card.faces : [card.faces[0]];
  return {
    kinds: faces.flatMap(kindsMadeBy),
    finds: landSearchOf(card),
    typeLine: card.faces[0].typeLine.toLowerCase(),
  };
});

export interface ManaSource {
  line: DeckLine;
  kinds: ManaKind[];
  /** A land, or a spell with a land on its back. */
  isLandDrop: boolean;
  /** The first turn on which it can pay for a spell. */
  fromTurn: number;
}

/**
 * The library's lands, mana permanents and land searches, read from their text. A search is a
 * source of whatever the lands that it can find in this deck make.
 */
export function sourcesOf(lines: readonly DeckLine[]): ManaSource[] {
  const library = lines.filter(line => !line.isCommander);
  const lands = library.filter(line => isLand(line.card)).map(line => productionOf(line.card));
  return library.flatMap(line => {
    const {kinds, finds} = productionOf(line.card);
    const isLandDrop = isLand(line.card) || hasLandBack(line.card);
    const found = finds ? lands.filter(land => finds(land.typeLine)) : [];
    const made = new Set(kinds.concat(...found.map(land => land.kinds)));
    if (made.size === 0 && !isLandDrop) return [];
    return {line, kinds: [...made], isLandDrop, fromTurn: isLandDrop ? 1 : line.card.manaValue + 1};
  });
}
