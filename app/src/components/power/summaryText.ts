import {standingOf} from '@deckbuilder/core/scoring/standing';
import {t} from 'i18next';
import type {ScoredDeck} from '@/hooks/useDeckScore';
import {
  namesText,
  pairText,
  reasonLine,
  saltComparison,
  saltText,
  standingText,
  verdictText,
} from '@/locale/powerText';
import {unscoredCount} from './UnscoredNotice';

export const commandersText = ({lines}: ScoredDeck) =>
  pairText(lines.filter(line => line.isCommander).map(line => line.card));

export const comboTexts = ({score}: ScoredDeck) =>
  score.combos.map(({cards, isEarly}) =>
    t(isEarly ? 'power.summary.earlyCombo' : 'power.summary.lateCombo', {cards: pairText(cards)}),
  );

export const saltLabel = ({score}: ScoredDeck) =>
  t(
    score.salt.cards.every(line => line.isSurveyed)
      ? 'power.salt.title'
      : 'power.summary.estimatedSalt',
  );

/** The table summary as a message. */
export function summaryText(scored: ScoredDeck): string {
  const {deck, score} = scored;
  const standing = standingOf(score);
  const count = unscoredCount(scored);
  const line = (label: string, text: string) =>
    t('power.summary.line', {label, text: text || t('power.summary.none')});
  return [
    deck.name,
    commandersText(scored),
    verdictText(score),
    ...score.playsLikeReasons.map(reasonLine),
    line(t('power.gameChangers.title'), namesText(score.gameChangers)),
    line(t('power.combos.title'), comboTexts(scored).join(' · ')),
    line(saltLabel(scored), `${saltText(score.salt.total)} · ${saltComparison(score.salt.total)}`),
    line(t('power.summary.crispi'), score.crispi.score.toFixed(1)),
    standing && standingText(standing),
    count > 0 && t('power.unscored', {count}),
  ]
    .filter(Boolean)
    .join('\n');
}
