import {type Card, typeLineOf} from '@deckbuilder/core/cards/card';
import {nearestFinish, priceOf} from '@deckbuilder/core/cards/money';
import {type ReactNode, useState} from 'react';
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
import type {Routes} from '@/navigation/pages';
import {NameSuggestions} from './NameSuggestions';

interface SearchProps {
  initialText?: string;
  /** A suggested name comes without a card. */
  onPick(name: string, card?: Card): void;
  children?: ReactNode;
}

/** A page that searches every card. */
export function AllCardsSearch({initialText = '', onPick, children}: SearchProps) {
  const {t} = useTranslation();
  const {currency} = useMoney();
  const [text, setText] = useState(initialText);

  function open(name: string, card?: Card) {
    Keyboard.dismiss();
    onPick(name, card);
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
      {children}
    </Page>
  );
}

interface Props {
  route: {params: Routes['Search']};
  /** Adds the card that is picked. */
  AddSheet?: typeof AddCardSheet;
}

export function SearchPage({
  route: {
    params: {target, text},
  },
  AddSheet = AddCardSheet,
}: Props) {
  const [opened, setOpened] = useState<{name: string; card?: Card}>();
  return (
    <AllCardsSearch initialText={text} onPick={(name, card) => setOpened({name, card})}>
      {opened && (
        <AddSheet
          target={target}
          name={opened.name}
          preselected={opened.card}
          onClose={() => setOpened(undefined)}
        />
      )}
    </AllCardsSearch>
  );
}

const styles = StyleSheet.create({
  top: {paddingHorizontal: 16, paddingTop: 12, paddingBottom: 8},
});
