import {type Card, FINISHES, hasType, isLand} from '../../cards/card';
import {partsOf} from '../combos/parts';
import {rulesText} from '../rulesText';
import {traitsOf} from './traits';

const UNRANKED = 25_000;
const USUAL_CENTS = 30;
/** Above this a price says more about the printing than about the card. */
const MAX_CENTS = 6_000;

function dearness({prices}: Card): number {
  const known = FINISHES.flatMap(finish => prices.usd[finish] ?? prices.eur[finish] ?? []);
  const cents = known.length > 0 ? Math.min(...known, MAX_CENTS) : USUAL_CENTS;
  return Math.log1p(cents / 100);
}

/** The salt model's inputs by name. An absent one is 0. */
export function saltFeatures(card: Card): Record<string, number> {
  const traits = traitsOf(card);
  const price = dearness(card);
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
    land,
    landByPrice: land * price,
    landByFame: land * fame,
    legend,
    legendByPrice: legend * price,
    legendByFame: legend * fame,
    legendByColors: legend * card.colorIdentity.length,
    planeswalker: Number(hasType(card, 'Planeswalker')),
    creature: Number(hasType(card, 'Creature')),
    artifact: Number(hasType(card, 'Artifact')),
    eldrazi: Number(hasType(card, 'Eldrazi')),
    blue: Number(card.colors.includes('U')),
    manaValue: Math.min(card.manaValue, 10) / 4,
    huge: Number(card.manaValue >= 7),
    wordiness: Math.min(rulesText(card).length, 500) / 250,
    crossover: Number(card.isUniversesBeyond),
    gameChanger: Number(card.gameChanger),
    comboPiece: Number(partsOf(card).length > 0),
    annoysByPrice: traits.length > 0 ? price : 0,
    annoysByFame: traits.length > 0 ? fame : 0,
  };
  for (const name of traits) features[name] = 1;
  return features;
}
