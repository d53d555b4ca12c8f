import {z} from 'zod';
import {FINISHES} from '../cards/card';
import {cardRefSchema} from '../cards/cardRef';
import {instantSchema, recordSchema} from '../shared/record';

export const CONDITIONS = ['NM', 'LP', 'MP', 'HP', 'DMG'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const MAX_QUANTITY = 99_999;
export const MAX_LOCATION_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2_000;

export const quantitySchema = z.number().int().min(1).max(MAX_QUANTITY);

/** Everything about some copies but their number. Copies that agree on all of it form a stack. */
export const traitsSchema = cardRefSchema.extend({
  finish: z.enum(FINISHES),
  condition: z.enum(CONDITIONS),
  /** Scryfall's language code. */
  language: z.string().max(40),
  proxy: z.boolean(),
  tradeable: z.boolean(),
  /** Empty when the copies have no place. */
  location: z.string().max(MAX_LOCATION_LENGTH),
  notes: z.string().max(MAX_NOTES_LENGTH),
});
export type Traits = z.infer<typeof traitsSchema>;

/**
 * Copies added by one action. Adding never edits an existing entry, so two devices that add the
 * same card cannot overwrite each other; equal entries are shown and edited as one stack.
 */
export const entrySchema = recordSchema.extend({
  ...traitsSchema.shape,
  quantity: quantitySchema,
  addedAt: instantSchema,
});
export type CollectionEntry = z.infer<typeof entrySchema>;

export const DEFAULT_TRAITS = {
  finish: 'plain',
  condition: 'NM',
  language: 'en',
  proxy: false,
  tradeable: false,
  location: '',
  notes: '',
} satisfies Partial<Traits>;

declare module '../store/tables' {
  interface SyncedTables {
    entries: CollectionEntry;
  }
}
