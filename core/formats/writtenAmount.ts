import type {Currency} from '../cards/card';
import type {TwoReadings} from './twoWayColumn';

const CURRENCY_SIGNS: [RegExp, Currency][] = [
  [/^(?:us ?\$|\$|usd|(?:us )?dollars?)$/i, 'usd'],
  [/^(?:€|eur|euros?)$/i, 'eur'],
];
/** A sign or a code on either side of the digits. Germans write whole amounts as `5,-`. */
const AMOUNT = /^([^\d.,(−-]{0,8}?)\s*([\d.,][\d.,'’\s]*?)(?:[.,]-+)?\s*([^\d\s.,{}-]{0,8})$/;
const WITH_POINT = /^(\d*|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.(\d*))?$/;
const WITH_COMMA = /^(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?$/;
const MAX_WHOLE_DIGITS = 7;

/** Undefined for a currency that the app has no prices in. */
export const readCurrency = (sign: string) =>
  CURRENCY_SIGNS.find(([pattern]) => pattern.test(sign))?.[1];

function centsOf(pattern: RegExp, digits: string): number | undefined {
  const [match, grouped = '', fraction = ''] = pattern.exec(digits) ?? [];
  const whole = grouped.replace(/\D/g, '');
  if (!match || !(whole || fraction) || whole.length > MAX_WHOLE_DIGITS) return undefined;
  return Math.round(Number(whole + fraction.padEnd(3, '0').slice(0, 3)) / 10);
}

export interface WrittenAmount {
  /** With a decimal point, and with a decimal comma. */
  cents: TwoReadings<number>;
  /** The currency as written, or empty. */
  sign: string;
}

export function readAmount(text: string): WrittenAmount {
  const [, before = '', written = '', after = ''] = AMOUNT.exec(text.normalize('NFKC')) ?? [];
  const digits = written.replace(/’/g, "'");
  return {
    cents: [centsOf(WITH_POINT, digits), centsOf(WITH_COMMA, digits)],
    sign: (before || after).trim(),
  };
}
