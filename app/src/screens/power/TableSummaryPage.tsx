import {frontName} from '@deckbuilder/core/cards/names';
import {t} from 'i18next';
import {CardPicture} from '@/components/cards/CardPicture';
import {BracketScale} from '@/components/power/BracketScale';
import {ScoredDeckGate} from '@/components/power/ScoredDeckGate';
import {ScoreFigures} from '@/components/power/ScoreFigures';
import {comboTexts, commandersText, saltLabel, summaryText} from '@/components/power/summaryText';
import {UnscoredNotice} from '@/components/power/UnscoredNotice';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Column, Row} from '@/components/shared/Layout';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import type {ScoredDeck} from '@/hooks/useDeckScore';
import {reasonLine, saltText, verdictText} from '@/locale/powerText';
import type {PageProps} from '@/navigation/pages';
import {shareText} from '@/services/sharing';
import {showError, showToast} from '@/services/toast';

export function TableSummaryPage({route}: PageProps<'TableSummary'>) {
  return (
    <ScoredDeckGate deckId={route.params.deckId}>
      {scored => <Summary {...scored} />}
    </ScoredDeckGate>
  );
}

async function share(scored: ScoredDeck) {
  const outcome = await shareText(summaryText(scored)).catch(showError);
  if (outcome === 'copied') showToast({text: t('power.summary.copied'), tone: 'money'});
}

function Summary(scored: ScoredDeck) {
  const {deck, lines, score} = scored;
  const commander = lines.find(line => line.isCommander)?.card;
  return (
    <Page
      footer={
        <Button
          grow
          icon="share-variant"
          label={t('power.summary.share')}
          onPress={() => share(scored)}
        />
      }>
      <UnscoredNotice {...scored} />
      <Panel>
        <Row gap={12}>
          {commander && <CardPicture card={commander} width={46} />}
          <Column grow gap={0}>
            <AppText role="heading" variant="title">
              {verdictText(score)}
            </AppText>
            <AppText variant="label" numberOfLines={1}>
              {deck.name}
            </AppText>
            {commander && <AppText variant="caption">{commandersText(scored)}</AppText>}
          </Column>
        </Row>
        <BracketScale score={score} />
        <ScoreFigures
          figures={[
            {label: t('power.summary.crispi'), value: score.crispi.score.toFixed(1)},
            {label: saltLabel(scored), value: saltText(score.salt.total)},
            {label: t('power.gameChangers.title'), value: score.gameChangers.length},
          ]}
        />
        {score.playsLike > score.bracket && (
          <Fact
            label={t('power.reasons.playsLike', {bracket: score.playsLike})}
            items={score.playsLikeReasons.map(reasonLine)}
            most={2}
          />
        )}
        <Fact
          label={t('power.gameChangers.title')}
          items={score.gameChangers.map(card => frontName(card.name))}
          most={8}
          separator=" · "
        />
        <Fact label={t('power.combos.title')} items={comboTexts(scored)} most={3} />
      </Panel>
    </Page>
  );
}

interface FactProps {
  label: string;
  items: string[];
  /** How many fit on the one screen. The shared text has them all. */
  most: number;
  separator?: string;
}

function Fact({label, items, most, separator = '\n'}: FactProps) {
  const shown = items.slice(0, most).join(separator) || t('power.summary.none');
  const count = items.length - most;
  return (
    <Column gap={2}>
      <AppText variant="overline">{label}</AppText>
      <AppText variant="small">
        {count > 0 ? t('power.summary.more', {shown, count}) : shown}
      </AppText>
    </Column>
  );
}
