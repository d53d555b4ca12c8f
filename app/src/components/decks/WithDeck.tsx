import type {Deck} from '@deckbuilder/core/deckRules/deck';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/shared/Button';
import {Page} from '@/components/shared/Page';
import {EmptyState} from '@/components/shared/States';
import {useRow} from '@/hooks/useStore';

/** Renders a deck's page, or says that the deck is gone: another device may delete it at any time. */
export function WithDeck({deckId, children}: {deckId: string; children(deck: Deck): ReactNode}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deck = useRow('decks', deckId);
  if (deck) return children(deck);
  return (
    <Page>
      <EmptyState icon="cards-variant" title={t('decks.editor.goneTitle')}>
        <Button
          label={t('decks.editor.back')}
          onPress={() => navigation.navigate('Home', {screen: 'Decks'}, {pop: true})}
        />
      </EmptyState>
    </Page>
  );
}
