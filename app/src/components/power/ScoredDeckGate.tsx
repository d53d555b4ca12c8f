import type {Deck} from '@deckbuilder/core/deckRules/deck';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {WithDeck} from '@/components/decks/WithDeck';
import {Page} from '@/components/shared/Page';
import {EmptyState} from '@/components/shared/States';
import {type ScoredDeck, useDeckScore} from '@/hooks/useDeckScore';

type Render = (scored: ScoredDeck) => ReactNode;

/** Scores a deck for a page, or says why there is nothing to score. */
export function ScoredDeckGate({deckId, children}: {deckId: string; children: Render}) {
  return <WithDeck deckId={deckId}>{deck => <Scored deck={deck} render={children} />}</WithDeck>;
}

function Scored({deck, render}: {deck: Deck; render: Render}) {
  const {t} = useTranslation();
  const scored = useDeckScore(deck);
  if (scored.played.length > 0) return render(scored);
  return (
    <Page>
      <EmptyState icon="gauge-empty" title={t('power.emptyTitle')} hint={t('power.emptyHint')} />
    </Page>
  );
}
