import {maxBy} from 'es-toolkit/array';
import {type Card, hasType, isBasicLand, isLand} from '../cards/card';
import {perCard} from '../cards/perCard';
import {cardKey, namesIn, ratingKey} from './ratings/ratings';
import {hasRole, type Role} from './roles';
import {drawsOutright, drawsRepeatedly, searchTarget} from './roles/cardFlow';
import {entersTapped, isFree, manaGain} from './roles/mana';

export const AXES = ['consistency', 'resilience', 'interaction', 'speed'] as const;
export type Axis = (typeof AXES)[number];

/** Every reason for which a card earns points: the axis, and the points at two mana. */
export const JOBS = {
  tutor: ['consistency', 6],
  narrowTutor: ['consistency', 4],
  drawEngine: ['consistency', 2.5],
  graveyardTutor: ['consistency', 2],
  theme: ['consistency', 1.5],
  draw: ['consistency', 1],
  landSearch: ['consistency', 0.5],
  untappedLand: ['consistency', 0.5],
  land: ['consistency', 0.2],
  protection: ['resilience', 3],
  recursion: ['resilience', 2.5],
  backup: ['resilience', 2.5],
  threat: ['resilience', 2.5],
  body: ['resilience', 1],
  sweeper: ['interaction', 5],
  counterspell: ['interaction', 4],
  stax: ['interaction', 4],
  landDenial: ['interaction', 4],
  instantRemoval: ['interaction', 3],
  removal: ['interaction', 2],
  graveyardHate: ['interaction', 1],
  earlyCombo: ['speed', 6],
  extraTurn: ['speed', 6],
  win: ['speed', 5],
  combo: ['speed', 3],
  fastMana: ['speed', 3],
  ramp: ['speed', 1],
  costReducer: ['speed', 0.5],
  cheap: ['speed', 0.4],
} as const satisfies Record<string, readonly [Axis, number]>;
export type Job = keyof typeof JOBS;

export interface JobPoints {
  job: Job;
  axis: Axis;
  points: number;
}

export const earning = (job: Job, factor = 1): JobPoints => ({
  job,
  axis: JOBS[job][0],
  points: JOBS[job][1] * factor,
});

/** What a job is worth at each mana value, against two mana. It never rises with the cost. */
const EFFICIENCY = [1.6, 1.25, 1, 0.7, 0.5, 0.35];
const DEAREST_EFFICIENCY = 0.25;
const FREE_EFFICIENCY = 2.4;
const USUAL_X = 2;
const SUSPENDED_COST = 4;
/** A land's other uses cost mana, a card or the land itself. */
const LAND_EFFICIENCY = 0.6;

/** Text cannot show why these cards dominate games, so the official list adds to their main job. */
export const GAME_CHANGER_POINTS = 40;

/** The main job of much-played cards whose text hides it or puts another first. Model-labelled. */
const NAMED: [Job, string][] = [
  ['drawEngine', "Ad Nauseam; Bolas's Citadel; Necropotence; Panoptic Mirror; The One Ring"],
  ['win', 'Biorhythm; Craterhoof Behemoth'],
  ['stax', 'Braids, Cabal Minion; Humility; The Tabernacle at Pendrell Vale'],
  ['protection', 'Cavern of Souls; Glacial Chasm'],
  ['threat', 'Field of the Dead; Tergrid, God of Fright'],
  ['fastMana', "Ancient Tomb; Gaea's Cradle; Jeska's Will; Mishra's Workshop; Serra's Sanctum"],
  ['ramp', 'Nykthos, Shrine to Nyx'],
];
const NAMED_JOBS = new Map(
  NAMED.flatMap(([job, names]) => namesIn(names).map(name => [ratingKey(name), job] as const)),
);

const LAND_SEARCH = /\b(?:(?<!non)lands?|plains|island|swamp|mountain|forest|gate|desert)\b/;
const ANY_CARD = /^(?:a|two|three|up to \w+) (?:other )?cards?\b(?! named| with (?!different))/;

function searchJob(card: Card): Job | false {
  const target = searchTarget(card);
  if (target === null || target.includes('named')) return false;
  if (/^[^,]*, put \w+(?: cards?)? into your graveyard/.test(target)) return 'graveyardTutor';
  if (ANY_CARD.test(target)) return 'tutor';
  return LAND_SEARCH.test(target) ? 'landSearch' : 'narrowTutor';
}

/** Mana value leaves out X and multikicker, and the wait for a spell that can only be suspended. */
function likelyCost({manaValue, keywords, faces: [{manaCost}]}: Card): number {
  if (manaCost === '' && keywords.includes('Suspend')) return SUSPENDED_COST;
  return manaValue + (manaCost.includes('X') || keywords.includes('Multikicker') ? USUAL_X : 0);
}

const ROLE_JOBS: [Role, Job][] = [
  ['selection', 'draw'],
  ['protection', 'protection'],
  ['recursion', 'recursion'],
  ['counterspell', 'counterspell'],
  ['counterspell', 'backup'],
  ['sweeper', 'sweeper'],
  ['stax', 'stax'],
  ['mass-land-denial', 'landDenial'],
  ['graveyard-hate', 'graveyardHate'],
  ['win-condition', 'win'],
  ['extra-turn', 'extraTurn'],
  ['cost-reducer', 'costReducer'],
];

function spellJobs(card: Card): (Job | false)[] {
  const isInstant = hasType(card, 'Instant') || card.keywords.includes('Flash');
  return [
    ...ROLE_JOBS.map(([role, job]) => hasRole(card, role) && job),
    searchJob(card),
    drawsRepeatedly(card) ? 'drawEngine' : drawsOutright(card) && 'draw',
    hasRole(card, 'removal') && (isInstant ? 'instantRemoval' : 'removal'),
    // Mana that pays for the card on the turn it is played is worth far more than ordinary ramp.
    hasRole(card, 'ramp') && (manaGain(card) > likelyCost(card) ? 'fastMana' : 'ramp'),
    (hasType(card, 'Creature') || hasType(card, 'Planeswalker')) && 'body',
  ];
}

const landJobs = (card: Card): (Job | false)[] => [
  hasRole(card, 'removal') && 'removal',
  hasRole(card, 'graveyard-hate') && 'graveyardHate',
  manaGain(card) > 0 && !entersTapped(card) && 'ramp',
];

const efficiencyOf = (card: Card) =>
  isFree(card) ? FREE_EFFICIENCY : (EFFICIENCY[Math.ceil(likelyCost(card))] ?? DEAREST_EFFICIENCY);

/** What one copy of a card does by itself, its main job first: its best job on each axis. */
export const jobsOf = perCard((card: Card): JobPoints[] => {
  const named = NAMED_JOBS.get(cardKey(card));
  const efficiency = isLand(card) ? LAND_EFFICIENCY : efficiencyOf(card);
  const found = [named, ...(isLand(card) ? landJobs(card) : spellJobs(card))]
    .filter(job => typeof job === 'string')
    .map(job => earning(job, efficiency));
  const importance = ({job, points}: JobPoints) =>
    job === named ? Infinity : job === 'body' ? 0 : points;
  const jobs = AXES.flatMap(
    axis =>
      maxBy(
        found.filter(earned => earned.axis === axis),
        importance,
      ) ?? [],
  ).sort((a, b) => importance(b) - importance(a));
  // Every cheap spell speeds the deck up, whatever it does.
  if (!isLand(card)) jobs.push(earning('cheap', efficiency ** 2));
  else jobs.push(earning(isBasicLand(card) || entersTapped(card) ? 'land' : 'untappedLand'));
  return jobs.map((earned, at) =>
    at === 0 && card.gameChanger
      ? {...earned, points: earned.points + GAME_CHANGER_POINTS}
      : earned,
  );
});
