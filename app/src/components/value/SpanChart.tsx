import {lastDays, type Point} from '@deckbuilder/core/insights/series';
import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Segments} from '@/components/shared/Segments';
import {useServices} from '@/context/services';
import {TrendChart} from './TrendChart';

const YEAR_DAYS = 365;
const SPANS = [7, 30, 90, YEAR_DAYS];

interface Props<P> {
  points: readonly P[];
  /** More about the points that are on show. */
  below?(shown: P[]): ReactNode;
}

/** A chart with a choice of period, or the reason why there is none. */
export function SpanChart<P extends Point>({points, below}: Props<P>) {
  const {t} = useTranslation();
  const {config} = useServices();
  const [span, setSpan] = useState(30);
  const shown = useMemo(() => lastDays(points, span), [points, span]);
  if (points.length < 2) return <AppText tone="muted">{t('value.chart.none')}</AppText>;
  return (
    <>
      {shown.length < 2 ? (
        <AppText tone="muted">{t('value.chart.tooFew')}</AppText>
      ) : (
        <TrendChart key={span} points={shown} />
      )}
      <Segments
        label={t('value.chart.span')}
        options={SPANS}
        value={span}
        labelOf={count => (count === YEAR_DAYS ? t('value.chart.year') : t('value.days', {count}))}
        onChange={setSpan}
      />
      {shown.length >= 2 && below?.(shown)}
      {config.cards.kind === 'demo' && (
        <AppText variant="caption">{t('value.chart.invented')}</AppText>
      )}
    </>
  );
}
