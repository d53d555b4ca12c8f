import {type Card, isLand} from '../../cards/card';
import {rulesText} from '../rulesText';
import {anyOf} from './pattern';

const ADDS_MANA = /\badds? (?:\{|[^.]{0,40}\bmana\b|an additional|an amount|that much|\w+ \{)/;
const MORE_LANDS = anyOf(
  /\b(?:search|put|return)[^.]*\b(?:lands?|forest|plains|island|swamp|mountain) cards?\b[^.]*(?:onto|to) the battlefield/,
  /\bplay (?:an|two|any number of|up to \w+) additional lands?/,
  /\bcreates? [^.]*\b(?:treasure|gold|powerstone|lander|eldrazi spawn|eldrazi scion) /,
  /\buntap (?:up to \w+ |another |two |x )?target (?:basic |snow )?(?:land|forest)/,
);
const BIG_LAND = /\badd (?:\{.\}\{.\}|\{.\} for each)/;

export function isRamp(card: Card): boolean {
  const text = rulesText(card);
  return isLand(card) ? BIG_LAND.test(text) : ADDS_MANA.test(text) || MORE_LANDS.test(text);
}
