import {annoyanceOf} from '@deckbuilder/core/scoring/salt/cardSalt';
import {type SaltLine, TYPICAL_PRECON_SALT} from '@deckbuilder/core/scoring/salt/deckSalt';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CardLine} from '@/components/cards/CardLine';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {Panel} from '@/components/shared/Panel';
import {ProgressBar} from '@/components/shared/ProgressBar';
import {Tag} from '@/components/shared/Tag';
import type {ScoredDeck} from '@/hooks/useDeckScore';
import {saltComparison, saltText} from '@/locale/powerText';
import {ShortList} from './ShortList';

/** Below this a card hardly annoys anyone, and a reason would only puzzle. */
const NOTABLE_SALT = 0.5;

export function SaltPanel({score: {salt}}: ScoredDeck) {
  const {t} = useTranslation();
  const surveyed = salt.cards.filter(line => line.isSurveyed).length;
  const source = surveyed === 0 ? 'estimated' : surveyed < salt.cards.length ? 'mixed' : 'surveyed';
  const scale = Math.max(salt.total, 2 * TYPICAL_PRECON_SALT);
  const bars = [
    {label: t('power.salt.thisDeck'), share: salt.total / scale, tone: 'warning' as const},
    {label: t('power.salt.precon'), share: TYPICAL_PRECON_SALT / scale},
  ];
  return (
    <Panel
      title={t('power.salt.title')}
      aside={<AppText variant="title">{saltText(salt.total)}</AppText>}>
      <Column gap={4}>
        {bars.map(bar => (
          <Row key={bar.label}>
            <AppText variant="caption" style={styles.barLabel}>
              {bar.label}
            </AppText>
            <Column grow>
              <ProgressBar {...bar} />
            </Column>
          </Row>
        ))}
      </Column>
      <AppText variant="small">{saltComparison(salt.total)}</AppText>
      {salt.cards.length > 0 && <AppText variant="overline">{t('power.salt.saltiest')}</AppText>}
      <ShortList
        items={salt.cards}
        render={line => <SaltRow key={line.card.scryfallId} {...line} />}
      />
      <AppText variant="caption">
        {t(`power.salt.sources.${source}`, {surveyed, total: salt.cards.length})}
      </AppText>
    </Panel>
  );
}

function SaltRow({card, qty, salt, isSurveyed}: SaltLine) {
  const {t} = useTranslation();
  const annoyance = salt >= NOTABLE_SALT ? annoyanceOf(card) : undefined;
  return (
    <CardLine
      card={card}
      name={qty > 1 ? t('power.salt.copies', {qty, name: card.name}) : card.name}
      detail={t(isSurveyed ? 'power.salt.surveyed' : 'power.salt.estimated')}
      aside={<AppText variant="strong">{salt.toFixed(2)}</AppText>}>
      {annoyance && <Tag tone="warning" label={t(`power.salt.annoyances.${annoyance}`)} />}
    </CardLine>
  );
}

const styles = StyleSheet.create({barLabel: {width: '25%'}});
