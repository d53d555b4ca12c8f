import {type Corner, TITLE_TO_FOOTER_WIDTHS, TITLE_TO_TYPE_WIDTHS} from './corner';
import {facing, moved, offsetFrom, stretchOf} from './geometry';
import type {PictureOcr} from './pictureOcr';
import type {TitlePlace} from './reading';

const TYPE_LINE =
  /^\W*(legendary|basic|snow|tribal|kindred|token|summon|(creature|artifact|enchant(ment)?|instant|sorcery|interrupt|land|planeswalker|battle)(\b|creature|artifact))/i;

const SEARCH_AREA_PX = 256 * 96;

export const isTypeLine = (text: string) => TYPE_LINE.test(text);

/** Whether a type line stands where it should between a title and the foot of its card. */
export async function showsTypeLine(
  ocr: PictureOcr,
  place: TitlePlace,
  corner: Corner,
): Promise<boolean> {
  const {along, down} = offsetFrom(place, corner);
  const share = TITLE_TO_TYPE_WIDTHS / TITLE_TO_FOOTER_WIDTHS;
  const {cardWidth, angle} = corner;
  const middle = moved(place, along * share + 0.25 * cardWidth, down * share);
  const region = {...middle, angle, length: 0.7 * cardWidth, height: 0.26 * cardWidth};
  for (const found of (await ocr.findLines(region, SEARCH_AREA_PX)).slice(0, 3)) {
    const line = facing(found, angle);
    const {text} = await ocr.read(
      stretchOf(line, -0.3 * line.height, Math.min(line.length, 6 * line.height)),
    );
    if (isTypeLine(text)) return true;
  }
  return false;
}
