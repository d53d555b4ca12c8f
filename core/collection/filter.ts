import type {Color} from '../cards/card';
import {foldText} from '../cards/names';
import {placeKey} from './entry';
import type {Holding} from './holdings';

export const FOIL_CHOICES = ['any', 'foil', 'plain'] as const;

/** An empty list lets everything through; otherwise any one of its items will do. */
export interface HoldingFilter {
  setCodes: readonly string[];
  /** `C` is colourless. */
  colors: readonly (Color | 'C')[];
  /** The empty string is "no location". */
  locations: readonly string[];
  /** `foil` covers both foil finishes. */
  foil: (typeof FOIL_CHOICES)[number];
}

export const NO_FILTER: HoldingFilter = {setCodes: [], colors: [], locations: [], foil: 'any'};

export const filterCount = ({setCodes, colors, locations, foil}: HoldingFilter) =>
  setCodes.length + colors.length + locations.length + Number(foil !== 'any');

function hasColor({card}: Holding, wanted: HoldingFilter['colors']) {
  if (!card) return false;
  return card.colors.length === 0
    ? wanted.includes('C')
    : card.colors.some(color => wanted.includes(color));
}

/** Keeps the order. Each word of `text` must be in the name, whatever its case and accents. */
export function filterHoldings(
  holdings: readonly Holding[],
  {setCodes, colors, locations, foil}: HoldingFilter,
  text: string,
) {
  let kept = holdings;
  for (const word of foldText(text).split(/\s+/).filter(Boolean)) {
    kept = kept.filter(({names}) => names.includes(word));
  }
  if (setCodes.length > 0) kept = kept.filter(({stack}) => setCodes.includes(stack.setCode));
  const places = locations.map(placeKey);
  if (places.length > 0) kept = kept.filter(({stack}) => places.includes(placeKey(stack.location)));
  if (foil !== 'any')
    kept = kept.filter(({stack}) => (stack.finish === 'plain') === (foil === 'plain'));
  if (colors.length > 0) kept = kept.filter(holding => hasColor(holding, colors));
  return kept;
}
