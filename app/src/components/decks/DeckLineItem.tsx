import type {Card} from '@deckbuilder/core/cards/card';
import {type DeckCard, type DeckItem, MAX_DECK_COPIES} from '@deckbuilder/core/deckRules/deck';
import {copyLimit} from '@deckbuilder/core/deckRules/warnings';
import {deckPriceOf} from '@deckbuilder/core/decks/ownership';
import {t} from 'i18next';
import {memo} from 'react';
import {Amount} from '@/components/cards/Amount';
import {CardLine} from '@/components/cards/CardLine';
import {GameChangerBadge, LookupTag} from '@/components/cards/cardTags';
import {ManaPips} from '@/components/cards/ManaPips';
import {IconButton} from '@/components/shared/IconButton';
import {Stepper} from '@/components/shared/Stepper';
import {Tag} from '@/components/shared/Tag';
import type {DeckEdits} from '@/hooks/useDeckEdits';
import {useMoney} from '@/hooks/useMoney';
import {costSymbols} from './deckText';

interface Props {
  row: DeckCard;
  card: Card | undefined;
  holding: string;
  /** The rule that this card breaks, in a word or two. */
  fault?: string;
  edits: DeckEdits;
  onOpen(item: DeckItem): void;
}

export const DeckLineItem = memo(({row, card, holding, fault, edits, onOpen}: Props) => {
  const {currency} = useMoney();
  const controls =
    row.qty > 1 || (card && copyLimit(card) > 1) ? (
      <Stepper
        label={row.name}
        value={row.qty}
        min={0}
        max={MAX_DECK_COPIES}
        onChange={qty => (qty > row.qty ? edits.addCopy(row) : edits.takeCopy(row))}
      />
    ) : (
      <IconButton
        icon="minus-circle-outline"
        label={t('decks.editor.remove', {name: row.name})}
        onPress={() => edits.remove(row)}
      />
    );
  return (
    <CardLine
      card={card}
      name={row.name}
      detail={holding}
      controls={controls}
      onPress={() => onOpen({row, card})}>
      {costSymbols(card).length > 0 && <ManaPips symbols={costSymbols(card)} />}
      <Amount variant="caption" cents={deckPriceOf(card, currency, row.finish)} />
      {row.finish && row.finish !== 'plain' && <Tag label={t(`cards.finishes.${row.finish}`)} />}
      <GameChangerBadge card={card} />
      <LookupTag row={row} />
      {fault ? <Tag tone="danger" label={fault} /> : null}
    </CardLine>
  );
});
