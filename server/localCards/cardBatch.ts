import type {Card} from '@deckbuilder/core/cards/card';
import {z} from 'zod';
import {badRequest} from './apiError';
import type {CardShelf} from './cardShelf';

const set = z.string().min(3).max(6);
const identifierSchema = z.union([
  z.strictObject({id: z.uuidv4()}),
  z.strictObject({oracle_id: z.uuidv4()}),
  z.strictObject({mtgo_id: z.number().int()}),
  z.strictObject({name: z.string().min(1), set: set.optional()}),
  z.strictObject({set, collector_number: z.string().min(1)}),
]);
const bodySchema = z.object({identifiers: z.array(identifierSchema).min(1).max(75)});

function find(shelf: CardShelf, identifier: z.infer<typeof identifierSchema>): Card | null {
  const {catalog} = shelf;
  if ('id' in identifier) return catalog.find({scryfallId: identifier.id});
  if ('mtgo_id' in identifier) return catalog.find({mtgoId: identifier.mtgo_id});
  if ('oracle_id' in identifier) {
    return catalog.cards.find(card => card.oracleId === identifier.oracle_id) ?? null;
  }
  if ('name' in identifier) {
    return identifier.name.includes('//') ? null : catalog.named(identifier.name, identifier.set);
  }
  return catalog.find({setCode: identifier.set, collectorNumber: identifier.collector_number});
}

/** `POST /cards/collection`: one malformed identifier fails the whole batch. */
export function answerBatch(shelf: CardShelf, body: unknown, forBareName = (card: Card) => card) {
  const {data, error} = bodySchema.safeParse(body);
  if (error) throw badRequest(z.prettifyError(error));
  const answers = data.identifiers.map(identifier => {
    const card = find(shelf, identifier);
    return card && 'name' in identifier && !identifier.set ? forBareName(card) : card;
  });
  return {
    found: answers.filter(card => card !== null),
    missed: data.identifiers.filter((_, at) => !answers[at]),
  };
}
