import {
  type ComboRow,
  MAX_SALT,
  paceOf,
  ratingKey,
  type SaltRow,
} from '@deckbuilder/core/scoring/ratings/ratings';
import {z} from 'zod';
import {firstProblem} from '../http/apiError';

/** Three times the cards that exist, and many times the two-card combos that are known. */
const MAX_SALT_ROWS = 100_000;
const MAX_COMBO_ROWS = 50_000;
const MAX_LINE_LENGTH = 300;

const nameSchema = z.string().trim().min(1, 'It has no name.').max(300);

/** Commander Spellbook's bracket tags. `B` marks a combo with a banned card. */
const tagSchema = z.enum(['R', 'S', 'P', 'O', 'C', 'E', 'B', 'PA']);
const PACE_ORDER: ComboRow['pace'][] = ['minor', 'late', 'early'];

/** A variant in Commander Spellbook's own export. */
const variantSchema = z.object({
  uses: z.array(
    z.object({card: z.object({name: nameSchema}), mustBeCommander: z.boolean().optional()}),
  ),
  requires: z.array(z.unknown()).default([]),
  produces: z.array(z.object({feature: z.object({name: z.string()})})),
  bracketTag: tagSchema,
});

const flatSchema = z.object({
  cards: z.array(nameSchema).min(1),
  produces: z.array(z.string()),
  bracket_tag: tagSchema,
  must_be_commander: z.array(nameSchema).nullish(),
});

const mtgjsonCardSchema = z.object({name: z.string(), edhrecSaltiness: z.number().nullish()});

function check<T>(schema: z.ZodType<T>, value: unknown, what: string): T {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  throw new Error(`not ${what}. ${firstProblem(parsed.error)}`);
}

export interface TaggedCombo {
  row: ComboRow;
  tag: string;
}

/** The rows of the files read so far. Each `add` throws with the cause if its input is bad. */
export class GatheredRatings {
  private readonly saltByKey = new Map<string, number>();
  private readonly combosByKey = new Map<string, TaggedCombo>();
  /** How many ratings and two-card combos were read, repeats included. */
  taken = 0;

  get salt(): SaltRow[] {
    return [...this.saltByKey];
  }

  get combos(): ComboRow[] {
    return this.taggedCombos.map(({row}) => row);
  }

  get taggedCombos(): TaggedCombo[] {
    return [...this.combosByKey.values()];
  }

  /** A card stands once for each printing and face in MTGJSON, so a repeat is no fault. */
  addSalt(name: string, salt: number) {
    const key = ratingKey(check(nameSchema, name, 'a card'));
    if (!(salt >= 0 && salt <= MAX_SALT)) {
      throw new Error(`the salt of ${name} is ${salt}, outside 0 to ${MAX_SALT}.`);
    }
    this.saltByKey.set(key, Math.max(salt, this.saltByKey.get(key) ?? 0));
    this.count(this.saltByKey, MAX_SALT_ROWS, 'rated cards');
  }

  addMtgjsonCard(value: unknown) {
    const {name, edhrecSaltiness} = check(mtgjsonCardSchema, value, 'an MTGJSON card');
    if (typeof edhrecSaltiness === 'number') this.addSalt(name, edhrecSaltiness);
  }

  addVariant(value: unknown) {
    const {uses, requires, produces, bracketTag} = check(
      variantSchema,
      value,
      'a Commander Spellbook variant',
    );
    // A required template stands for a further card.
    if (requires.length > 0) return;
    this.addCombo({
      cards: uses.map(use => use.card.name),
      produces: produces.map(result => result.feature.name),
      bracket_tag: bracketTag,
      must_be_commander: uses.filter(use => use.mustBeCommander).map(use => use.card.name),
    });
  }

  addComboLine(value: unknown) {
    if (value instanceof Object && 'uses' in value) this.addVariant(value);
    else this.addCombo(check(flatSchema, value, 'a combo'));
  }

  private addCombo({cards, produces, bracket_tag, must_be_commander}: z.infer<typeof flatSchema>) {
    const [first, second, third] = cards;
    if (!first || !second || third) return;
    const commanders = cards.filter(name => must_be_commander?.includes(name));
    const row: ComboRow = {
      cards: [first, second],
      does: produces.join(', ').slice(0, MAX_LINE_LENGTH),
      pace: paceOf(bracket_tag),
      ...(commanders.length > 0 && {commanders}),
    };
    const key = cards.map(ratingKey).sort().join('+');
    const rival = this.combosByKey.get(key)?.row;
    if (!rival || PACE_ORDER.indexOf(row.pace) > PACE_ORDER.indexOf(rival.pace))
      this.combosByKey.set(key, {row, tag: bracket_tag});
    this.count(this.combosByKey, MAX_COMBO_ROWS, 'two-card combos');
  }

  private count(rows: ReadonlyMap<string, unknown>, limit: number, what: string) {
    this.taken++;
    if (rows.size > limit) throw new Error(`more than ${limit} ${what}.`);
  }
}
