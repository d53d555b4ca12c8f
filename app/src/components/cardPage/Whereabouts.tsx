import type {CardCopies} from '@deckbuilder/core/insights/cardCopies';
import {t} from 'i18next';
import {AppText} from '@/components/shared/AppText';
import {Column} from '@/components/shared/Layout';

const NAMED = 4;

const someOf = (names: string[]) =>
  (names.length > NAMED + 1
    ? [...names.slice(0, NAMED), t('cardPage.more', {count: names.length - NAMED})]
    : names
  ).join(', ');

const placeText = ({name, quantity}: CardCopies['places'][number]) =>
  t('cardPage.place', {name: name || t('collection.noLocation'), count: quantity});

/** How many copies of a card the user has and where, in a few lines. Every built deck is named. */
export function Whereabouts({copies: {quantity, places, listedIn}}: {copies: CardCopies}) {
  const inDecks = places.filter(place => place.deck).map(placeText);
  const stored = places.filter(place => !place.deck && (place.name || places.length > 1));
  const lines = [
    inDecks.length > 0 && t('cardPage.inDecks', {places: inDecks.join(', ')}),
    stored.length > 0 && t('cardPage.stored', {places: someOf(stored.map(placeText))}),
    listedIn.length > 0 && t('cardPage.listed', {decks: someOf(listedIn.map(deck => deck.name))}),
  ];
  return (
    <Column accessible gap={2} testID="whereabouts">
      <AppText variant="label">
        {quantity > 0 ? t('cardPage.owned', {count: quantity}) : t('cardPage.notOwned')}
      </AppText>
      {lines.filter(Boolean).map((line, at) => (
        <AppText key={at} variant="small">
          {line}
        </AppText>
      ))}
    </Column>
  );
}
