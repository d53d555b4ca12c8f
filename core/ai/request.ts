import {z} from 'zod';
import {CURRENCIES, type Currency} from '../cards/card';
import {typedCents} from '../cards/money';
import {
  type Deck,
  MAX_DECK_COPIES,
  MAX_DECK_NAME_LENGTH,
  MAX_DECK_ROWS,
  MAX_THEME_LENGTH,
} from '../deckRules/deck';
import {idSchema} from '../shared/record';

export const PACKAGE_SIZE = {min: 5, max: 30};
const MAX_BUDGET_CENTS = 100_000_000;
/** More than there are cards. */
const MAX_OWNED_NAMES = 50_000;

export const ANALYSIS_KINDS = ['optimise', 'synergy', 'bracket', 'budget'] as const;
export type AnalysisKind = (typeof ANALYSIS_KINDS)[number];

const nameSchema = z.string().trim().min(1).max(300);
const themeSchema = z.string().trim().max(MAX_THEME_LENGTH);

const bracketSchema = z.number().int().min(1).max(5);

const budgetSchema = z.object({
  cents: z.number().int().min(0).max(MAX_BUDGET_CENTS),
  currency: z.enum(CURRENCIES),
});
export type Budget = z.infer<typeof budgetSchema>;

/** A deck as it stands on the device, which may be ahead of what has been synced. */
const deckListSchema = z.object({
  id: idSchema,
  theme: themeSchema.default(''),
  cards: z
    .array(
      z.object({
        name: nameSchema,
        qty: z.number().int().min(1).max(MAX_DECK_COPIES),
        isCommander: z.boolean().default(false),
        /** The price of the deck's own printing. Without it, the cheapest printing's is used. */
        cents: z.number().int().min(0).optional(),
      }),
    )
    .max(MAX_DECK_ROWS),
});
export type DeckList = z.infer<typeof deckListSchema>;

const request = <K extends string, S extends z.ZodRawShape>(kind: K, input: S) =>
  z.object({kind: z.literal(kind), input: z.object(input)});

export const aiRequestSchema = z.discriminatedUnion('kind', [
  request('build', {
    commanders: z.array(nameSchema).min(1).max(2),
    theme: themeSchema.default(''),
    /** For the whole deck, commander and basic lands included. */
    budget: budgetSchema.optional(),
    /** Without it, the bracket that the theme names, or else 3. */
    bracket: bracketSchema.optional(),
    onlyOwned: z.boolean().optional(),
    /** What the draft is to be saved as. */
    name: z.string().max(MAX_DECK_NAME_LENGTH).optional(),
  }),
  request('package', {
    theme: themeSchema.min(1),
    size: z.number().int().min(PACKAGE_SIZE.min).max(PACKAGE_SIZE.max),
    deck: deckListSchema.optional(),
  }),
  request('optimise', {deck: deckListSchema}),
  request('synergy', {deck: deckListSchema}),
  request('bracket', {deck: deckListSchema, target: bracketSchema}),
  request('budget', {deck: deckListSchema, budget: budgetSchema}),
]);
export type AiRequest = z.infer<typeof aiRequestSchema>;
export type AiKind = AiRequest['kind'];
export type RequestOf<K extends AiKind> = Extract<AiRequest, {kind: K}>;

/** A request as it is sent. The collection's card names go with it, and are kept in no record. */
export const postedRequestSchema = aiRequestSchema.and(
  z.object({owned: z.array(nameSchema).max(MAX_OWNED_NAMES).optional()}),
);
export type PostedRequest = z.infer<typeof postedRequestSchema>;

/** Brackets 1 and 5 are the owner's to declare, which choosing one as a deck's target does. */
export const intentFor = (bracket: number): Deck['intent'] =>
  bracket === 1 ? 'casual' : bracket === 5 ? 'cedh' : 'normal';

/** For sentences that the server writes, which knows no locale. */
export const amountText = (cents: number, currency: Currency) =>
  `${(cents / 100).toFixed(2)} ${currency.toUpperCase()}`;

export function budgetFrom(text: string, currency: Currency): Budget | undefined {
  const cents = typedCents(text);
  return budgetSchema.safeParse({cents, currency}).data;
}
