import type {Card, Currency} from '../cards/card';
import {cardFor} from '../cards/cardCache';
import type {CardRef} from '../cards/cardRef';
import {frontName} from '../cards/names';
import {deckIdentity, fitsIdentity} from '../deckRules/commanders';
import {type Deck, type DeckCard, linesOf, MAX_DECK_NAME_LENGTH} from '../deckRules/deck';
import {copyLimit} from '../deckRules/warnings';
import {addToDeck, type DeckDetails, requireDeck, startDeck, swapInDeck} from '../decks/edits';
import {copiesInDeck, deckPriceOf} from '../decks/ownership';
import {Refusal} from '../shared/refusal';
import type {StoreReader, Transaction} from '../store/transaction';
import {type AiJob, isUnfinished, type JobReply} from './job';
import {type AiRequest, type DeckList, intentFor, type RequestOf} from './request';
import {targetBracketOf} from './themeText';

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

/** Stores a job that the server has taken, unless it is already here. It may be finished already. */
export function recordJob(tx: Transaction, request: AiRequest, reply: JobReply) {
  if (tx.get('aiJobs', reply.id)) return;
  tx.put('aiJobs', {...reply, status: 'queued', request, isClosed: false});
  if (!isUnfinished(reply)) finishJob(tx, reply);
}

export function closeJob(tx: Transaction, jobId: string) {
  const job = tx.get('aiJobs', jobId);
  if (job && !job.isClosed) tx.put('aiJobs', {...job, isClosed: true});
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

/** Undefined if the recommendation already has this state. Deciding the other way is refused. */
function undecided(reader: StoreReader, id: string, state: 'accepted' | 'rejected') {
  const recommendation = reader.get('recommendations', id);
  if (recommendation?.state === 'pending') return recommendation;
  if (recommendation?.state === state) return undefined;
  throw new Refusal('aiDecided', 'This recommendation has already been decided.');
}

/** False too if the card's or the commander's data is missing. */
export function isOffColor(reader: StoreReader, deck: Deck, card: Card | undefined) {
  const identity = deckIdentity(linesOf(deck.cards, id => reader.get('cards', id)));
  return Boolean(card && identity && !fitsIdentity(card, identity.colors));
}

function requireRoomFor(reader: StoreReader, deck: Deck, {name}: CardRef, card?: Card) {
  if (copiesInDeck(deck, {name}) >= (card ? copyLimit(card) : 1)) {
    throw new Refusal('aiAlreadyInDeck', `${name} is already in the deck.`, {name});
  }
  if (isOffColor(reader, deck, card)) {
    throw new Refusal('aiOffColor', `${name} is outside the commander's colours.`, {name});
  }
}

/** Undefined for a card without data, whose row then waits for a lookup. */
export type CardFinder = (ref: CardRef) => Card | undefined;

/**
 * Makes the swap, or refuses before any change if the deck has since changed so that it no longer
 * fits. Accepting again does nothing.
 */
export function acceptRecommendation(tx: Transaction, id: string, cardOf: CardFinder) {
  const recommendation = undecided(tx, id, 'accepted');
  if (!recommendation) return;
  const {deckId, add, cut} = recommendation;
  if (add) requireRoomFor(tx, requireDeck(tx, deckId), add, cardOf(add));
  swapInDeck(tx, deckId, {add: add && (cardOf(add) ?? add), cut});
  tx.put('recommendations', {...recommendation, state: 'accepted'});
}

export function rejectRecommendation(tx: Transaction, id: string) {
  const recommendation = undecided(tx, id, 'rejected');
  if (recommendation) tx.put('recommendations', {...recommendation, state: 'rejected'});
}

export const pendingIds = (reader: StoreReader, job: AiJob) =>
  recommendationIds(job).filter(id => reader.get('recommendations', id)?.state === 'pending');

/** Accepts each pending recommendation that still fits, and is refused only if none does. */
export function acceptAll(tx: Transaction, job: AiJob, cardOf: CardFinder) {
  const ids = pendingIds(tx, job);
  const refusals: Refusal[] = [];
  for (const id of ids) {
    try {
      acceptRecommendation(tx, id, cardOf);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals.push(error);
    }
  }
  const accepted = ids.length - refusals.length;
  if (accepted === 0 && refusals[0]) throw refusals[0];
  return {accepted, skipped: refusals.length};
}

const additionsOf = (rows: readonly DeckCard[], cardOf: CardFinder) =>
  rows.map(row => ({...row, card: cardOf(row) ?? row}));

/** Adds those of a package's rows that the deck lacks, and gives their number. */
export function addPackage(
  tx: Transaction,
  jobId: string,
  deckId: string,
  rows: readonly DeckCard[],
  cardOf: CardFinder,
) {
  const deck = requireDeck(tx, deckId);
  const absent = rows.filter(row => copiesInDeck(deck, row) === 0);
  if (absent.length > 0) addToDeck(tx, deckId, additionsOf(absent, cardOf));
  closeJob(tx, jobId);
  return absent.length;
}

/** What a built deck is saved with. Without a name of its own, it is named after its commanders. */
export function draftDetails({input}: RequestOf<'build'>): DeckDetails {
  const name = input.name || input.commanders.map(frontName).join(' & ');
  return {
    name: name.slice(0, MAX_DECK_NAME_LENGTH),
    theme: input.theme,
    intent: intentFor(targetBracketOf(input)),
  };
}

/** Gives the new deck, or nothing if the draft has already been saved or discarded. */
export function saveDraft(tx: Transaction, jobId: string, cardOf: CardFinder) {
  const job = tx.get('aiJobs', jobId);
  if (!job?.result || job.isClosed || job.request.kind !== 'build') return undefined;
  closeJob(tx, jobId);
  return startDeck(tx, draftDetails(job.request), additionsOf(job.result.cards, cardOf));
}
