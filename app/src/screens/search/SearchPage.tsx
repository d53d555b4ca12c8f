import type {Card, Finish} from '@deckbuilder/core/cards/card';
import {typeLineOf} from '@deckbuilder/core/cards/card';
import {nearestFinish, priceOf} from '@deckbuilder/core/cards/money';
import {addToTarget} from '@deckbuilder/core/collection/target';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Amount} from '../../components/cards/Amount';
import {CardLine} from '../../components/cards/CardLine';
import {CardResults} from '../../components/cards/CardResults';
import {GameChangerBadge} from '../../components/cards/GameChangerBadge';
import {PrintingSheet} from '../../components/cards/PrintingSheet';
import {AppText} from '../../components/shared/AppText';
import {Row} from '../../components/shared/Layout';
import {Page} from '../../components/shared/Page';
import {SearchField} from '../../components/shared/SearchField';
import {Stepper} from '../../components/shared/Stepper';
import {useMoney} from '../../hooks/useMoney';
import {useSave} from '../../hooks/useStore';
import type {PageProps} from '../../navigation/pages';
import {NameSuggestions} from './NameSuggestions';

export function SearchPage({route}: PageProps<'Search'>) {
  const {target} = route.params;
  const {t} = useTranslation();
  const {currency} = useMoney();
  const save = useSave();
  const [text, setText] = useState(route.params.text ?? '');
  const [opened, setOpened] = useState<{name: string; card?: Card}>();
  const [quantity, setQuantity] = useState(1);

  function open(name: string, card?: Card) {
    Keyboard.dismiss();
    setQuantity(1);
    setOpened({name, card});
  }

  async function add(card: Card, finish: Finish) {
    const done = t('cards.search.added', {count: quantity, name: card.name});
    const saved = await save(tx => addToTarget(tx, target, [{card, finish, quantity}]), {
      done,
      undoable: true,
    });
    if (saved) setOpened(undefined);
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
        <PrintingSheet
          name={opened.name}
          preselected={opened.card?.digital ? undefined : opened.card}
          confirmLabel={t(`cards.search.addTo.${target.kind}`)}
          onConfirm={add}
          onClose={() => setOpened(undefined)}>
          <Row>
            <AppText style={styles.grow}>{t('cards.quantity')}</AppText>
            <Stepper label={t('cards.quantity')} value={quantity} onChange={setQuantity} />
          </Row>
        </PrintingSheet>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: {paddingHorizontal: 16, paddingTop: 12, paddingBottom: 8},
  grow: {flex: 1},
});
