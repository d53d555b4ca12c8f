import type {Card} from '@deckbuilder/core/cards/card';
import {ANY_CARD} from '@deckbuilder/core/decks/cardChoices';
import {useTranslation} from 'react-i18next';
import {CandidateLine} from '@/components/decks/CandidateLine';
import {CardChooser} from '@/components/decks/CardChooser';
import {Page} from '@/components/shared/Page';
import {useChoice, useDeckEdits} from '@/hooks/useDeckEdits';
import {useOwnership} from '@/hooks/useDeckSurvey';
import {useHeader} from '@/hooks/useHeader';
import type {PageProps} from '@/navigation/pages';

export function ReplaceCardPage({route}: PageProps<'ReplaceCard'>) {
  const {deckId, row} = route.params;
  const {t} = useTranslation();
  const edits = useDeckEdits(deckId);
  const holdingOf = useOwnership(deckId);
  const choose = useChoice((card: Card) => edits.replace(row, card));
  useHeader({title: t('decks.card.findTitle', {name: row.name})});
  return (
    <Page scroll={false}>
      <CardChooser
        scope={ANY_CARD}
        initialText={row.name}
        renderCard={card => (
          <CandidateLine card={card} holding={holdingOf(card)} onPress={() => choose(card)} />
        )}
      />
    </Page>
  );
}
