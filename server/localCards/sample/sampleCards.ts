import type {Card} from '@deckbuilder/core/cards/card';
import {fromScryfall} from '@deckbuilder/core/cards/fromScryfall';
import {frontName} from '@deckbuilder/core/cards/names';
import {seededRandom} from '@deckbuilder/core/shared/random';
import type {ServedCard} from '../cardShelf';
import {type Design, uuidFor} from './design';
import {FEATURED} from './featured';
import {STAPLES} from './staples';

const SETS: Record<string, Partial<ServedCard>> = {
  smp: {set_name: 'Sample Horizons', released_at: '2025-06-01'},
  far: {set_name: 'Far Stars', released_at: '2024-03-01', promo_types: ['universesbeyond']},
  web: {set_name: 'Online Sampler', released_at: '2023-01-01'},
  old: {set_name: 'Elder Samples', released_at: '2018-09-01'},
};
const TWO_SIDED = ['transform', 'modal_dfc', 'reversible_card'];

const random = seededRandom(7);
const setSizes = new Map<string, number>();

function print(design: Design, position: number): ServedCard {
  const {set = 'smp', layout = 'normal', card_faces: faces} = design;
  const number = (setSizes.get(set) ?? 0) + 1;
  setSizes.set(set, number);
  const id = uuidFor(`${design.name}/${set}`);
  const oracle = {oracle_id: uuidFor(frontName(design.name))};
  const isReversible = layout === 'reversible_card';
  const picture = (side: string) => ({
    image_uris: {normal: `https://cards.scryfall.io/normal/${side}/${id[0]}/${id[1]}/${id}.jpg`},
  });
  const sides = faces?.map((face, at) => ({
    ...face,
    ...picture(at === 0 ? 'front' : 'back'),
    ...(isReversible && oracle),
  }));
  const price = 0.1 + 12 * random() ** 5;
  return {
    id,
    ...(!isReversible && oracle),
    set,
    ...SETS[set],
    collector_number: String(number),
    layout,
    lang: 'en',
    rarity: price > 3 ? 'rare' : price > 0.5 ? 'uncommon' : 'common',
    finishes: ['nonfoil', 'foil'],
    games: ['paper', 'arena'],
    digital: false,
    legalities: {commander: 'legal'},
    game_changer: false,
    edhrec_rank: 2 + Math.floor(random() * 9000),
    tcgplayer_id: 1000 + position,
    mtgo_id: 5000 + position,
    cardmarket_id: 9000 + position,
    prices: {
      usd: price.toFixed(2),
      usd_foil: (price * 2.5).toFixed(2),
      eur: (price * 0.9).toFixed(2),
      eur_foil: (price * 2.2).toFixed(2),
    },
    ...design,
    ...(TWO_SIDED.includes(layout) ? {card_faces: sides} : picture('front')),
  };
}

/** Invented cards in Scryfall's shape, for `--demo` and for tests. */
export const SAMPLE_CARDS: ServedCard[] = [...FEATURED, ...STAPLES].map(print);

/** The first printing with this full or front name, or the one in `set`. */
export function sampleRaw(name: string, set?: string): ServedCard {
  const raw = SAMPLE_CARDS.find(
    card => [card.name, frontName(card.name)].includes(name) && (!set || card.set === set),
  );
  if (!raw) throw new Error(`The sample has no card named ${name}.`);
  return raw;
}

export const sampleCard = (name: string, set?: string): Card =>
  fromScryfall(sampleRaw(name, set), Date.now());
