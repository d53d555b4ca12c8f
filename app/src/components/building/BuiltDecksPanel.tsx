import {type Holding, tallyOf} from '@deckbuilder/core/collection/holdings';
import {groupBy} from '@deckbuilder/core/shared/collections';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '@/components/cards/Amount';
import {ListRow} from '@/components/shared/ListRow';
import {Panel} from '@/components/shared/Panel';
import {useRows} from '@/hooks/useStore';

/** The built decks as places, each with the count and value of its copies. */
export function BuiltDecksPanel({holdings}: {holdings: readonly Holding[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const byDeck = useMemo(() => groupBy(holdings, ({stack}) => stack.heldBy), [holdings]);
  const decks = useRows('decks')
    .filter(({id}) => byDeck.has(id))
    .sort((a, b) => a.name.localeCompare(b.name));
  if (decks.length === 0) return null;
  return (
    <Panel flush title={t('building.builtDecks')}>
      {decks.map(({id, name}) => {
        const {cards, cents} = tallyOf(byDeck.get(id) ?? []);
        return (
          <ListRow
            key={id}
            icon="cards-outline"
            title={name}
            subtitle={t('cards.count', {count: cards})}
            trailing={<Amount cents={cents} />}
            onPress={() => navigation.navigate('PullList', {deckId: id, showsHeld: true})}
          />
        );
      })}
    </Panel>
  );
}
