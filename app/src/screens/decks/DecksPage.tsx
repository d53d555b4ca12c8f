import {foldText} from '@deckbuilder/core/cards/names';
import type {Deck} from '@deckbuilder/core/deckRules/deck';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PackageButton} from '@/components/ai/PackageButton';
import {WaitingDrafts} from '@/components/ai/WaitingDrafts';
import {FirstSyncGate} from '@/components/collection/FirstSyncGate';
import {DeckTile} from '@/components/decks/DeckTile';
import {Button} from '@/components/shared/Button';
import {FloatingButton} from '@/components/shared/FloatingButton';
import {Column} from '@/components/shared/Layout';
import {ListPage} from '@/components/shared/ListPage';
import {Page} from '@/components/shared/Page';
import {SearchField} from '@/components/shared/SearchField';
import {EmptyState} from '@/components/shared/States';
import {useHeader} from '@/hooks/useHeader';
import {useRows} from '@/hooks/useStore';

const SEARCH_FROM = 8;
const HEADER_BUTTONS = <PackageButton />;

function matching(decks: readonly Deck[], text: string) {
  const wanted = foldText(text.trim());
  const titlesOf = (deck: Deck) => [deck, ...deck.cards.filter(row => row.section === 'commander')];
  return decks.filter(
    deck => !wanted || titlesOf(deck).some(({name}) => foldText(name).includes(wanted)),
  );
}

export function DecksPage() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const decks = useRows('decks');
  const [text, setText] = useState('');
  useHeader({buttons: HEADER_BUTTONS});
  const add = () => navigation.navigate('DeckForm', {});

  if (decks.length === 0) {
    return (
      <Page>
        <WaitingDrafts />
        <FirstSyncGate
          actions={
            <Button kind="outlined" icon="plus" label={t('decks.list.add')} onPress={add} />
          }>
          <EmptyState
            icon="cards-variant"
            title={t('decks.list.emptyTitle')}
            hint={t('decks.list.emptyHint')}>
            <Button icon="plus" label={t('decks.list.add')} onPress={add} />
          </EmptyState>
        </FirstSyncGate>
      </Page>
    );
  }
  return (
    <ListPage
      items={matching(decks, text).sort((a, b) => b.updatedAt - a.updatedAt)}
      keyOf={item => item.id}
      renderItem={item => <DeckTile deck={item} />}
      header={
        <Column>
          <WaitingDrafts />
          {(decks.length >= SEARCH_FROM || text !== '') && (
            <SearchField label={t('decks.list.search')} value={text} onChangeText={setText} />
          )}
        </Column>
      }
      empty={<EmptyState icon="magnify-close" title={t('decks.list.noMatch')} />}>
      <FloatingButton icon="plus" label={t('decks.list.add')} onPress={add} />
    </ListPage>
  );
}
