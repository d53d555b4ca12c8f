import {type Card, typeLineOf} from '@deckbuilder/core/cards/card';
import {nearestFinish, priceOf} from '@deckbuilder/core/cards/money';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AddCardSheet} from '@/components/cards/AddCardSheet';
import {Amount} from '@/components/cards/Amount';
import {CardLine} from '@/components/cards/CardLine';
import {CardResults} from '@/components/cards/CardResults';
import {GameChangerBadge} from '@/components/cards/cardTags';
import {Page} from '@/components/shared/Page';
import {SearchField} from '@/components/shared/SearchField';
import {useMoney} from '@/hooks/useMoney';
import type {PageProps} from '@/navigation/pages';
import {NameSuggestions} from './NameSuggestions';

export function SearchPage({route}: PageProps<'Search'>) {
  const {target} = route.params;
  const {t} = useTranslation();
  const {currency} = useMoney();
  const [text, setText] = useState(route.params.text ?? '');
  const [opened, setOpened] = useState<{name: string; card?: Card}>();

  function open(name: string, card?: Card) {
    Keyboard.dismiss();
    setOpened({name, card});
  }

  return (
    <Page scroll={false}>
      <View style={styles.top}>
        <SearchField
          autoFocus
          label={t('cards.search.field')}
          value={text}
          onChangeText={setText}
        />
        <NameSuggestions text={text} onPick={open} />
      </View>
      <CardResults
        query={text}
        renderCard={card => (
          <CardLine
            card={card}
            name={card.name}
            detail={typeLineOf(card)}
            aside={<Amount cents={priceOf(card, nearestFinish(card, 'plain'), currency)} />}
            onPress={() => open(card.name, card)}>
            <GameChangerBadge card={card} />
          </CardLine>
        )}
      />
      {opened && (
        <AddCardSheet
          target={target}
          name={opened.name}
          preselected={opened.card}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: {paddingHorizontal: 16, paddingTop: 12, paddingBottom: 8},
});
