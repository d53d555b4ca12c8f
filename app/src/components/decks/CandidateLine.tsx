import {type Card, typeLineOf} from '@deckbuilder/core/cards/card';
import {deckPriceOf, type Holding} from '@deckbuilder/core/decks/ownership';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '@/components/cards/Amount';
import {CardLine} from '@/components/cards/CardLine';
import {GameChangerBadge} from '@/components/cards/cardTags';
import {ManaPips} from '@/components/cards/ManaPips';
import {Tag} from '@/components/shared/Tag';
import {useMoney} from '@/hooks/useMoney';
import {costSymbols, holdingText} from './deckText';

interface Props {
  card: Card;
  holding: Holding;
  /** More tags. */
  children?: ReactNode;
  controls?: ReactNode;
  onPress(): void;
}

/** A card that could join a deck. */
export function CandidateLine({card, holding, children, controls, onPress}: Props) {
  const {t} = useTranslation();
  const {currency} = useMoney();
  const detail = holding.owned > 0 ? holdingText(holding) : typeLineOf(card);
  return (
    <CardLine card={card} name={card.name} detail={detail} controls={controls} onPress={onPress}>
      {costSymbols(card).length > 0 && <ManaPips symbols={costSymbols(card)} />}
      <Amount variant="caption" cents={deckPriceOf(card, currency)} />
      {children}
      <GameChangerBadge card={card} />
      {card.legality === 'banned' && <Tag tone="danger" label={t('decks.flags.banned')} />}
      {card.legality === 'notLegal' && <Tag tone="danger" label={t('decks.flags.legality')} />}
    </CardLine>
  );
}
