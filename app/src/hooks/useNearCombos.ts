import type {Card} from '@deckbuilder/core/cards/card';
import {type NearCombo, nearCombos} from '@deckbuilder/core/scoring/combos/nearCombos';
import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useServices} from '@/context/services';
import type {ScoredDeck} from './useDeckScore';

/** Two of Scryfall's batches. */
const MOST_LOOKED_UP = 150;

/** The deck's near combos, less those whose missing card it could not legally hold. */
export function useNearCombos({lines, ratings}: ScoredDeck) {
  const {cards: gateway} = useServices();
  const candidates = useMemo(
    () => nearCombos(lines, ratings).slice(0, MOST_LOOKED_UP),
    [lines, ratings],
  );
  const names = candidates.map(near => near.missing);
  const {data: cards, isError} = useQuery({
    queryKey: ['nearCombos', names],
    queryFn: ({signal}) =>
      gateway.lookUp(
        names.map(name => ({name})),
        {signal},
      ),
    enabled: names.length > 0,
  });

  const commanders = lines.filter(line => line.isCommander);
  const colors = (commanders.length > 0 ? commanders : lines).flatMap(
    line => line.card.colorIdentity,
  );
  const fits = (card: Card | null | undefined): card is Card =>
    card?.legality === 'legal' && card.colorIdentity.every(color => colors.includes(color));
  const checked = candidates.flatMap((near, at) => {
    const card = cards?.[at];
    return fits(card) ? [{...near, card}] : [];
  });
  const isUnchecked = isError && !cards;
  const near: (NearCombo & {card?: Card})[] = isUnchecked ? candidates : checked;
  return {near, isUnchecked, isChecking: names.length > 0 && !cards && !isError};
}
