import {sortBy} from 'es-toolkit/array';
import {median} from 'es-toolkit/math';
import {TITLE_TO_TYPE_WIDTHS} from '../corner';
import {type Box, holds, moved, startOf} from '../geometry';
import {lengthOf} from '../outlines';
import type {TitlePlace} from '../reading';
import type {ReadLine} from './lineReader';
import {isIn, PICTURE, placeOnCard, readsAlike, TYPE_LINE, type Zone} from './places';
import {isInCapitals, isInSentenceCase} from './wording';

/** A line that spells a name, which does not yet make it a title. */
export interface Candidate extends ReadLine {
  barContrast: number;
}

/** A candidate that stands where a title does. */
export interface FoundTitle extends Candidate {
  /** Nothing but a title could stand there. */
  isPlaceSure: boolean;
}

export const LEAST_BAR_CONTRAST = 0.15;
const SURE_BAR_CONTRAST = 0.3;
/** A keyword may stand between the rim of the text box and a shaded ability. */
const KEYWORD_BAR_CONTRAST = 0.45;
/** Of the height of the titles around it. */
const LEAST_HEIGHT_SHARE = 0.6;
const RULES_PRINT_SHARE = 0.88;
const NEIGHBOURS = 5;

// Seen from a candidate: where a type line ends if it is a subtype, where one starts if it is the
// first or any line of rules, and where the titles of the cards around it are.
const BEFORE_SUBTYPE: Zone = {left: -0.2, right: 0.8, top: -0.035, bottom: 0.035};
const ABOVE_FIRST_RULE: Zone = {left: -0.15, right: 0.1, top: -0.115, bottom: 0};
const ABOVE_RULES: Zone = {left: -0.7, right: 0.15, top: -0.55, bottom: 0};
const LINE_BEFORE: Zone = {left: -0.6, right: 0.6, top: -0.17, bottom: -0.025};
const UNDER_MASTHEAD: Zone = {left: -0.5, right: 0.5, top: 0.03, bottom: 0.2};
const SAME_ROW: Zone = {left: -1.6, right: 1.6, top: -0.15, bottom: 0.15};
/** Seen from a title: its card, down to the end of the text box. */
const BELOW_TITLE: Zone = {left: -0.15, right: 0.8, top: 0.05, bottom: 1.25};

const nameOf = (read: ReadLine) => (read.kind === 'name' ? read.names : read.beginning!.names)[0]!;

const endOf = (line: Box) => moved(line, line.length / 2, 0);

interface Named {
  name?: string;
  text?: string;
  place: TitlePlace;
}

const namedOf = (read: ReadLine): Named => ({...nameOf(read), place: read.place});

/** The two names on a split card, an adventure or a flip card. */
export function areHalves(a: Named, b: Named): boolean {
  const {along, down} = placeOnCard(a.place, b.place);
  return a.name === b.name && a.text !== b.text && Math.hypot(along, down) < 1.4;
}

/** A card names itself in its rules, in smaller print than a second copy's title has. */
const isNamedAgain = (title: Candidate, line: Candidate) =>
  nameOf(title).name === nameOf(line).name &&
  line.place.cardWidth < RULES_PRINT_SHARE * title.place.cardWidth &&
  line.barContrast < KEYWORD_BAR_CONTRAST &&
  isIn(BELOW_TITLE, title.place, line.place);

/**
 * Typefaces differ, so the width that one title gives is a fifth out at times. Cards are all the
 * same size, and the nearest titles settle it. Print far smaller than theirs is no title.
 */
function toCommonScale(candidates: Candidate[]): Candidate[] {
  if (candidates.length < 3) return candidates;
  return candidates.flatMap(candidate => {
    const {place, line} = candidate;
    const near = sortBy(candidates, [other => lengthOf(other.place, place)]).slice(0, NEIGHBOURS);
    const cardWidth = median(near.map(other => other.place.cardWidth));
    const height = median(near.map(other => other.line.height));
    const isSmall = line.height < LEAST_HEIGHT_SHARE * height && place.cardWidth < 0.9 * cardWidth;
    return isSmall ? [] : [{...candidate, place: {...place, cardWidth}}];
  });
}

/** `others` and `typeLines` are read in the same direction as the candidate. */
function judge(candidate: Candidate, others: Candidate[], typeLines: Box[], lines: Box[]) {
  const {place, text, barContrast} = candidate;
  const hasTypeLine = (zone: Zone) => typeLines.some(line => isIn(zone, place, startOf(line)));
  const isSubtype = typeLines.some(
    line => isIn(BEFORE_SUBTYPE, place, endOf(line)) && placeOnCard(place, startOf(line)).along < 0,
  );
  const isMasthead =
    isInCapitals(text) &&
    others.some(other => isIn(UNDER_MASTHEAD, place, other.place) && isInCapitals(other.text));
  if (isSubtype || isMasthead) return 'other';

  const drops = others
    .filter(other => isIn(BELOW_TITLE, other.place, place))
    .map(other => placeOnCard(other.place, place).down);
  const isInTextBox =
    hasTypeLine(ABOVE_RULES) ||
    (drops.length > 0 && Math.min(...drops) > TITLE_TO_TYPE_WIDTHS - 0.1);
  const hasOwnTypeLine =
    hasTypeLine(TYPE_LINE) && !others.some(other => isIn(PICTURE, place, other.place));
  const name = nameOf(candidate).text;
  const isOneWord = !name.includes(' ');
  if (hasTypeLine(ABOVE_FIRST_RULE) && (isOneWord || barContrast < KEYWORD_BAR_CONTRAST))
    return 'other';
  const isSentenceLike = isInSentenceCase(text, name);
  if (isSentenceLike && !candidate.clear && !candidate.beginning) return 'other';
  const mayBeKeyword = isSentenceLike || (isOneWord && isInTextBox);
  const isOnBar = barContrast >= (mayBeKeyword ? KEYWORD_BAR_CONTRAST : LEAST_BAR_CONTRAST);

  if (hasOwnTypeLine) return isOnBar || !(isInTextBox || mayBeKeyword) ? 'title' : 'likely';
  const mayBeMasthead = isOneWord && isInCapitals(text);
  if (isOnBar)
    return mayBeKeyword || mayBeMasthead || barContrast < SURE_BAR_CONTRAST ? 'likely' : 'title';
  const followsText = lines.some(
    line =>
      line.length > 3 * line.height &&
      isIn(LINE_BEFORE, place, line) &&
      !others.some(other => holds(other.line, line)),
  );
  if (isInTextBox || mayBeKeyword || followsText) return 'other';
  const hasCompany = drops.length > 0 || others.some(other => isIn(SAME_ROW, place, other.place));
  return hasCompany || !isOneWord ? 'likely' : 'other';
}

/** The candidates that stand where a title does, and not in a type line, a text box or a masthead. */
export function titlesAmong(found: Candidate[], reads: ReadLine[], lines: Box[]): FoundTitle[] {
  const typeLines = reads.filter(read => read.kind === 'type').map(read => read.line);
  const candidates = toCommonScale(
    found.filter(line => !found.some(title => isNamedAgain(title, line))),
  );
  const titles = candidates.flatMap(candidate => {
    const verdict = judge(
      candidate,
      candidates.filter(other => other !== candidate && readsAlike(other.place, candidate.place)),
      typeLines.filter(line => readsAlike(line, candidate.place)),
      lines,
    );
    return verdict === 'other' ? [] : [{...candidate, isPlaceSure: verdict === 'title'}];
  });
  return titles.filter(
    (title, at) => !titles.slice(0, at).some(other => areHalves(namedOf(other), namedOf(title))),
  );
}
