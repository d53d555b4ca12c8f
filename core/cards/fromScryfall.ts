import {type Card, type CardFace, type Color, COLORS, type Finish, type Legality} from './card';
import {toCents} from './money';

interface RawFace {
  name: string;
  oracle_id?: string;
  flavor_name?: string;
  printed_name?: string;
  mana_cost?: string;
  cmc?: number;
  type_line?: string;
  oracle_text?: string;
  power?: string;
  toughness?: string;
  loyalty?: string;
  artist?: string;
  colors?: Color[];
  image_uris?: {normal?: string};
}

/** The fields of Scryfall's card object that the app reads. An absent field means unknown. */
export interface RawCard extends RawFace {
  id: string;
  layout?: string;
  set: string;
  set_name?: string;
  collector_number: string;
  released_at?: string;
  rarity?: string;
  lang?: string;
  color_identity?: Color[];
  keywords?: string[];
  card_faces?: RawFace[];
  prices?: Record<string, string | null | undefined>;
  finishes?: string[];
  legalities?: {commander?: string};
  game_changer?: boolean;
  promo_types?: string[];
  security_stamp?: string;
  digital?: boolean;
  games?: string[];
  edhrec_rank?: number;
  frame?: string;
  frame_effects?: string[];
  border_color?: string;
  set_type?: string;
  oversized?: boolean;
  mtgo_id?: number;
  mtgo_foil_id?: number;
  tcgplayer_id?: number;
  cardmarket_id?: number;
}

const LEGALITIES: Record<string, Legality> = {
  legal: 'legal',
  banned: 'banned',
  not_legal: 'notLegal',
};
const FINISH_NAMES: Record<string, Finish> = {nonfoil: 'plain', foil: 'foil', etched: 'etched'};

const faceOf = (raw: RawFace): CardFace => ({
  name: raw.name,
  manaCost: raw.mana_cost ?? '',
  typeLine: raw.type_line ?? '',
  oracleText: raw.oracle_text ?? '',
  power: raw.power,
  toughness: raw.toughness,
  loyalty: raw.loyalty,
});

/** For data without `colors`. Both halves of a split card count, and otherwise only the front. */
function colorsOfCost(raw: RawCard, front: RawFace): Color[] {
  if (raw.keywords?.includes('Devoid')) return [];
  const faces = (raw.layout === 'split' && raw.card_faces) || [front];
  return COLORS.filter(color => faces.some(face => face.mana_cost?.includes(color)));
}

function pricesIn({prices = {}}: RawCard, currency: string) {
  const cents = (decimal?: string | null) => (decimal ? toCents(decimal) : undefined);
  return {
    plain: cents(prices[currency]),
    foil: cents(prices[`${currency}_foil`]),
    etched: cents(prices[`${currency}_etched`]),
  };
}

/** The one place that knows where Scryfall puts things for each layout. */
export function fromScryfall(raw: RawCard, fetchedAt: number): Card {
  const [front = raw, ...rest] = raw.card_faces ?? [];
  // A reversible card prints one card on both sides, and must count as that card.
  const repeatsFront = raw.layout === 'reversible_card' && rest.at(-1)?.name === front.name;
  const otherFaces = repeatsFront ? rest.slice(0, -1) : rest;
  const otherNames = [raw, ...(raw.card_faces ?? [])]
    .flatMap(part => [part.flavor_name, part.printed_name])
    .filter(name => name !== undefined);
  return {
    scryfallId: raw.id,
    oracleId: raw.oracle_id ?? front.oracle_id ?? raw.id,
    name: raw.name,
    otherNames: otherNames.length > 0 ? [...new Set(otherNames)] : undefined,
    setCode: raw.set.toLowerCase(),
    setName: raw.set_name ?? raw.set.toUpperCase(),
    collectorNumber: raw.collector_number,
    releasedAt: raw.released_at ?? '',
    rarity: raw.rarity ?? '',
    language: raw.lang ?? 'en',
    layout: raw.layout ?? 'normal',
    manaValue: raw.cmc ?? front.cmc ?? 0,
    colors: raw.colors ?? front.colors ?? colorsOfCost(raw, front),
    colorIdentity: raw.color_identity ?? [],
    keywords: raw.keywords ?? [],
    faces: [faceOf(front), ...otherFaces.map(faceOf)],
    imageUrl: raw.image_uris?.normal ?? front.image_uris?.normal,
    backImageUrl: raw.image_uris ? undefined : rest.at(-1)?.image_uris?.normal,
    prices: {usd: pricesIn(raw, 'usd'), eur: pricesIn(raw, 'eur')},
    finishes: (raw.finishes ?? []).flatMap(finish => FINISH_NAMES[finish] ?? []),
    legality: LEGALITIES[raw.legalities?.commander ?? ''] ?? 'unknown',
    gameChanger: raw.game_changer ?? false,
    isUniversesBeyond:
      raw.security_stamp === 'triangle' || (raw.promo_types?.includes('universesbeyond') ?? false),
    digital: raw.digital ?? false,
    onArena: raw.games?.includes('arena'),
    edhrecRank: raw.edhrec_rank,
    artist: raw.artist ?? front.artist,
    promoTypes: raw.promo_types,
    frame: raw.frame,
    frameEffects: raw.frame_effects,
    borderColor: raw.border_color,
    setType: raw.set_type,
    oversized: raw.oversized || undefined,
    mtgoId: raw.mtgo_id,
    mtgoFoilId: raw.mtgo_foil_id,
    tcgplayerId: raw.tcgplayer_id,
    cardmarketId: raw.cardmarket_id,
    fetchedAt,
  };
}
