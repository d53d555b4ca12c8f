import {changeDetails} from '@deckbuilder/core/decks/edits';
import {standingOf} from '@deckbuilder/core/scoring/standing';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Notice} from '@/components/shared/Notice';
import {Panel} from '@/components/shared/Panel';
import {Segments} from '@/components/shared/Segments';
import type {ScoredDeck} from '@/hooks/useDeckScore';
import {useSave} from '@/hooks/useStore';
import {namesText, standingText, verdictText} from '@/locale/powerText';
import {BracketScale} from './BracketScale';
import {ReasonList} from './ReasonList';

const INTENTS = ['casual', 'normal', 'cedh'] as const;

export function BracketPanel({deck, score}: ScoredDeck) {
  const {t} = useTranslation();
  const save = useSave();
  const standing = standingOf(score);
  const isByIntent = score.reasons.length === 0 || deck.intent === 'cedh';
  return (
    <Panel title={verdictText(score)}>
      <BracketScale score={score} />
      {standing && <AppText>{standingText(standing)}</AppText>}
      {isByIntent && (
        <AppText variant="small" tone="muted">
          {t(`power.reasons.${deck.intent}`)}
        </AppText>
      )}
      <ReasonList tone="accent" reasons={score.reasons} />
      {score.playsLike > score.bracket && (
        <AppText variant="overline" tone="warning">
          {t('power.reasons.playsLike', {bracket: score.playsLike})}
        </AppText>
      )}
      <ReasonList tone="warning" reasons={score.playsLikeReasons} />
      {score.disputedDenial.length > 0 && (
        <Notice text={t('power.reasons.disputed', {cards: namesText(score.disputedDenial)})} />
      )}
      <AppText variant="overline">{t('power.intent.label')}</AppText>
      <Segments
        label={t('power.intent.label')}
        options={INTENTS}
        value={deck.intent}
        labelOf={intent => t(`power.intent.${intent}`)}
        onChange={intent => save(tx => changeDetails(tx, deck.id, {intent}))}
      />
      <AppText variant="caption">{t('power.intent.hint')}</AppText>
    </Panel>
  );
}
