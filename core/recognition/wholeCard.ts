import {maxBy} from 'es-toolkit/array';
import {guessBlurredTitle} from './blurredTitle';
import {type CardPlane, planesIn} from './cardPlane';
import {cornerOf} from './corner';
import {readFooter} from './footer';
import {moved} from './geometry';
import type {Lexicon} from './lexicon';
import {CARD_ASPECT, type Outline} from './outlines';
import type {PictureOcr} from './pictureOcr';
import {hasLikelyCodes, type Reading, type TitlePlace} from './reading';
import {readingOf, readTitle} from './title';
import {findTitleBar, titleLineIn} from './titleBar';

// What is left to try when no title was found: the best outline is taken to be the card.

/** A card narrower than this share of the picture is outlined again in close-up. */
const SMALL_CARD_SHARE = 0.4;
const LEAST_BLURRED_CONFIDENCE = 0.7;
/** Frames of one card that agree on a blurred title must not make it legible. */
const MOST_BLURRED_CONFIDENCE = 0.75;

const frameOf = (plane: CardPlane, margin = 0) =>
  plane.box(-margin, 1 + margin, CARD_ASPECT / 2, CARD_ASPECT + 2 * margin);

const titleLineOn = async (ocr: PictureOcr, plane: CardPlane) =>
  titleLineIn(ocr, await findTitleBar(ocr, plane));

function placeOn(plane: CardPlane): TitlePlace {
  const {angle, cardWidth} = cornerOf(plane);
  return {...plane.at(0.1, 0.1), angle, cardWidth};
}

/** The two ways up in which the card may lie, the more upright first. */
function portraitPlanes(outline: Outline | undefined): CardPlane[] {
  const tallness = (plane: CardPlane) => frameOf(plane).height / frameOf(plane).length;
  return (outline ? planesIn(outline) : [])
    .sort((a, b) => tallness(b) - tallness(a))
    .slice(0, 2)
    .sort((a, b) => Math.cos(frameOf(b).angle) - Math.cos(frameOf(a).angle));
}

/** The likeliest card in the picture, both ways up. */
export async function findCardPlanes(ocr: PictureOcr): Promise<CardPlane[]> {
  const {whole} = ocr;
  const outlines = await ocr.findOutlines(whole, 4);
  // On an empty table the picture's own sides outscore a small card.
  const isInside = ({corners}: Outline) =>
    corners.some(corner => [-4, 4].every(by => ocr.shows(moved({...corner, angle: 0}, by, by))));
  const planes = portraitPlanes(outlines.find(isInside) ?? outlines[0]);
  const [plane] = planes;
  if (!plane || frameOf(plane).length > SMALL_CARD_SHARE * Math.min(whole.length, whole.height))
    return planes;
  const [closer] = await ocr.findOutlines({...frameOf(plane, 0.2), slant: 0}, 1);
  return closer ? portraitPlanes(closer) : planes;
}

/** Glare or a finger can hide the title, and another language matches no name. */
export async function readByFooter(
  ocr: PictureOcr,
  lexicon: Lexicon,
  planes: CardPlane[],
): Promise<Reading | undefined> {
  for (const plane of planes) {
    const footer = await readFooter(ocr, lexicon, cornerOf(plane));
    if (!hasLikelyCodes(footer)) continue;
    const title = await readTitle(ocr, await titleLineOn(ocr, plane), lexicon.names, true);
    return {...readingOf(title, title.clear, footer), place: placeOn(plane)};
  }
  return undefined;
}

/** A small or soft card, whose title is known by where it stands and not by its letters. */
export async function readByBlurredTitle(
  ocr: PictureOcr,
  lexicon: Lexicon,
  planes: CardPlane[],
): Promise<Reading | undefined> {
  const guesses = [];
  for (const plane of planes) {
    const line = await titleLineOn(ocr, plane);
    const cardWidth = plane.box(0, 1, 0.1, 0.1).length;
    const names = await guessBlurredTitle(ocr, line, cardWidth, lexicon.names);
    guesses.push({plane, names, confidence: names[0]?.confidence ?? 0});
  }
  const best = maxBy(guesses, ({confidence}) => confidence);
  if (!best || best.confidence < LEAST_BLURRED_CONFIDENCE) return undefined;
  return {
    names: best.names.map(name => ({
      ...name,
      confidence: MOST_BLURRED_CONFIDENCE * name.confidence,
    })),
    nameSure: false,
    title: best.names[0]!.text,
    place: placeOn(best.plane),
    ...(await readFooter(ocr, lexicon, cornerOf(best.plane), best.names[0]!.name)),
  };
}
