import {t} from 'i18next';
import {mana} from './en/mana';

const isNamed = (part: string): part is keyof typeof mana.symbols => part in mana.symbols;

function partText(part: string): string {
  if (isNamed(part)) return t(`mana.symbols.${part}`);
  return /^\d+$/.test(part) ? t('mana.generic', {amount: part}) : part;
}

/** A symbol as a screen reader says it: `W/U` is "white or blue". */
export function symbolText(symbol: string): string {
  if (symbol.endsWith('/P')) return t('mana.phyrexian', {colors: symbolText(symbol.slice(0, -2))});
  const [first = '', second] = symbol.split('/').map(partText);
  return second ? t('mana.either', {first, second}) : first;
}
