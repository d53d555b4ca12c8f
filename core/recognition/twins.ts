import type {Card} from '../cards/card';
import type {CardSource, LookupOptions} from '../cards/cardSource';
import {comesInFoil, THE_LIST} from './printingFit';
import type {ScanContext} from './printingOdds';
import type {Reading} from './reading';

// Twins are printings that show the same set code and number.

export interface Match {
  card: Card;
  /** Other printings or cards that fit, likeliest first. Not every printing of the card. */
  alternatives: Card[];
  nameSure: boolean;
  /** Name and printing are both certain, so hands-free mode may accept the card unasked. */
  sure: boolean;
}

type Options = LookupOptions & ScanContext;

function preferring(found: Match, card: Card, twins: Card[], sure: boolean): Match {
  const alternatives = [found.card, ...twins, ...found.alternatives].filter(
    other => other !== card,
  );
  return {...found, card, alternatives, sure: found.sure && sure};
}

/**
 * The List reprints a card with its first collector line, so text cannot tell the two apart.
 * Only a set lock, or a plain view of the border without The List's symbol, settles it.
 */
async function withListTwin(
  found: Match,
  {listMark}: Reading,
  source: CardSource,
  options: Options,
) {
  const {setCode, collectorNumber} = found.card;
  const isLocked = options.setLock === THE_LIST;
  if (listMark === false || (setCode === options.setLock && !listMark)) return found;
  const twin = await source.byNumber(
    THE_LIST,
    `${setCode.toUpperCase()}-${collectorNumber}`,
    options,
  );
  if (!twin) return listMark ? {...found, sure: false} : found;
  return preferring(found, listMark || isLocked ? twin : found.card, [twin], isLocked);
}

/**
 * Scryfall files a set's promos under "p" and its code. One that prints P as its rarity is told by
 * that. A prerelease (77s) or promo pack (77p) card differs only by a stamp on the picture, and a
 * special foil (77★) by its shine, so a foil with such a twin is left for the player to check.
 */
async function withPromoTwins(
  found: Match,
  {rarity, foilMark}: Reading,
  source: CardSource,
  options: Options,
) {
  if (!foilMark && rarity !== 'P') return found;
  const {setCode, collectorNumber, oracleId} = found.card;
  const answers = await source.lookUp(
    [
      ...['', 's', 'p'].map(suffix => ({
        setCode: `p${setCode}`,
        collectorNumber: collectorNumber + suffix,
      })),
      {setCode, collectorNumber: `${collectorNumber}★`},
    ],
    options,
  );
  const twins = answers.filter((card): card is Card => card?.oracleId === oracleId);
  const [promo] = answers;
  if (rarity === 'P' && promo) return preferring(found, promo, twins, twins.includes(promo));
  const locked = twins.filter(twin => twin.setCode === options.setLock && twin.setCode !== setCode);
  const possible = locked.length > 0 ? locked : [found.card, ...twins].filter(comesInFoil);
  return preferring(found, possible[0] ?? found.card, twins, possible.length <= 1);
}

/** Weighs a printing that was found by its collector line against its twins. */
export async function withTwins(
  found: Match,
  reading: Reading,
  source: CardSource,
  options: Options,
) {
  const match = await withPromoTwins(found, reading, source, options);
  return match.card === found.card ? withListTwin(match, reading, source, options) : match;
}
