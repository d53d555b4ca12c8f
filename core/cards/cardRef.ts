import {z} from 'zod';
import type {Card} from './card';

/**
 * How a stored row names its card. Scryfall merges and deletes ids, so the name, set and number
 * are kept too. A null id means "unresolved": the row waits for a lookup.
 */
export const cardRefSchema = z.object({
  scryfallId: z.string().max(64).nullable(),
  name: z.string().max(300),
  /** Empty when unknown. */
  setCode: z.string().max(100),
  /** Empty when unknown. */
  collectorNumber: z.string().max(40),
});
export type CardRef = z.infer<typeof cardRefSchema>;

export const refOf = ({scryfallId, name, setCode, collectorNumber}: Card | CardRef): CardRef => ({
  scryfallId,
  name,
  setCode,
  collectorNumber,
});

/** A row from a trade code has only its printing until it is looked up. */
export const nameOf = ({name, setCode, collectorNumber}: CardRef) =>
  name || `${setCode.toUpperCase()} ${collectorNumber}`;

/** Equal for two rows that name the same printing, or the same unresolved text. */
export const refKey = (ref: CardRef) =>
  ref.scryfallId ?? `${ref.name}\t${ref.setCode}\t${ref.collectorNumber}`;
