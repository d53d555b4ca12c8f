import type {Card, Color} from '../../cards/card';
import {BASIC_LANDS, sourcesOf} from '../../deckRules/manaSources';
import {Refusal} from '../../shared/refusal';
import type {CardPool, PoolCard} from './cardPool';

/** How many lands of each use a deck of 0 to 5 colours takes. The rest are basic. */
const LAND_QUOTAS = {fixing: [0, 0, 12, 18, 22, 24], utility: [18, 7, 4, 3, 2, 2]};
export type LandUse = keyof typeof LAND_QUOTAS;

export const landQuotasFor = (colors: readonly Color[]): Record<LandUse, number> => ({
  fixing: LAND_QUOTAS.fixing[colors.length] ?? 0,
  utility: LAND_QUOTAS.utility[colors.length] ?? 0,
});

/** Undefined for a land that a basic one would beat, such as a fetch land of other colours. */
export type LandClassifier = (land: Card) => LandUse | undefined;

export function basicNamed(pool: CardPool, name: string): PoolCard {
  const entry = pool.named(name);
  if (!entry) throw new Refusal('aiCardData', `The card data has no ${name}.`);
  return entry;
}

export function landClassifier(pool: CardPool, colors: readonly Color[]): LandClassifier {
  const basics = colors.map(color => basicNamed(pool, BASIC_LANDS[color]).card);
  return land => {
    const [source] = sourcesOf([land, ...basics].map(card => ({card, qty: 1, isCommander: false})));
    const kinds = source?.kinds ?? [];
    const own = kinds.filter(kind => kind === 'C' || colors.includes(kind));
    if (own.filter(kind => kind !== 'C').length > 1) return 'fixing';
    const isOnlyFixing = kinds.length > 2 || /search your library/i.test(land.faces[0].oracleText);
    return own.length > 0 && !isOnlyFixing ? 'utility' : undefined;
  };
}
