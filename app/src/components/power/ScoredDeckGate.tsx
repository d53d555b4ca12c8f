import type {Deck} from '@deckbuilder/core/decks/deck';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type ScoredDeck, useDeckScore} from '../../hooks/useDeckScore';
import {useRow} from '../../hooks/useStore';
import {Page} from '../shared/Page';
import {EmptyState} from '../shared/States';

type Render = (scored: ScoredDeck) => ReactNode;

/** Scores a deck for a page, or says why there is nothing to score. */
export function ScoredDeckGate({deckId, children}: {deckId: string; children: Render}) {
  const {t} = useTranslation();
  const deck = useRow('decks', deckId);
  if (deck?.cards.some(row => row.section !== 'maybe'))
    return <Scored deck={deck} render={children} />;
  return (
    <Page>
      {deck ? (
        <EmptyState icon="gauge-empty" title={t('power.emptyTitle')} hint={t('power.emptyHint')} />
      ) : (
        <EmptyState icon="delete-outline" title={t('power.deckGone')} />
      )}
    </Page>
  );
}

function Scored({deck, render}: {deck: Deck; render: Render}) {
  return render(useDeckScore(deck));
}
