import {partition} from 'es-toolkit/array';
import {type Card, hasType, isLand} from '../cards/card';
import {type CardRef, refOf} from '../cards/cardRef';
import {foldText} from '../cards/names';
import {type Deck, OPENING_HAND, sizeOf} from '../deckRules/deck';
import {groupBy} from '../shared/collections';
import {type Random, shuffled} from '../shared/random';
import {Refusal} from '../shared/refusal';
import {defineSlot} from '../store/tables';
import type {Transaction} from '../store/transaction';

const MAX_PIECES = 1_000;

export type Zone = 'library' | 'hand' | 'battlefield' | 'graveyard' | 'exile' | 'command';

/** One physical card. */
export interface Piece extends CardRef {
  id: number;
  zone: Zone;
  isCommander: boolean;
  tapped: boolean;
  /** Whether it is on the battlefield as a land, which a two-faced card alone does not tell. */
  asLand: boolean;
}

export interface Playtest {
  deckId: string;
  /** In order within each zone. The library's first piece is its top. */
  pieces: Piece[];
  mulligans: number;
  /** Cards still to put on the bottom. Null until a hand is kept. */
  owed: number | null;
  /** 0 until the first turn starts. */
  turn: number;
}

export const playtestSlot = defineSlot<Playtest | null>('playtest', null);

export const piecesIn = (test: Playtest, zone: Zone) =>
  test.pieces.filter(piece => piece.zone === zone);

export const landsInPlay = (test: Playtest) => test.pieces.filter(piece => piece.asLand).length;

/** The London mulligan, whose first is free in a multiplayer game. */
export const keptHandSize = (mulligans: number) =>
  Math.max(OPENING_HAND - Math.max(mulligans - 1, 0), 0);

export const canMulligan = (test: Playtest) =>
  test.owed === null && keptHandSize(test.mulligans) > 0;

/** Puts a piece last in a zone, which for the library is the bottom. */
export function movePiece(test: Playtest, id: number, zone: Zone, asLand = false): Playtest {
  const moved = test.pieces
    .filter(piece => piece.id === id)
    .map(piece => ({...piece, zone, tapped: false, asLand: asLand && zone === 'battlefield'}));
  return {...test, pieces: [...test.pieces.filter(piece => piece.id !== id), ...moved]};
}

export function putOnTop(test: Playtest, id: number): Playtest {
  const {pieces} = movePiece(test, id, 'library');
  const [moved, others] = partition(pieces, piece => piece.id === id);
  return {...test, pieces: [...moved, ...others]};
}

export function shuffleLibrary(test: Playtest, random: Random): Playtest {
  const [library, others] = partition(test.pieces, piece => piece.zone === 'library');
  return {...test, pieces: [...others, ...shuffled(library, random)]};
}

/** The library as a search shows it: one piece of each name, in an order that gives nothing away. */
export function searchLibrary(test: Playtest, text: string): {piece: Piece; copies: number}[] {
  const wanted = foldText(text.trim());
  const found = piecesIn(test, 'library').filter(piece => foldText(piece.name).includes(wanted));
  return Array.from(groupBy(found, piece => piece.name).values(), pieces => ({
    piece: pieces[0] as Piece,
    copies: pieces.length,
  })).sort((a, b) => (a.piece.name < b.piece.name ? -1 : 1));
}

/** Ends a search: the rest of the library is shuffled, and the card that was found goes to its place. */
export function takeFound(
  test: Playtest,
  id: number,
  to: Zone | 'top',
  asLand: boolean,
  random: Random,
) {
  const mixed = shuffleLibrary(test, random);
  return to === 'top' ? putOnTop(mixed, id) : movePiece(mixed, id, to, asLand);
}

/** Whether dealing again would lose anything that the player has decided. */
export const isUnderWay = (test: Playtest) => test.owed !== null;

const moveAll = (test: Playtest, pieces: Piece[], zone: Zone) =>
  pieces.reduce((state, piece) => movePiece(state, piece.id, zone), test);

export const drawCards = (test: Playtest, count: number) =>
  moveAll(test, piecesIn(test, 'library').slice(0, count), 'hand');

function dealt(test: Playtest, random: Random): Playtest {
  const library = test.pieces
    .filter(piece => !piece.isCommander)
    .map((piece): Piece => ({...piece, zone: 'library'}));
  const pieces = [...test.pieces.filter(piece => piece.isCommander), ...shuffled(library, random)];
  return drawCards({...test, pieces}, OPENING_HAND);
}

export function newHand(deck: Deck, random: Random): Playtest {
  if (sizeOf(deck) > MAX_PIECES) {
    const message = `The playtester takes at most ${MAX_PIECES} cards.`;
    throw new Refusal('playtestTooLarge', message, {limit: MAX_PIECES});
  }
  const pieces = deck.cards
    .filter(row => row.section !== 'maybe')
    .flatMap(row => Array.from({length: row.qty}, () => row))
    .map((row, id): Piece => {
      const isCommander = row.section === 'commander';
      const zone = isCommander ? 'command' : 'library';
      return {...refOf(row), id, zone, isCommander, tapped: false, asLand: false};
    });
  return dealt({deckId: deck.id, pieces, mulligans: 0, owed: null, turn: 0}, random);
}

/** Whether a playtest was dealt from the deck as it is now. */
export function isDealtFrom(test: Playtest, deck: Deck): boolean {
  const listed = (pieces: Piece[]) =>
    pieces
      .map(piece => `${piece.isCommander} ${piece.name}`)
      .sort()
      .join('\n');
  return (
    test.deckId === deck.id &&
    test.pieces.length === sizeOf(deck) &&
    listed(test.pieces) === listed(newHand(deck, () => 0).pieces)
  );
}

export const mulligan = (test: Playtest, random: Random) =>
  canMulligan(test) ? dealt({...test, mulligans: test.mulligans + 1}, random) : test;

export function keepHand(test: Playtest): Playtest {
  if (test.owed !== null) return test;
  const hand = piecesIn(test, 'hand');
  const owed = Math.max(hand.length - keptHandSize(test.mulligans), 0);
  return owed === hand.length ? {...moveAll(test, hand, 'library'), owed: 0} : {...test, owed};
}

export function putOnBottom(test: Playtest, id: number): Playtest {
  if (!test.owed || !piecesIn(test, 'hand').some(piece => piece.id === id)) return test;
  return {...movePiece(test, id, 'library'), owed: test.owed - 1};
}

/** Untaps and draws. In a multiplayer game the first turn has a draw too. */
export function nextTurn(test: Playtest): Playtest {
  if (test.owed !== 0) return test;
  const pieces = test.pieces.map(piece => ({...piece, tapped: false}));
  return drawCards({...test, pieces, turn: test.turn + 1}, 1);
}

/** Plays a card by its front face: a permanent stays, and an instant or sorcery is spent. */
export function playPiece(test: Playtest, id: number, card: Card | undefined): Playtest {
  const isSpent = card && (hasType(card, 'Instant') || hasType(card, 'Sorcery'));
  return movePiece(test, id, isSpent ? 'graveyard' : 'battlefield', card && isLand(card));
}

export const toggleTapped = (test: Playtest, id: number): Playtest => ({
  ...test,
  pieces: test.pieces.map(piece => (piece.id === id ? {...piece, tapped: !piece.tapped} : piece)),
});

export const dealPlaytest = (tx: Transaction, deck: Deck, random: Random) =>
  tx.write(playtestSlot, newHand(deck, random));

export function movePlaytest(tx: Transaction, move: (test: Playtest) => Playtest) {
  const test = tx.read(playtestSlot);
  if (test) tx.write(playtestSlot, move(test));
}
