import type {Card, Currency} from '../cards/card';
import {cardFor} from '../cards/cardCache';
import type {CardRef} from '../cards/cardRef';
import {deckIdentity, fitsIdentity} from '../deckRules/commanders';
import {type Deck, linesOf} from '../deckRules/deck';
import {copyLimit} from '../deckRules/warnings';
import {requireDeck, swapInDeck} from '../decks/edits';
import {copiesInDeck, deckPriceOf} from '../decks/ownership';
import {Refusal} from '../shared/refusal';
import type {StoreReader, Transaction} from '../store/transaction';
import {type AiJob, isUnfinished, type JobReply} from './job';
import type {AiRequest, DeckList} from './request';

export const deckIdOf = ({input}: AiRequest) => ('deck' in input ? input.deck?.id : undefined);

export const deckListOf = (reader: StoreReader, deck: Deck, currency: Currency): DeckList => ({
  id: deck.id,
  theme: deck.theme,
  cards: deck.cards
    .filter(row => row.section !== 'maybe')
    .map(row => ({
      name: row.name,
      qty: row.qty,
      isCommander: row.section === 'commander',
      cents: deckPriceOf(cardFor(reader, row), currency) ?? 0,
    })),
});

export const recordJob = (tx: Transaction, request: AiRequest, reply: JobReply) =>
  tx.put('aiJobs', {...reply, request, isClosed: false});

export function closeJob(tx: Transaction, jobId: string) {
  const job = tx.get('aiJobs', jobId);
  if (job) tx.put('aiJobs', {...job, isClosed: true});
}

/** The same on every device that receives the job. */
export const recommendationIds = ({id, result}: AiJob) =>
  result?.swaps.map((_, index) => `${id}-${index}`) ?? [];

/** Stores a job's outcome. An analysis becomes pending recommendations; no deck changes. */
export function finishJob(tx: Transaction, reply: JobReply) {
  const waiting = tx.get('aiJobs', reply.id);
  if (!waiting || !isUnfinished(waiting)) return;
  const job = tx.put('aiJobs', {...waiting, ...reply});
  const deckId = deckIdOf(job.request);
  recommendationIds(job).forEach((id, index) => {
    const swap = job.result?.swaps[index];
    if (!swap || !deckId || tx.get('recommendations', id)) return;
    tx.put('recommendations', {id, aiJobId: job.id, deckId, ...swap, state: 'pending'});
  });
}

function decide(tx: Transaction, id: string, state: 'accepted' | 'rejected') {
  const recommendation = tx.get('recommendations', id);
  if (recommendation?.state !== 'pending') {
    throw new Refusal('aiDecided', 'This recommendation has already been decided.');
  }
  return tx.put('recommendations', {...recommendation, state});
}

function requireRoomFor(reader: StoreReader, deck: Deck, {name}: CardRef, card?: Card) {
  if (copiesInDeck(deck, {name}) >= (card ? copyLimit(card) : 1)) {
    throw new Refusal('aiAlreadyInDeck', `${name} is already in the deck.`, {name});
  }
  const identity = deckIdentity(linesOf(deck.cards, id => reader.get('cards', id)));
  if (card && identity && !fitsIdentity(card, identity.colors)) {
    throw new Refusal('aiOffColor', `${name} is outside the commander's colours.`, {name});
  }
}

/**
 * Makes the swap, or refuses whole if the deck has since changed so that it no longer fits.
 * `card` is the added card's data. Without it, the row waits for a lookup.
 */
export function acceptRecommendation(tx: Transaction, id: string, card?: Card) {
  const {deckId, add, cut} = decide(tx, id, 'accepted');
  if (add) requireRoomFor(tx, requireDeck(tx, deckId), add, card);
  swapInDeck(tx, deckId, {add: card ?? add, cut});
}

export const rejectRecommendation = (tx: Transaction, id: string) => decide(tx, id, 'rejected');
