import {deckHolding} from '@deckbuilder/core/collection/place';
import type {Deck} from '@deckbuilder/core/deckRules/deck';
import {billOf, missingFrom} from '@deckbuilder/core/decks/ownership';
import {cardsOfSet, missingFromSet} from '@deckbuilder/core/insights/missing';
import {useQuery} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardLoading} from '@/components/cards/CardLoading';
import {WithDeck} from '@/components/decks/WithDeck';
import {Page} from '@/components/shared/Page';
import {ErrorState} from '@/components/shared/States';
import {Toggle} from '@/components/shared/Toggle';
import {MissingList} from '@/components/wishlist/MissingList';
import {useServices} from '@/context/services';
import {useDeckSurvey} from '@/hooks/useDeckSurvey';
import {useStacks} from '@/hooks/useStore';
import type {PageProps} from '@/navigation/pages';

function DeckMissing({deck}: {deck: Deck}) {
  const {t} = useTranslation();
  const {store} = useServices();
  const stacks = useStacks();
  const {played} = useDeckSurvey(deck);
  const [countsOtherDecks, setCountsOtherDecks] = useState(false);
  const atHand = useMemo(
    () => stacks.filter(stack => stack.heldBy === deck.id || !deckHolding(store, stack)),
    [stacks, store, deck.id],
  );
  const [notOwned, notAtHand] = [missingFrom(played, stacks), missingFrom(played, atHand)];
  const isAnyInOtherDecks = billOf(notAtHand, 'usd').copies > billOf(notOwned, 'usd').copies;
  return (
    <MissingList isAnyPrinting title={deck.name} missing={countsOtherDecks ? notAtHand : notOwned}>
      {isAnyInOtherDecks && (
        <Toggle
          label={t('wishlist.missing.otherDecks')}
          value={countsOtherDecks}
          onChange={setCountsOtherDecks}
        />
      )}
    </MissingList>
  );
}

export function DeckMissingPage({route}: PageProps<'DeckMissing'>) {
  return <WithDeck deckId={route.params.deckId}>{deck => <DeckMissing deck={deck} />}</WithDeck>;
}

export function SetMissingPage({route}: PageProps<'SetMissing'>) {
  const {code, name} = route.params;
  const {t} = useTranslation();
  const {cards} = useServices();
  const stacks = useStacks();
  const {data, error, refetch} = useQuery({
    queryKey: ['search', {wholeSet: code}],
    queryFn: ({signal}) => cardsOfSet(cards, code, {signal}),
  });
  if (data)
    return (
      <MissingList title={name} missing={missingFromSet(data, stacks)} isAnyPrinting={false} />
    );
  return (
    <Page>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <CardLoading label={t('common.loading')} />
      )}
    </Page>
  );
}
