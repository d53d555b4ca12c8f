import {sumBy} from 'es-toolkit/math';
import {ensure} from '../../shared/collections';
import {canLead} from '../canLead';
import {type Card, type Color, COLORS, hasType, isExtra, oracleTextOf, typeLineOf} from '../card';
import {foldText, nameKey, titlesOf} from '../names';
import {withoutReminders} from '../rulesText';

/** Null is "has none", which no comparison matches. */
export type Value = string | number | null;
type Read = (card: Card) => Value;

export const RARITIES = ['common', 'uncommon', 'rare', 'special', 'mythic', 'bonus'];

/** A list as one text, in which `listed([item])` finds a whole item. */
export const listed = (items: readonly string[]) => `|${items.join('|')}|`;

/** A set of colours as a number from 0 to 31. */
export const colorCode = (colors: readonly Color[]) =>
  sumBy(colors, color => 2 ** COLORS.indexOf(color));

/** Printings of one card share their faces, so text is prepared once for all of them. */
function perFaces(read: (card: Card) => string) {
  const texts = new WeakMap<Card['faces'], string>();
  return (card: Card) => texts.get(card.faces) ?? ensure(texts, card.faces, () => read(card));
}

/** As on Scryfall, a star counts as 0. */
const statOf = (printed?: string) => (printed === undefined ? null : parseFloat(printed) || 0);

/** The price that a list shows: the plain one, or else a foil's. */
const shownPrice = ({plain, foil, etched}: Card['prices']['usd']) =>
  plain ?? foil ?? etched ?? null;

const hasLayout =
  (...layouts: string[]) =>
  (card: Card) =>
    layouts.includes(card.layout);

/** What `is:` can ask of a card, whatever its printing. */
export const CARD_TRAITS: Record<string, (card: Card) => boolean> = {
  legal: card => card.legality === 'legal',
  banned: card => card.legality === 'banned',
  commander: card => card.legality !== 'banned' && !isExtra(card) && canLead(card),
  gamechanger: card => card.gameChanger,
  permanent: card =>
    /Artifact|Battle|Creature|Enchantment|Land|Planeswalker/.test(card.faces[0].typeLine),
  spell: card => !isExtra(card) && !hasType(card, 'Land'),
  historic: card => /Legendary|Artifact|Saga/.test(card.faces[0].typeLine),
  vanilla: card => hasType(card, 'Creature') && oracleTextOf(card) === '',
  hybrid: card => card.faces.some(face => /\/[WUBRG]/.test(face.manaCost)),
  phyrexian: card => card.faces.some(face => face.manaCost.includes('/P')),
  split: hasLayout('split'),
  flip: hasLayout('flip'),
  transform: hasLayout('transform'),
  meld: hasLayout('meld'),
  leveler: hasLayout('leveler'),
  adventure: hasLayout('adventure'),
  mdfc: hasLayout('modal_dfc'),
  dfc: hasLayout('transform', 'modal_dfc', 'double_faced_token'),
  token: hasLayout('token', 'double_faced_token'),
  extra: isExtra,
};

/** What `is:` can ask of one printing. */
export const PRINTING_TRAITS: Record<string, (card: Card) => boolean> = {
  nonfoil: card => card.finishes.includes('plain') || card.prices.usd.plain !== undefined,
  foil: card => card.finishes.includes('foil') || card.prices.usd.foil !== undefined,
  etched: card => card.finishes.includes('etched') || card.prices.usd.etched !== undefined,
  digital: card => card.digital,
  universesbeyond: card => card.isUniversesBeyond,
  borderless: card => card.borderColor === 'borderless',
  showcase: card => card.frameEffects?.includes('showcase') ?? false,
  extendedart: card => card.frameEffects?.includes('extendedart') ?? false,
  prerelease: card => card.promoTypes?.includes('prerelease') ?? false,
};

function traitsAmong(traits: typeof CARD_TRAITS) {
  const tests = Object.entries(traits);
  return (card: Card) => listed(tests.filter(([, test]) => test(card)).map(([trait]) => trait));
}

const readTitles = (card: Card) => listed([...new Set(titlesOf(card).map(nameKey))]);
const usualTitles = perFaces(readTitles);

/** What a search can ask about. The catalogue has a column for each, filled by these functions. */
export const CARD_FIELDS = {
  name: card => foldText(card.name),
  titles: card =>
    card.otherNames || card.layout === 'reversible_card' ? readTitles(card) : usualTitles(card),
  types: perFaces(card => ` ${foldText(typeLineOf(card))} `),
  keywords: card => listed(card.keywords).toLowerCase(),
  colors: card => colorCode(card.colors),
  identity: card => colorCode(card.colorIdentity),
  manaValue: card => card.manaValue,
  power: card => statOf(card.faces[0].power),
  toughness: card => statOf(card.faces[0].toughness),
  backPower: card => statOf(card.faces[1]?.power),
  backToughness: card => statOf(card.faces[1]?.toughness),
  loyalty: card => statOf(card.faces[0].loyalty ?? card.faces[1]?.loyalty),
  cardTraits: traitsAmong(CARD_TRAITS),
} satisfies Record<string, Read>;

export const PRINTING_FIELDS = {
  setCode: card => card.setCode,
  number: card => card.collectorNumber.toLowerCase(),
  numberValue: card => Number(/(\d+)\D*$/.exec(card.collectorNumber)?.[1] ?? 0),
  rarity: card => RARITIES.indexOf(card.rarity) + 1 || null,
  released: card => card.releasedAt || null,
  artist: card => (card.artist ? foldText(card.artist) : null),
  printingTraits: traitsAmong(PRINTING_TRAITS),
} satisfies Record<string, Read>;

export const FIELDS = {
  ...CARD_FIELDS,
  ...PRINTING_FIELDS,
  oracleId: card => card.oracleId,
  rules: perFaces(card => foldText(withoutReminders(oracleTextOf(card)))),
  edhrecRank: card => card.edhrecRank ?? null,
  usd: card => shownPrice(card.prices.usd),
  eur: card => shownPrice(card.prices.eur),
} satisfies Record<string, Read>;

export type Field = keyof typeof FIELDS;

/** The test of the one trait that `text` lists, which spares working out all of a card's traits. */
export function traitTest(field: Field, text: string) {
  if (field === 'cardTraits') return CARD_TRAITS[text.slice(1, -1)];
  return field === 'printingTraits' ? PRINTING_TRAITS[text.slice(1, -1)] : undefined;
}
