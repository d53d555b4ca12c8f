import type {Card} from './card';
import {CardCatalog} from './cardCatalog';
import {SCRYFALL_ID} from './cardQuery';
import type {CardIdentifier} from './cardSource';
import {fromScryfall, type RawCard} from './fromScryfall';
import {frontName, foldText} from './names';

export const CARDS_PER_BATCH = 75;

export const isSetCode = (text: string) => /^[a-z\d]{3,6}$/i.test(text);

/** Equal for two identifiers that must get the same answer. */
export function identifierKey(identifier: CardIdentifier): string {
  if ('scryfallId' in identifier) return `id ${identifier.scryfallId.toLowerCase()}`;
  if ('mtgoId' in identifier) return `mtgo ${identifier.mtgoId}`;
  if ('tcgplayerId' in identifier) return `tcgplayer ${identifier.tcgplayerId}`;
  if ('cardmarketId' in identifier) return `cardmarket ${identifier.cardmarketId}`;
  const setCode = identifier.setCode?.toLowerCase() ?? '';
  if ('name' in identifier) return `name ${setCode} ${foldText(identifier.name)}`;
  return `number ${setCode} ${identifier.collectorNumber.toLowerCase()}`;
}

/** The identifier as `/cards/collection` takes it, or null for one that would fail its batch. */
export function batchIdentifier(identifier: CardIdentifier): object | null {
  if ('scryfallId' in identifier) {
    const id = identifier.scryfallId.toLowerCase();
    return SCRYFALL_ID.test(id) && id[14] === '4' ? {id} : null;
  }
  if ('mtgoId' in identifier) {
    const {mtgoId} = identifier;
    return Number.isSafeInteger(mtgoId) && mtgoId > 0 ? {mtgo_id: mtgoId} : null;
  }
  if ('tcgplayerId' in identifier || 'cardmarketId' in identifier) return null;
  const set = identifier.setCode?.toLowerCase() || undefined;
  if (set && !isSetCode(set)) return null;
  if ('name' in identifier) {
    // This endpoint knows a card with several faces only by its front.
    const name = frontName(identifier.name).trim();
    return name ? {name, set} : null;
  }
  const number = identifier.collectorNumber.trim();
  return set && number ? {set, collector_number: number} : null;
}

/** Scryfall leaves misses out of its reply, so answers are matched by content and not by position. */
export function matchBatch(asked: CardIdentifier[], found: RawCard[]): (Card | null)[] {
  const fetchedAt = Date.now();
  const catalog = new CardCatalog(found.map(raw => fromScryfall(raw, fetchedAt)));
  return asked.map(identifier => catalog.find(identifier));
}
