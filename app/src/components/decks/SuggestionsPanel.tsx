import {frontName} from '@deckbuilder/core/cards/names';
import {isBasicLand} from '@deckbuilder/core/cards/card';
import {deckPriceOf} from '@deckbuilder/core/decks/ownership';
import type {Suggestion} from '@deckbuilder/core/decks/suggestions';
import type {DeckSurvey} from '@deckbuilder/core/decks/survey';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Amount} from '@/components/cards/Amount';
import {CardPicture} from '@/components/cards/CardPicture';
import {GameChangerBadge} from '@/components/cards/cardTags';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Column, Row} from '@/components/shared/Layout';
import {Notice} from '@/components/shared/Notice';
import {Panel} from '@/components/shared/Panel';
import {ErrorState, LoadingState} from '@/components/shared/States';
import {Tag} from '@/components/shared/Tag';
import {useSuggestions} from '@/hooks/useDeckAdvice';
import {useDeckEdits} from '@/hooks/useDeckEdits';
import {useOwnership} from '@/hooks/useDeckSurvey';
import {useMoney} from '@/hooks/useMoney';
import {holdingText} from './deckText';

function Change({deckId, suggestion}: {deckId: string; suggestion: Suggestion}) {
  const {t} = useTranslation();
  const {currency} = useMoney();
  const edits = useDeckEdits(deckId);
  const {add, cut, isOwned, why, whyCut} = suggestion;
  const holding = useOwnership(deckId)(add);
  const names = {add: frontName(add.name), cut: frontName(cut.name)};
  return (
    <Row gap={12} style={styles.top}>
      <CardPicture card={add} width={56} />
      <Column grow gap={4} style={styles.top}>
        <AppText variant="label">{t('decks.advice.add', names)}</AppText>
        <AppText variant="caption">
          {'gap' in why ? t(`decks.advice.gaps.${why.gap}`) : t(`decks.jobs.${why.job}`)}
        </AppText>
        <Row wrap gap={4}>
          {!isBasicLand(add) && (
            <Tag tone={isOwned ? 'money' : undefined} label={holdingText(holding)} />
          )}
          {!isOwned && <Amount variant="caption" cents={deckPriceOf(add, currency)} />}
          <GameChangerBadge card={add} />
        </Row>
        <AppText variant="label">{t('decks.advice.cut', names)}</AppText>
        <AppText variant="caption">{t(`decks.faults.${whyCut}`)}</AppText>
        <Button
          kind="outlined"
          icon="swap-horizontal"
          label={t('decks.advice.swap')}
          aria-label={t('decks.advice.swapLabel', names)}
          onPress={() => edits.swap(add, cut)}
        />
      </Column>
    </Row>
  );
}

export function SuggestionsPanel({survey}: {survey: DeckSurvey}) {
  const {t} = useTranslation();
  const {suggestions = [], isLoading, isOwnedOnly, error, retry} = useSuggestions(survey);
  return (
    <Panel title={t('decks.advice.title')}>
      {suggestions.map((suggestion, at) => (
        <Change key={at} deckId={survey.deck.id} suggestion={suggestion} />
      ))}
      {isLoading && <LoadingState label={t('decks.advice.looking')} />}
      {error && <ErrorState error={error} onRetry={retry} />}
      {isOwnedOnly && <Notice icon="wifi-off" text={t('decks.advice.ownedOnly')} />}
      {!isLoading && !error && (
        <AppText variant="caption">
          {t(suggestions.length > 0 ? 'decks.advice.note' : 'decks.advice.none')}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({top: {alignItems: 'flex-start'}});
