import type {Card, CardFace} from '../cards/card';

export const PICTURE_HOST = 'https://cards.scryfall.io';

/** JSON has no undefined in an array. */
type Packed<T extends unknown[]> = {
  [K in keyof T]: Exclude<T[K], undefined> | (undefined extends T[K] ? null : never);
};

const packFace = (face: CardFace) =>
  [
    face.name,
    face.manaCost,
    face.typeLine,
    face.oracleText,
    face.power,
    face.toughness,
    face.loyalty,
  ] as const;
type PackedFace = Packed<[...ReturnType<typeof packFace>]>;

const unpackFace = (face: PackedFace): CardFace => ({
  name: face[0],
  manaCost: face[1],
  typeLine: face[2],
  oracleText: face[3],
  power: face[4] ?? undefined,
  toughness: face[5] ?? undefined,
  loyalty: face[6] ?? undefined,
});

/** What is the same for each printing of a card, but for a few exceptions. */
export const packText = (card: Card) =>
  [
    card.name,
    card.layout,
    card.manaValue,
    card.colors,
    card.colorIdentity,
    card.keywords,
    card.legality,
    card.gameChanger,
    card.faces.map(packFace),
  ] as const;

export function unpackText(oracleId: string, text: ReturnType<typeof packText>) {
  return {
    oracleId,
    name: text[0],
    layout: text[1],
    manaValue: text[2],
    colors: text[3],
    colorIdentity: text[4],
    keywords: text[5],
    legality: text[6],
    gameChanger: text[7],
    faces: (text[8] as unknown as PackedFace[]).map(unpackFace) as Card['faces'],
  };
}
export type Text = ReturnType<typeof unpackText>;

/** What many printings of a set have in common. */
export const packStyle = (card: Card) =>
  [
    card.setCode,
    card.setName,
    card.setType,
    card.releasedAt,
    card.rarity,
    card.language,
    card.finishes,
    card.isUniversesBeyond,
    card.digital,
    card.onArena,
    card.promoTypes,
    card.frame,
    card.frameEffects,
    card.borderColor,
    card.oversized,
  ] as const;
export type Style = Packed<[...ReturnType<typeof packStyle>]>;

const picturePath = (id: string, side: string) => `/normal/${side}/${id[0]}/${id[1]}/${id}.jpg`;

/** Nearly every address follows from the id, so only its version number is kept. */
function packPicture(url: string | undefined, id: string, side: string) {
  const usual = PICTURE_HOST + picturePath(id, side);
  if (url === usual) return 0;
  const version = Number(url?.slice(usual.length + 1));
  return version > 0 && url === `${usual}?${version}` ? version : url;
}

function unpackPicture(packed: string | number | null, id: string, side: string, host: string) {
  if (typeof packed !== 'number') return packed?.replace(PICTURE_HOST, host);
  return `${host}${picturePath(id, side)}${packed ? `?${packed}` : ''}`;
}

export const packDetail = (card: Card) =>
  [
    card.collectorNumber,
    card.artist,
    packPicture(card.imageUrl, card.scryfallId, 'front'),
    packPicture(card.backImageUrl, card.scryfallId, 'back'),
  ] as const;

/** Where a printing departs from its card: a flavour name, say, or a gold border's legality. */
export type Exceptions = {otherNames?: string[]; text?: ReturnType<typeof packText>};

type Cents = number | null;
type Id = number | null;

/** The columns of `details` and of `prices`, and the card's rank. */
export type PrintingRow = [
  scryfallId: string,
  style: number,
  mtgoId: Id,
  mtgoFoilId: Id,
  tcgplayerId: Id,
  cardmarketId: Id,
  detail: Packed<[...ReturnType<typeof packDetail>]>,
  exceptions: Exceptions | null,
  usd: Cents,
  usdFoil: Cents,
  usdEtched: Cents,
  eur: Cents,
  eurFoil: Cents,
  eurEtched: Cents,
  edhrecRank: number | null,
  ...more: unknown[],
];

export interface Origin {
  fetchedAt: number;
  pictureHost: string;
}

/** Written out field by field, which without a JIT is several times faster than spreading. */
export function unpackCard(row: PrintingRow, usual: Text, style: Style, origin: Origin): Card {
  const id = row[0];
  const detail = row[6];
  const text = row[7]?.text ? unpackText(usual.oracleId, row[7].text) : usual;
  return {
    scryfallId: id,
    oracleId: text.oracleId,
    name: text.name,
    otherNames: row[7]?.otherNames,
    layout: text.layout,
    manaValue: text.manaValue,
    colors: text.colors,
    colorIdentity: text.colorIdentity,
    keywords: text.keywords,
    legality: text.legality,
    gameChanger: text.gameChanger,
    faces: text.faces,
    setCode: style[0],
    setName: style[1],
    setType: style[2] ?? undefined,
    releasedAt: style[3],
    rarity: style[4],
    language: style[5],
    finishes: style[6],
    isUniversesBeyond: style[7],
    digital: style[8],
    onArena: style[9] ?? undefined,
    promoTypes: style[10] ?? undefined,
    frame: style[11] ?? undefined,
    frameEffects: style[12] ?? undefined,
    borderColor: style[13] ?? undefined,
    oversized: style[14] ?? undefined,
    mtgoId: row[2] ?? undefined,
    mtgoFoilId: row[3] ?? undefined,
    tcgplayerId: row[4] ?? undefined,
    cardmarketId: row[5] ?? undefined,
    collectorNumber: detail[0],
    artist: detail[1] ?? undefined,
    imageUrl: unpackPicture(detail[2], id, 'front', origin.pictureHost),
    backImageUrl: unpackPicture(detail[3], id, 'back', origin.pictureHost),
    prices: {
      usd: {plain: row[8] ?? undefined, foil: row[9] ?? undefined, etched: row[10] ?? undefined},
      eur: {plain: row[11] ?? undefined, foil: row[12] ?? undefined, etched: row[13] ?? undefined},
    },
    edhrecRank: row[14] ?? undefined,
    fetchedAt: origin.fetchedAt,
    isCatalogued: true as const,
  } satisfies Record<keyof Card, unknown>;
}
