import type {Card, Finish} from '@deckbuilder/core/cards/card';
import {nearestFinish, priceOf} from '@deckbuilder/core/cards/money';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Touchable} from '@/components/shared/Touchable';
import {useMoney} from '@/hooks/useMoney';
import {defineLook} from '@/theme/look';
import {Amount} from './Amount';
import {CardPicture} from './CardPicture';
import {detailText, printingText} from './printingText';

interface Props {
  printings: readonly Card[];
  chosen: Card | undefined;
  finish: Finish;
  onChoose(card: Card): void;
}

const PICTURE_WIDTH = 124;

/** A card's printings side by side, with pictures and prices. */
export function PrintingStrip({printings, chosen, finish, onChoose}: Props) {
  const {t} = useTranslation();
  const styles = useLook();
  const {currency, money} = useMoney();

  function tile(card: Card) {
    const isChosen = card.scryfallId === chosen?.scryfallId;
    const cents = priceOf(card, nearestFinish(card, finish), currency);
    return (
      <Touchable
        role="radio"
        aria-checked={isChosen}
        aria-label={t('cards.printings.option', {
          set: card.setName,
          number: card.collectorNumber,
          price: money(cents),
        })}
        onPress={() => onChoose(card)}
        style={[styles.tile, isChosen && styles.chosen]}>
        <CardPicture card={card} width={PICTURE_WIDTH} />
        <AppText variant="caption" tone="text" numberOfLines={1}>
          {card.setName}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {detailText(printingText(card), card.releasedAt.slice(0, 4))}
        </AppText>
        <Amount cents={cents} />
      </Touchable>
    );
  }

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('cards.printings.label')}
      data={printings}
      keyExtractor={card => card.scryfallId}
      renderItem={({item}) => tile(item)}
      initialNumToRender={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
    />
  );
}

const useLook = defineLook(palette => ({
  strip: {gap: 4},
  tile: {
    width: PICTURE_WIDTH + 16,
    gap: 2,
    padding: 5,
    borderRadius: 12,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  chosen: {borderColor: palette.money, backgroundColor: palette.moneyWash},
}));
