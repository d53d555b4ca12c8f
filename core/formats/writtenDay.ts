import {addDays} from 'date-fns/addDays';
import {formatISO} from 'date-fns/formatISO';
import {de} from 'date-fns/locale/de';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {fr} from 'date-fns/locale/fr';
import {parse} from 'date-fns/parse';
import type {TwoReadings} from './twoWayColumn';

const TIME_OF_DAY = /(?:T|,?\s+(?:at\s+)?)\d\d?:\d\d.*$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+/i;
const ORDINAL = /(\d)(?:st|nd|rd|th|er)\b/i;
const SEPARATORS = /[\s.,/年月日-]+(?:(?:de|of) )?/g;
/** A year of two digits is the one nearest to this day. */
const REFERENCE_DAY = new Date(2020, 0, 1);
const FIRST_YEAR = 1993;
const LAST_YEAR = 2099;
/** A spreadsheet that loses a date's format shows the number of days since this one. */
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);

function dayOf(date: Date): string | undefined {
  const year = date.getFullYear();
  const isPlausible = year >= FIRST_YEAR && year <= LAST_YEAR;
  return isPlausible ? formatISO(date, {representation: 'date'}) : undefined;
}

export const withoutTime = (text: string) => text.replace(TIME_OF_DAY, '');

/** A date as YYYY-MM-DD, read with the day first and with the month first. */
export function readDay(text: string): TwoReadings<string> {
  const words = text.replace(WEEKDAY, '').replace(ORDINAL, '$1').replace(SEPARATORS, ' ').trim();
  const as = (pattern: string, locale = enUS) =>
    dayOf(parse(words, pattern, REFERENCE_DAY, {locale}));
  const year = /\d{4}$/.test(words) ? 'yyyy' : 'yy';

  if (/^\d\d? \d\d? \d+$/.test(words)) {
    const dayFirst = as(`d M ${year}`);
    // Wherever dates have dots, the day comes first.
    return [dayFirst, dayFirst && text.includes('.') ? undefined : as(`M d ${year}`)];
  }
  let day: string | undefined;
  if (/^\d{5}$/.test(words)) day = dayOf(addDays(SPREADSHEET_EPOCH, Number(words)));
  else if (/^\d{4}/.test(words)) day = as('yyyy M d') ?? as('yyyyMMdd') ?? as('yyyy MMMM d');
  else {
    for (const locale of [enUS, de, fr, es]) {
      day ??= as(`d MMMM ${year}`, locale) ?? as(`MMMM d ${year}`, locale);
    }
  }
  return [day, day];
}
