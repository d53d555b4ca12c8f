import {z} from 'zod';
import {CURRENCIES, type Currency} from '../cards/card';
import {toCents} from '../cards/money';
import {MAX_DECK_COPIES, MAX_DECK_ROWS, MAX_THEME_LENGTH} from '../deckRules/deck';
import {idSchema} from '../shared/record';

export const PACKAGE_SIZE = {min: 5, max: 30};
const MAX_BUDGET_CENTS = 100_000_000;

export const ANALYSIS_KINDS = ['optimise', 'synergy', 'bracket', 'budget'] as const;
export type AnalysisKind = (typeof ANALYSIS_KINDS)[number];

const nameSchema = z.string().trim().min(1).max(300);
const themeSchema = z.string().trim().max(MAX_THEME_LENGTH);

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
    budget: budgetSchema.optional(),
  }),
  request('package', {
    theme: themeSchema.min(1),
    size: z.number().int().min(PACKAGE_SIZE.min).max(PACKAGE_SIZE.max),
    deck: deckListSchema.optional(),
  }),
  request('optimise', {deck: deckListSchema}),
  request('synergy', {deck: deckListSchema}),
  request('bracket', {deck: deckListSchema, target: z.number().int().min(1).max(5)}),
  request('budget', {deck: deckListSchema, budget: budgetSchema}),
]);
export type AiRequest = z.infer<typeof aiRequestSchema>;
export type AiKind = AiRequest['kind'];
export type RequestOf<K extends AiKind> = Extract<AiRequest, {kind: K}>;

/** An amount as people type it: "50", "$49.99" or "49,99". Undefined for anything less clear. */
export function budgetFrom(text: string, currency: Currency): Budget | undefined {
  const amount = /^[$€]? ?(\d+(?:[.,]\d{1,2})?) ?[$€]?$/.exec(text.trim())?.[1];
  const cents = amount && toCents(amount.replace(',', '.'));
  return budgetSchema.safeParse({cents, currency}).data;
}
