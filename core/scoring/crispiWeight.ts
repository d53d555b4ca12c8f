import {sumBy} from 'es-toolkit/math';
import {type Card, hasType, isBasicLand, isLand} from '../cards/card';
import {perCard} from '../cards/perCard';
import {hasRole, type Role} from './roles';
import {drawsOutright, drawsRepeatedly, searchTarget} from './roles/cardFlow';
import {entersTapped, isFree, manaGain} from './roles/mana';

export const AXES = ['consistency', 'resilience', 'interaction', 'speed'] as const;
export type Axis = (typeof AXES)[number];
export type CrispiParts = Record<Axis, number>;

/** What a job is worth at each mana value, against two mana. It never rises with the cost. */
const EFFICIENCY = [1.6, 1.25, 1, 0.7, 0.5, 0.35];
const DEAREST_EFFICIENCY = 0.25;
const FREE_EFFICIENCY = 2.4;

/** Text cannot show why these cards dominate games, so the official list adds to it. */
export const GAME_CHANGER_POINTS = 40;

const LAND_SEARCH = /\b(?:(?<!non)lands?|plains|island|swamp|mountain|forest|gate|desert)\b/;
const ANY_CARD = /^(?:a|two|three|up to \w+) cards?\b(?! named| with)/;

function tutorPoints(card: Card): number {
  const target = searchTarget(card);
  if (target === null) return 0;
  if (ANY_CARD.test(target)) return 6;
  return LAND_SEARCH.test(target) || target.includes('named') ? 0.5 : 4;
}

function drawPoints(card: Card): number {
  if (drawsRepeatedly(card)) return 2.5;
  return drawsOutright(card) || hasRole(card, 'selection') ? 1 : 0;
}

/** Mana that pays for the card on the turn it is played is worth far more than ordinary ramp. */
const rampPoints = (card: Card) =>
  hasRole(card, 'ramp') ? (manaGain(card) > card.manaValue ? 3 : 1) : 0;

const efficiencyOf = (card: Card) =>
  isFree(card) ? FREE_EFFICIENCY : (EFFICIENCY[Math.ceil(card.manaValue)] ?? DEAREST_EFFICIENCY);

function spellParts(card: Card): CrispiParts {
  const worth = (role: Role, points: number) => (hasRole(card, role) ? points : 0);
  const isInstant = hasType(card, 'Instant') || card.keywords.includes('Flash');
  const isThreat = hasType(card, 'Creature') || hasType(card, 'Planeswalker');
  const efficiency = efficiencyOf(card);
  const best = (...points: number[]) => efficiency * Math.max(...points);
  return {
    consistency: best(tutorPoints(card), drawPoints(card)),
    resilience: best(
      worth('win-condition', 5),
      worth('protection', 3),
      worth('counterspell', 2.5),
      worth('recursion', 2.5),
      isThreat ? 1 : 0,
    ),
    interaction: best(
      worth('sweeper', 5),
      worth('counterspell', 4),
      worth('stax', 4),
      worth('mass-land-denial', 4),
      worth('removal', isInstant ? 3 : 2),
      worth('graveyard-hate', 1),
    ),
    // Every cheap spell speeds the deck up, whatever it does.
    speed:
      best(rampPoints(card), worth('extra-turn', 6), worth('cost-reducer', 0.5)) +
      0.4 * efficiency ** 2,
  };
}

function landParts(card: Card): CrispiParts {
  const isSmooth = !isBasicLand(card) && !entersTapped(card);
  return {
    consistency: isSmooth ? 0.5 : 0.2,
    resilience: 0,
    interaction: hasRole(card, 'removal') ? 1.5 : 0,
    speed: isSmooth && manaGain(card) > 0 ? 1 : 0,
  };
}

export const byAxis = <T>(valueOf: (axis: Axis) => T) =>
  Object.fromEntries(AXES.map(axis => [axis, valueOf(axis)])) as Record<Axis, T>;

const totalOf = (parts: CrispiParts) => sumBy(AXES, axis => parts[axis]);

/** What one copy of a card adds to each axis. A Game Changer's bonus goes where its points are. */
export const crispiPartsOf = perCard((card: Card): CrispiParts => {
  const parts = isLand(card) ? landParts(card) : spellParts(card);
  if (!card.gameChanger) return parts;
  return byAxis(axis => parts[axis] * (1 + GAME_CHANGER_POINTS / totalOf(parts)));
});

export const crispiWeightOf = perCard((card: Card) => totalOf(crispiPartsOf(card)));
