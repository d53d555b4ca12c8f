import {meanBy} from 'es-toolkit/math';
import {SYMBOLS} from '../alphabet';
import {type Box, stretchOf} from '../geometry';
import type {NameIndex} from '../nameIndex';
import type {PictureOcr} from '../pictureOcr';
import {distanceTo, firstPhrase, type Strip} from '../strip';
import {isPlausible, matchNames, readTitle, type Title} from '../title';
import {type Beginning, beginningOf} from './cutShort';
import {isCutOff} from './surroundings';
import {beginsWithType, isMention, isProse, isQuoted} from './wording';

/** What a line that stands alone turned out to be. */
export interface ReadLine extends Title {
  /** A `heading` is legible and looks like a title, but is no known name. */
  kind: 'name' | 'cut' | 'heading' | 'type' | 'prose' | 'illegible';
  /** Set when another card covers the rest of the title bar. */
  beginning?: Beginning;
}

/** Text read upside down, and art, give letters that the model doubts more than this. */
const LEGIBLE_LETTER_COST = 0.22;
const FIRST_WORD_HEIGHTS = 4.5;

function isLegible({text, steps, costs}: Strip): boolean {
  const letters = steps.filter((_, at) => /[a-z]/i.test(text[at]!));
  const costAt = (step: number) =>
    Math.min(...costs.subarray(step * SYMBOLS.length, (step + 1) * SYMBOLS.length));
  return (
    letters.length >= Math.max(4, 0.6 * text.length) &&
    meanBy(letters, costAt) < LEGIBLE_LETTER_COST
  );
}

const isNamed = (title: Title) => isPlausible(title) && (title.clear || title.evidence >= 3);

/** Reads one line, and spends a second reading only on what may be a title. */
export class LineReader {
  constructor(
    private readonly ocr: PictureOcr,
    private readonly names: NameIndex,
    private readonly expected: NameIndex,
  ) {}

  async read(line: Box): Promise<ReadLine> {
    const {ocr, names} = this;
    const strip = firstPhrase(
      await ocr.read(stretchOf(line, -0.5 * line.height, line.length + 0.6 * line.height)),
    );
    let title = matchNames(line, [strip], names);
    if (!isNamed(title) && beginsWithType(strip.text)) return {...title, kind: 'type'};
    if (!isNamed(title) && isLegible(strip) && isProse(strip.text))
      return {...title, kind: 'prose'};

    const mayGoOn = !title.clear || names.startingWith(title.names[0]!.text).length > 1;
    let beginning;
    if (mayGoOn && /[A-Za-z]{3}/.test(strip.text)) {
      const lastLetter = strip.text.search(/[A-Za-z][^A-Za-z]*$/);
      const letters = stretchOf(strip.box, 0, distanceTo(strip, lastLetter) + 0.2 * line.height);
      if (await isCutOff(ocr, letters)) beginning = beginningOf(strip, [names, this.expected]);
      const isUnsettled = beginning
        ? beginning.names.length > 1 && !isLegible(strip)
        : title.names.length > 0 || isLegible(strip);
      if (isUnsettled) {
        const again = await readTitle(ocr, line, names, true);
        // A pale title that the detector marked in part looks cut as well.
        if (!beginning || (again.clear && again.text.length > strip.text.length + 2))
          [title, beginning] = [again, undefined];
      }
    }
    if (title.clear && !beginning) title = await this.withFirstWords(title);
    if (!title.clear && beginsWithType(title.text) && !beginsWithType(title.names[0]?.text ?? ''))
      return {...title, kind: 'type'};
    const name = isNamed(title) ? title.names[0] : beginning?.names[0];
    if (name && (isMention(title.text, name.text) || isQuoted(strip.text, name.text)))
      return {...title, kind: 'prose'};
    if (name) return {...title, beginning, kind: isNamed(title) ? 'name' : 'cut'};
    return {...title, kind: isLegible(strip) ? 'heading' : 'illegible'};
  }

  /** "Island" may be all that the detector marked of "Tropical Island". */
  private async withFirstWords(title: Title): Promise<Title> {
    const {line} = title;
    const word = title.names[0]!.text;
    if (word.includes(' ')) return title;
    const longer = stretchOf(line, -FIRST_WORD_HEIGHTS * line.height, line.length);
    const strip = await this.ocr.read(stretchOf(longer, 0, longer.length + 0.6 * line.height));
    const whole = matchNames(longer, [strip], this.names);
    return whole.clear && whole.names[0]!.text.endsWith(` ${word}`) ? whole : title;
  }
}
