import {type Card, type Color, COLORS, hasType} from '../cards/card';
import {nameKey} from '../cards/names';
import type {DeckLine} from './deck';

export {canLead} from '../cards/canLead';

const frontText = (card: Card) => card.faces[0].oracleText;

export const isBackground = (card: Card) =>
  hasType(card, 'Legendary') && hasType(card, 'Background');

/** Keyword abilities start with a capital, which sets them apart from text that mentions them. */
const PLAIN_PARTNER = /\bPartner(?: \(|$)|, partner(?: \(|$)/m;
const PARTNER_GROUP = /\bPartner ?— ?([^(\n]+)|\b(Friends forever)/;

function groupOf(card: Card): string | undefined {
  const [, group, bare] = PARTNER_GROUP.exec(frontText(card)) ?? [];
  return (group ?? bare)?.trim().toLowerCase();
}

function namesAsPartner(card: Card, other: Card): boolean {
  const [, after] = frontText(card).split('Partner with ');
  return after !== undefined && nameKey(after).startsWith(nameKey(other.faces[0].name));
}

const choosesBackground = (card: Card) => frontText(card).includes('Choose a Background');
const isCompanion = (card: Card) => frontText(card).includes("Doctor's companion");
const isDoctor = (card: Card) =>
  /Legendary.*Creature — Time Lord Doctor$/.test(card.faces[0].typeLine);

const takes = (card: Card, other: Card) =>
  (choosesBackground(card) && isBackground(other)) || (isCompanion(card) && isDoctor(other));

/** Rule 702.124: whether two cards may be commanders together. The kinds of pair never mix. */
export function canPair(a: Card, b: Card): boolean {
  if (a.oracleId === b.oracleId) return false;
  return (
    (PLAIN_PARTNER.test(frontText(a)) && PLAIN_PARTNER.test(frontText(b))) ||
    (groupOf(a) !== undefined && groupOf(a) === groupOf(b)) ||
    (namesAsPartner(a, b) && namesAsPartner(b, a)) ||
    takes(a, b) ||
    takes(b, a)
  );
}

/** Scryfall search terms that cover the card's possible partners. Empty if it leads alone. */
export function partnerTerms(card: Card): string[] {
  const group = groupOf(card);
  const [, named] = /Partner with ([^(\n]+)/.exec(frontText(card)) ?? [];
  return [
    PLAIN_PARTNER.test(frontText(card)) && '(o:partner -o:"partner with" -o:"partner—")',
    group && `o:"${group}"`,
    named && `name:"${named.trim()}"`,
    choosesBackground(card) && 't:background',
    isBackground(card) && 'o:"choose a background"',
    isCompanion(card) && 't:doctor',
    isDoctor(card) && `o:"doctor's companion"`,
  ].filter(term => typeof term === 'string');
}

/** Rule 903.4b: The Prismatic Piper and its like take a colour that their owner chooses. */
const choosesColor = (card: Card) => /choose a color before the game begins/.test(frontText(card));

export const identityOf = (cards: readonly Card[]): Color[] =>
  COLORS.filter(color => cards.some(card => card.colorIdentity.includes(color)));

export const fitsIdentity = (card: Card, identity: readonly Color[]) =>
  card.colorIdentity.every(color => identity.includes(color));

export interface DeckIdentity {
  colors: Color[];
  /** Colours that a commander may still choose, since no card has settled them. */
  openChoices: number;
}

export const commandersOf = (lines: readonly DeckLine[]) =>
  lines.filter(line => line.isCommander).map(line => line.card);

/** Null until the deck has a commander. */
export function deckIdentity(lines: readonly DeckLine[]): DeckIdentity | null {
  const commanders = commandersOf(lines);
  if (commanders.length === 0) return null;
  const printed = identityOf(commanders);
  const choices = commanders.filter(choosesColor).length;
  if (choices === 0) return {colors: printed, openChoices: 0};
  // A chosen colour is taken to be the one that most of the other cards need.
  const need = (color: Color) =>
    lines.filter(({card}) => card.colorIdentity.includes(color)).length;
  const chosen = COLORS.filter(color => !printed.includes(color) && need(color) > 0)
    .sort((a, b) => need(b) - need(a))
    .slice(0, choices);
  return {
    colors: COLORS.filter(color => printed.includes(color) || chosen.includes(color)),
    openChoices: choices - chosen.length,
  };
}
