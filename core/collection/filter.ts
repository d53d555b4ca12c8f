import {z} from 'zod';
import {type Card, COLORS} from '../cards/card';
import {CONDITIONS, placeKey} from './entry';
import {type Holding, placeName} from './holdings';

export const FOIL_CHOICES = ['any', 'foil', 'plain'] as const;
export const TYPE_CHOICES = [
  'Creature',
  'Instant',
  'Sorcery',
  'Artifact',
  'Enchantment',
  'Planeswalker',
  'Land',
  'Battle',
] as const;
export const RARITY_CHOICES = ['common', 'uncommon', 'rare', 'mythic'] as const;
/** This choice stands for every higher mana value too. */
export const TOP_MANA_VALUE = 7;

const centsSchema = z.number().int().nonnegative().nullable();

/** An empty list lets everything through; otherwise any one of its items will do. */
export const filterSchema = z.object({
  setCodes: z.array(z.string()).readonly(),
  /** `C` is colourless. */
  colors: z.array(z.enum([...COLORS, 'C'])).readonly(),
  /** Locations and built decks. The empty string is "no location". */
  locations: z.array(z.string()).readonly(),
  /** `foil` covers both foil finishes. */
  foil: z.enum(FOIL_CHOICES),
  types: z.array(z.enum(TYPE_CHOICES)).readonly(),
  manaValues: z.array(z.number()).readonly(),
  rarities: z.array(z.enum(RARITY_CHOICES)).readonly(),
  languages: z.array(z.string()).readonly(),
  conditions: z.array(z.enum(CONDITIONS)).readonly(),
  /** For one copy, in the user's currency. */
  minCents: centsSchema,
  maxCents: centsSchema,
  inNoDeck: z.boolean(),
});
export type HoldingFilter = z.infer<typeof filterSchema>;

export const NO_FILTER: HoldingFilter = {
  setCodes: [],
  colors: [],
  locations: [],
  foil: 'any',
  types: [],
  manaValues: [],
  rarities: [],
  languages: [],
  conditions: [],
  minCents: null,
  maxCents: null,
  inNoDeck: false,
};

const PARTS = filterSchema.keyof().options;

function choicesIn(filter: HoldingFilter, part: keyof HoldingFilter) {
  const chosen = filter[part];
  return Array.isArray(chosen) ? chosen.length : Number(chosen !== NO_FILTER[part]);
}

export const filterCount = (filter: HoldingFilter) =>
  PARTS.reduce((count, part) => count + choicesIn(filter, part), 0);

type Test = (holding: Holding) => boolean;

const ofCard =
  (test: (card: Card) => boolean): Test =>
  ({card}) =>
    card !== undefined && test(card);

function testsOf(filter: HoldingFilter): Record<keyof HoldingFilter, Test> {
  const {colors, minCents, maxCents} = filter;
  const places = filter.locations.map(placeKey);
  const anyType = new RegExp(filter.types.join('|'));
  const rarities: readonly string[] = filter.rarities;
  return {
    setCodes: ({stack}) => filter.setCodes.includes(stack.setCode),
    colors: ofCard(card =>
      card.colors.length === 0
        ? colors.includes('C')
        : card.colors.some(color => colors.includes(color)),
    ),
    locations: holding => places.includes(placeKey(placeName(holding))),
    foil: ({stack}) => (stack.finish === 'plain') === (filter.foil === 'plain'),
    types: ofCard(card => card.faces.some(face => anyType.test(face.typeLine))),
    manaValues: ofCard(card =>
      filter.manaValues.includes(Math.min(TOP_MANA_VALUE, Math.floor(card.manaValue))),
    ),
    rarities: ofCard(card => rarities.includes(card.rarity)),
    languages: ({stack}) => filter.languages.includes(stack.language),
    conditions: ({stack}) => filter.conditions.includes(stack.condition),
    minCents: ({unitPrice}) => unitPrice !== null && unitPrice >= (minCents ?? 0),
    maxCents: ({unitPrice}) => unitPrice !== null && unitPrice <= (maxCents ?? Infinity),
    inNoDeck: ({deckName}) => deckName === undefined,
  };
}

/** Keeps the order. */
export function filterHoldings(holdings: readonly Holding[], filter: HoldingFilter) {
  const tests = testsOf(filter);
  return PARTS.filter(part => choicesIn(filter, part) > 0).reduce(
    (kept, part) => kept.filter(tests[part]),
    holdings,
  );
}
