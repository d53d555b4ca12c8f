import {type Card, typeLineOf} from '@deckbuilder/core/cards/card';
import {deckPriceOf} from '@deckbuilder/core/decks/ownership';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '@/components/cards/Amount';
import {CardLine} from '@/components/cards/CardLine';
import {CardResults} from '@/components/cards/CardResults';
import {Page} from '@/components/shared/Page';
import {SearchField} from '@/components/shared/SearchField';
import {WishTag} from '@/components/wishlist/WishTag';
import {useMoney} from '@/hooks/useMoney';
import {useAddWishes} from '@/hooks/useWishes';

/** Tapping a card that is found wishes for it. */
export function WishSearchPage() {
  const {t} = useTranslation();
  const {currency} = useMoney();
  const addWishes = useAddWishes();
  const [text, setText] = useState('');
  const renderCard = (card: Card) => (
    <CardLine
      card={card}
      name={card.name}
      detail={typeLineOf(card)}
      aside={<Amount cents={deckPriceOf(card, currency)} />}
      onPress={() => addWishes([{card}])}>
      <WishTag card={card} />
    </CardLine>
  );
  return (
    <Page scroll={false}>
      <View style={styles.top}>
        <SearchField
          autoFocus
          label={t('cards.search.field')}
          value={text}
          onChangeText={setText}
        />
      </View>
      <CardResults query={text} renderCard={renderCard} />
    </Page>
  );
}

const styles = StyleSheet.create({top: {paddingHorizontal: 16, paddingVertical: 12}});
