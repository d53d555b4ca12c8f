import {type Card, FINISHES, hasType, isLand} from '../../cards/card';
import {rulesText} from '../../cards/rulesText';
import {isInPublishedCombo} from '../combos/published';
import {hasRole} from '../roles';
import {traitsOf} from './traits';

const UNRANKED = 25_000;
/** Above this a price says more about the printing than about the card. */
const MAX_CENTS = 6_000;

function dearness({prices}: Card): number | undefined {
  let cheapest = Infinity;
  for (const finish of FINISHES)
    cheapest = Math.min(cheapest, prices.usd[finish] ?? prices.eur[finish] ?? Infinity);
  return cheapest < Infinity ? Math.log1p(Math.min(cheapest, MAX_CENTS) / 100) : undefined;
}

/** The salt model's inputs by name. An absent one is 0. */
export function saltFeatures(card: Card): Record<string, number> {
  const traits = traitsOf(card);
  const text = rulesText(card);
  const known = dearness(card);
  const price = known ?? 0;
  const fame = Math.max(0, Math.log(UNRANKED / ((card.edhrecRank ?? UNRANKED) + 30)));
  const land = Number(isLand(card));
  const creature = Number(hasType(card, 'Creature'));
  const artifact = Number(hasType(card, 'Artifact'));
  const legend = creature * Number(hasType(card, 'Legendary'));
  const size = Math.min(card.manaValue, 10) / 4;
  const comboPiece = Number(isInPublishedCombo(card));
  const drawsForYou = Number(hasRole(card, 'draw'));
  const features: Record<string, number> = {
    base: 1,
    price,
    priceRoot: Math.sqrt(price),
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
    creature,
    creatureByPrice: creature * price,
    sizeByPrice: size * price,
    sizeByFame: size * fame,
    artifact,
    eldrazi: Number(hasType(card, 'Eldrazi')),
    blue: Number(card.colors.includes('U')),
    manaValue: size,
    huge: Number(card.manaValue >= 7),
    wordiness: Math.min(text.length, 500) / 250,
    makesTokens: Number(text.includes('create ')),
    draws: drawsForYou,
    drawsByPrice: drawsForYou * price,
    restricts: Number(hasRole(card, 'stax')),
    forbidsByPrice: text.includes("can't") ? price : 0,
    touchesTheirsByFame: text.includes('their') ? fame : 0,
    touchesAll: Number(text.includes(' all ')),
    touchesPermanents: Number(text.includes('permanent')),
    phasesOut: Number(text.includes('phases out') || text.includes('phase out')),
    instant: Number(hasType(card, 'Instant')),
    enchantment: Number(hasType(card, 'Enchantment')),
    freeArtifact: card.manaValue === 0 && !land ? artifact * price : 0,
    annoyances: Math.min(traits.length, 3),
    crossover: Number(card.isUniversesBeyond),
    gameChanger: Number(card.gameChanger),
    comboPiece,
    comboPieceByFame: comboPiece * fame,
    annoysByPrice: traits.length > 0 ? price : 0,
    annoysByFame: traits.length > 0 ? fame : 0,
  };
  for (const name of traits) features[name] = 1;
  return features;
}
