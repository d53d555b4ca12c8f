import {type Card, typeLineOf} from '@deckbuilder/core/cards/card';
import type {DeckLine} from '@deckbuilder/core/deckRules/deck';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CardLine} from '@/components/cards/CardLine';
import {ManaPips} from '@/components/cards/ManaPips';
import {AppText} from '@/components/shared/AppText';
import {Column} from '@/components/shared/Layout';
import {Sheet} from '@/components/shared/Sheet';
import {costSymbols} from './deckText';

export interface ListedCard {
  card: Card | undefined;
  name: string;
  qty?: number;
  /** In place of the card's type. */
  detail?: string;
  aside?: ReactNode;
}

export const listedLines = (lines: readonly DeckLine[]): ListedCard[] =>
  lines.map(({card, qty}) => ({
    card,
    qty,
    name: card.name,
    aside: <ManaPips symbols={costSymbols(card)} />,
  }));

interface Props {
  title: string;
  cards: readonly ListedCard[];
  onClose(): void;
}

/** The cards behind a number. */
export function CardListSheet({title, cards, onClose}: Props) {
  const {t} = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Column>
        {cards.map(({card, name, qty = 1, detail, aside}, index) => (
          <CardLine
            key={index}
            card={card}
            name={qty > 1 ? `${qty} × ${name}` : name}
            detail={detail ?? (card && typeLineOf(card))}
            aside={aside}
          />
        ))}
        {cards.length === 0 && <AppText tone="muted">{t('decks.noCards')}</AppText>}
      </Column>
    </Sheet>
  );
}
