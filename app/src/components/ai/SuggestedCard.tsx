import {typeLineOf} from '@deckbuilder/core/cards/card';
import {deckPriceOf} from '@deckbuilder/core/decks/ownership';
import type {ComponentProps} from 'react';
import {Amount} from '@/components/cards/Amount';
import {CardLine} from '@/components/cards/CardLine';
import {GameChangerBadge} from '@/components/cards/cardTags';
import {useMoney} from '@/hooks/useMoney';

/** A card in an answer, with its type and price. */
export function SuggestedCard({card, children, ...line}: ComponentProps<typeof CardLine>) {
  const {currency} = useMoney();
  return (
    <CardLine
      card={card}
      detail={card && typeLineOf(card)}
      aside={<Amount cents={deckPriceOf(card, currency)} />}
      {...line}>
      {children}
      {card && <GameChangerBadge card={card} />}
    </CardLine>
  );
}
