import type {PriceHistory} from '@deckbuilder/core/api/catalogue';
import type {Stock} from '@deckbuilder/core/insights/stock';
import {
  CAUSES,
  causesOf,
  unchanging,
  type ValuePoint,
  valueSeries,
} from '@deckbuilder/core/insights/valueSeries';
import {DAY_MS} from '@deckbuilder/core/shared/days';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {Segments} from '@/components/shared/Segments';
import {useMoney} from '@/hooks/useMoney';
import {changeText, changeTone} from '@/locale/changeText';
import {SpanChart} from './SpanChart';

const VIEWS = ['held', 'today'] as const;

function CauseLines({points}: {points: ValuePoint[]}) {
  const {t} = useTranslation();
  const {currency} = useMoney();
  const causes = causesOf(points);
  return (
    <Column gap={4} testID="causes">
      {CAUSES.filter(cause => cause === 'prices' || causes[cause] !== 0).map(cause => (
        <Row key={cause} accessible>
          <Column grow>
            <AppText variant="small">{t(`value.causes.${cause}`)}</AppText>
          </Column>
          <AppText variant="label" tone={cause === 'prices' ? changeTone(causes.prices) : 'text'}>
            {changeText(causes[cause], currency)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

/** The collection's value over time, and how much of its change is prices and how much cards. */
export function ValueChart({stock, history}: {stock: Stock; history: PriceHistory}) {
  const {t} = useTranslation();
  // A collection that has only just been entered would be a flat line at zero.
  const [view, setView] = useState<(typeof VIEWS)[number]>(() => {
    const yesterday = Date.now() / DAY_MS - 1;
    return stock.movements.some(({day}) => day < yesterday) ? 'held' : 'today';
  });
  const points = useMemo(
    () => valueSeries(view === 'held' ? stock : unchanging(stock), history),
    [view, stock, history],
  );
  return (
    <>
      {points.length > 1 && (
        <Column gap={4}>
          <Segments
            label={t('value.chart.shows')}
            options={VIEWS}
            value={view}
            labelOf={each => t(`value.chart.views.${each}`)}
            onChange={setView}
          />
          <AppText variant="caption">{t(`value.chart.hints.${view}`)}</AppText>
        </Column>
      )}
      <SpanChart points={points} below={shown => <CauseLines points={shown} />} />
    </>
  );
}
