import {decode} from 'html-entities';
import type {Finish} from '../cards/card';
import {foldText} from '../cards/names';
import type {Condition} from '../collection/entry';
import type {ImportRow, ListSection} from './reading';

/** Equal for `Near Mint`, `near_mint` and `NearMint`. */
export const wordKey = (text: string) =>
  foldText(text.normalize('NFKC')).replace(/[\s_\-.,:'’()?*/]/g, '');

export const isBlank = (text: string) => /^(?:na|none|unknown|null)?$/.test(wordKey(text));

/** Some sites leave `&#39;` and the like in the names that they export. */
export const readCardName = (text: string) =>
  text.includes('&') ? decode(text, {scope: 'strict'}) : text;

export function addNote(row: ImportRow, note: string) {
  row.notes = row.notes ? `${row.notes}\n${note}` : note;
}

/** Turns each meaning's space-separated words into a map from word to meaning. */
export function glossary<T extends string>(words: Partial<Record<T, string>>): Map<string, T> {
  const meanings = Object.entries(words) as [T, string][];
  return new Map(
    meanings.flatMap(([meaning, list]) => list.split(' ').map(word => [word, meaning])),
  );
}

const CONDITIONS = glossary<Condition>({
  NM: 'nm m mt mint nearmint nmm nmmint mnm new unplayed',
  LP: 'lp sp sl ex exc gd g vg excellent good verygood lightlyplayed lightplayed lightplay slightlyplayed goodlightlyplayed',
  MP: 'mp pl played moderatelyplayed moderateplay moderate',
  HP: 'hp heavilyplayed heavyplayed heavyplay',
  DMG: 'dmg d dm po damaged poor',
});

/** Where Cardmarket's seven grades are used, these words stand one grade lower. */
const SEVEN_GRADES = glossary<Condition>({MP: 'lightplayed lp', HP: 'played pl'});

export function readCondition(text: string, hasSevenGrades: boolean): Condition | undefined {
  const key = wordKey(text);
  return key ? (hasSevenGrades && SEVEN_GRADES.get(key)) || CONDITIONS.get(key) : 'NM';
}

const ANSWERS = glossary({
  yes: 'yes y true 1 x ✓ ✔ ja wahr oui vrai si',
  no: 'no n false 0 nein falsch non faux none',
});

export function readFlag(text: string): boolean | undefined {
  const key = wordKey(text);
  const answer = key ? ANSWERS.get(key) : 'no';
  return answer && answer === 'yes';
}

const FINISHES = glossary<Finish>({
  plain: 'plain normal regular nonfoil nofoil notfoil nf standard',
  foil: 'f fpre premium holo',
  etched: 'e',
});

export function readFinish(text: string): Finish | undefined {
  const key = wordKey(text);
  const flag = readFlag(text);
  if (flag !== undefined) return flag ? 'foil' : 'plain';
  if (key.includes('etch')) return 'etched';
  return FINISHES.get(key) ?? (key.includes('foil') ? 'foil' : undefined);
}

/** Scryfall's codes. The first word of each is the name that Moxfield writes. */
export const LANGUAGES: Record<string, [string, ...string[]]> = {
  en: ['English', 'eng', 'englisch'],
  es: ['Spanish', 'sp', 'espanol'],
  fr: ['French', 'francais'],
  de: ['German', 'ger', 'deutsch'],
  it: ['Italian', 'italiano'],
  pt: ['Portuguese', 'pt-BR', 'Portuguese (Brazil)'],
  ja: ['Japanese', 'jp', 'jpn'],
  ko: ['Korean', 'kr'],
  ru: ['Russian'],
  zhs: [
    'Chinese',
    'Simplified Chinese',
    'Chinese Simplified',
    'Chinese (S)',
    'zh_CN',
    'zh',
    'cs',
    'cn',
    'S-Chinese',
  ],
  zht: [
    'Traditional Chinese',
    'Chinese Traditional',
    'Chinese (T)',
    'zh_TW',
    'ct',
    'tw',
    'T-Chinese',
  ],
  ph: ['Phyrexian'],
  he: ['Hebrew'],
  la: ['Latin'],
  grc: ['Ancient Greek'],
  ar: ['Arabic'],
  sa: ['Sanskrit'],
  qya: ['Quenya'],
};

const LANGUAGE_CODES = new Map(
  Object.entries(LANGUAGES).flatMap(([code, names]) =>
    [code, ...names].map(name => [wordKey(name), code]),
  ),
);

export const readLanguage = (text: string) => LANGUAGE_CODES.get(wordKey(text) || 'en');

const SECTIONS = glossary<ListSection>({
  commander: 'commander commanders partner general',
  companion: 'companion companions',
  main: 'main deck mainboard maindeck',
  sideboard: 'sideboard side sb',
  maybe: 'maybe maybeboard considering',
});

export const readSection = (text: string) => SECTIONS.get(wordKey(text));

/** What can be said of a copy that has no field of its own. It goes to the notes. */
export const REMARKS = glossary({
  Signed: 'signed issigned signing signature signiert',
  Altered: 'altered isaltered alter alteredart alteration',
  Misprint: 'misprint misprinted',
  'Artist proof': 'artistproof',
});

const DIGITS = /^\d+$/;
const COUNT = /^x? ?(\d+)(?:[.,]00?)? ?x?$/i;
/** `1.200` can only be 1200 copies, but `1.000` may be one or a thousand. */
const GROUPED_COUNT = /^\d\d?(?:[ ']|[.,](?!000))\d{3}$/;

/** `4`, `4x` and `4.0` are four. */
export function readCount(written: string): number | undefined {
  if (DIGITS.test(written)) return Number(written);
  const text = written.normalize('NFKC');
  const digits = GROUPED_COUNT.test(text) ? text.replace(/\D/, '') : COUNT.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits);
}
