import type {Card} from '../cards/card';
import {canLead} from '../deckRules/commanders';
import type {DeckAddition} from '../decks/edits';
import {cardOrRef, type PlannedRow} from './importPlan';

const SEATS = 2;

export const marksCommander = (rows: readonly {section: string}[]) =>
  rows.some(row => row.section === 'commander');

/**
 * The cards to choose a commander and a partner from, or none if no card can lead. MTGO keeps the
 * commander in the sideboard, so that comes first.
 */
export function possibleCommanders(rows: readonly PlannedRow[]): Card[] {
  const inSection = (section: string) => rows.filter(row => row.section === section);
  const cards = [...inSection('sideboard'), ...inSection('main')].flatMap(({card}) => card ?? []);
  return cards.some(canLead) ? [...new Map(cards.map(card => [card.oracleId, card])).values()] : [];
}

/**
 * The rows as a deck's. One copy of each of `chosen` becomes a commander. A Commander deck has no
 * sideboard, so those cards go to the maybe section.
 */
export function deckAdditions(
  rows: readonly PlannedRow[],
  chosen: readonly Card[],
): DeckAddition[] {
  const seats = chosen.flatMap(card => rows.find(row => row.card === card) ?? []);
  const leaders = [...seats, ...rows.filter(row => row.section === 'commander')].slice(0, SEATS);
  const rest = rows.map((row): DeckAddition => ({
    card: cardOrRef(row),
    finish: row.finish,
    qty: row.quantity - Number(leaders.includes(row)),
    section: row.section === 'main' || row.section === 'commander' ? 'main' : 'maybe',
  }));
  return [
    ...leaders.map((row): DeckAddition => ({
      card: cardOrRef(row),
      finish: row.finish,
      qty: 1,
      section: 'commander',
    })),
    ...rest.filter(({qty}) => qty > 0),
  ];
}
