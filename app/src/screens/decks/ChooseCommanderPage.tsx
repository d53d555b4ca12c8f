import type {Card} from '@deckbuilder/core/cards/card';
import {COMMANDER_SCOPE, partnerScope} from '@deckbuilder/core/decks/cardChoices';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {CandidateLine} from '@/components/decks/CandidateLine';
import {CardChooser} from '@/components/decks/CardChooser';
import {Page} from '@/components/shared/Page';
import {Tag} from '@/components/shared/Tag';
import {useChoice, useDeckEdits} from '@/hooks/useDeckEdits';
import {useOwnership} from '@/hooks/useDeckSurvey';
import {useHeader} from '@/hooks/useHeader';
import {useRow} from '@/hooks/useStore';
import type {PageProps} from '@/navigation/pages';

export function ChooseCommanderPage({route}: PageProps<'ChooseCommander'>) {
  const {deckId, slot} = route.params;
  const {t} = useTranslation();
  const edits = useDeckEdits(deckId);
  const holdingOf = useOwnership(deckId);
  const leader = useRow('decks', deckId)?.cards.find(row => row.section === 'commander');
  const commander = useRow('cards', slot === 'partner' ? leader?.scryfallId : null);
  const scope = useMemo(() => (commander ? partnerScope(commander) : COMMANDER_SCOPE), [commander]);
  const choose = useChoice((card: Card) => edits.appoint(card, slot));
  useHeader({title: t(`decks.summary.choose.${slot}`)});

  return (
    <Page scroll={false}>
      <CardChooser
        scope={scope}
        renderCard={card => (
          <CandidateLine card={card} holding={holdingOf(card)} onPress={() => choose(card)}>
            {!scope.admits(card) && (
              <Tag
                tone="danger"
                label={t(commander ? 'decks.flags.pair' : 'decks.flags.commander')}
              />
            )}
          </CandidateLine>
        )}
      />
    </Page>
  );
}
