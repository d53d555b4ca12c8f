import {type Card, FINISHES, hasType, isLand} from '../../cards/card';
import {partsOf} from '../combos/parts';
import {rulesText} from '../rulesText';
import {traitsOf} from './traits';

const UNRANKED = 25_000;
/** Above this a price says more about the printing than about the card. */
const MAX_CENTS = 6_000;

function dearness({prices}: Card): number | undefined {
  const known = FINISHES.flatMap(finish => prices.usd[finish] ?? prices.eur[finish] ?? []);
  return known.length > 0 ? Math.log1p(Math.min(...known, MAX_CENTS) / 100) : undefined;
}

/** The salt model's inputs by name. An absent one is 0. */
export function saltFeatures(card: Card): Record<string, number> {
  const traits = traitsOf(card);
  const known = dearness(card);
  const price = known ?? 0;
  const fame = Math.max(0, Math.log(UNRANKED / ((card.edhrecRank ?? UNRANKED) + 30)));
  const land = Number(isLand(card));
  const legend = Number(hasType(card, 'Legendary') && hasType(card, 'Creature'));
  const features: Record<string, number> = {
    base: 1,
    price,
    priceSquared: price ** 2 / 4,
    fame,
    fameSquared: fame ** 2 / 4,
    priceByFame: (price * fame) / 4,
    unpriced: Number(known === undefined),
    unpricedByFame: known === undefined ? fame : 0,
    land,
    landByPrice: land * price,
    landByFame: land * fame,
    legend,
    legendByPrice: legend * price,
    legendByFame: legend * fame,
    legendByColors: legend * card.colorIdentity.length,
    planeswalker: Number(hasType(card, 'Planeswalker')),
    creature: Number(hasType(card, 'Creature')),
    creatureByPrice: Number(hasType(card, 'Creature')) * price,
    sizeByPrice: (Math.min(card.manaValue, 10) / 4) * price,
    artifact: Number(hasType(card, 'Artifact')),
    eldrazi: Number(hasType(card, 'Eldrazi')),
    blue: Number(card.colors.includes('U')),
    manaValue: Math.min(card.manaValue, 10) / 4,
    huge: Number(card.manaValue >= 7),
    wordiness: Math.min(rulesText(card).length, 500) / 250,
    makesTokens: Number(rulesText(card).includes('create ')),
    draws: Number(rulesText(card).includes('draw ')),
    instant: Number(hasType(card, 'Instant')),
    enchantment: Number(hasType(card, 'Enchantment')),
    freeArtifact: Number(hasType(card, 'Artifact') && card.manaValue === 0 && !land) * price,
    annoyances: Math.min(traits.length, 3),
    crossover: Number(card.isUniversesBeyond),
    gameChanger: Number(card.gameChanger),
    comboPiece: Number(partsOf(card).length > 0),
    annoysByPrice: traits.length > 0 ? price : 0,
    annoysByFame: traits.length > 0 ? fame : 0,
  };
  for (const name of traits) features[name] = 1;
  return features;
}
