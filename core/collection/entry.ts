import {z} from 'zod';
import {FINISHES} from '../cards/card';
import {type CardRef, cardRefSchema, refKey, refOf} from '../cards/cardRef';
import {instantSchema, recordSchema} from '../shared/record';

export const CONDITIONS = ['NM', 'LP', 'MP', 'HP', 'DMG'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const MAX_QUANTITY = 99_999;
export const MAX_LOCATION_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2_000;

export const quantitySchema = z.number().int().min(1).max(MAX_QUANTITY);

/** What the user says about some copies. Each is merged by itself, and none changes a count. */
const labelsSchema = z.object({
  finish: z.enum(FINISHES),
  condition: z.enum(CONDITIONS),
  /** Scryfall's language code. */
  language: z.string().max(40),
  proxy: z.boolean(),
  tradeable: z.boolean(),
  /** Empty when the copies have no place. */
  location: z.string().max(MAX_LOCATION_LENGTH),
  notes: z.string().max(MAX_NOTES_LENGTH),
  /** The id of the built deck that the copies are in. Their location is then where they go back to. */
  heldBy: z.string().max(100).optional(),
});
export type Labels = z.infer<typeof labelsSchema>;

/** A new label goes last in the schema and is `optional()`, since stored entries lack it. */
export const DEFAULT_TRAITS: Required<Labels> = {
  finish: 'plain',
  condition: 'NM',
  language: 'en',
  proxy: false,
  tradeable: false,
  location: '',
  notes: '',
  heldBy: '',
};
export const LABELS = labelsSchema.keyof().options;

/** Everything about some copies but their number. Copies that agree on all of it form a stack. */
export const traitsSchema = cardRefSchema.extend(labelsSchema.shape);
export type Traits = z.infer<typeof traitsSchema>;

/** How copies were come by. It follows them through moves, and does not divide a stack. */
const purchaseSchema = z.object({
  /** Cents for one copy. */
  cost: z.number().int().nonnegative().optional(),
  /** A code in lower case, such as `usd`. */
  costCurrency: z.string().max(10).optional(),
  /** YYYY-MM-DD. */
  acquired: z.iso.date().optional(),
});
export type Purchase = z.infer<typeof purchaseSchema>;
export const PURCHASE_FIELDS = purchaseSchema.keyof().options;
/** Spread before a purchase, it clears whatever that lacks. */
export const NO_PURCHASE: Purchase = {
  cost: undefined,
  costCurrency: undefined,
  acquired: undefined,
};

const countSchema = z.number().int().nonnegative();

const ledgerSchema = z.object({
  /** The copies that the entry began with. */
  opening: countSchema,
  /**
   * Running totals of copies `[in, out]`. The key is the device, trade or import that moved them,
   * and for a move within the lot also `>` and the part that they went to.
   */
  flows: z.record(z.string(), z.tuple([countSchema, countSchema])),
  /** When copies last left. */
  outAt: instantSchema.optional(),
  /** Copies that a restore left out, because the collection had their like already. */
  withheld: countSchema.optional(),
});
export type Ledger = z.infer<typeof ledgerSchema>;

/**
 * Equal copies that were added by one action, which is called a lot. Moving some of them makes
 * another entry of that lot, with the id `lot.part`.
 */
export const entrySchema = recordSchema.extend({
  ...traitsSchema.shape,
  ...purchaseSchema.shape,
  /** Worked out from the three fields below, if there are any. */
  quantity: countSchema,
  ledger: ledgerSchema.optional(),
  /** What the latest recount added to the ledger's sum. */
  recount: z.number().int().optional(),
  /** The action that added the lot was undone. */
  undone: z.boolean().optional(),
  addedAt: instantSchema,
});
export type CollectionEntry = z.infer<typeof entrySchema>;

/** The traits of `source`, with a default for each label that it lacks, and nothing else. */
export function traitsOf(card: CardRef, source: Partial<Labels>): Traits {
  const traits: Record<string, unknown> = refOf(card);
  for (const label of LABELS) traits[label] = source[label] ?? DEFAULT_TRAITS[label];
  traits.location = source.location?.trim() ?? '';
  return traits as Traits;
}

export function purchaseOf(source: Purchase): Purchase {
  const purchase: Record<string, unknown> = {};
  for (const field of PURCHASE_FIELDS) {
    if (source[field] !== undefined) purchase[field] = source[field];
  }
  return purchase;
}

/** Equal for two spellings of one location, such as "binder" and "Binder". */
export const placeKey = (location: string) => location.toLowerCase();

/** Every entry is stacked at each start, so the first eight labels are read there without a loop. */
export const LATER_LABELS = LABELS.slice(8);

/** Equal for copies that belong in one stack. */
export function stackKey(traits: Traits): string {
  const key =
    `${refKey(traits)}\0${traits.finish}${traits.condition}${+traits.proxy}${+traits.tradeable}` +
    `${traits.language}\0${traits.heldBy ?? ''}\0${placeKey(traits.location)}\0${traits.notes}`;
  if (LATER_LABELS.length === 0) return key;
  return key + LATER_LABELS.map(label => `\0${traits[label] ?? DEFAULT_TRAITS[label]}`).join('');
}

declare module '../store/tables' {
  interface SyncedTables {
    entries: CollectionEntry;
  }
}
