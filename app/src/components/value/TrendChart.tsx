import {gapsIn, type Point} from '@deckbuilder/core/insights/series';
import {daysBetween} from '@deckbuilder/core/shared/days';
import {minBy} from 'es-toolkit/array';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type GestureResponderEvent, View} from 'react-native';
// The package's index also loads bar charts, which need a native gradient library.
import {LineChart} from 'react-native-gifted-charts/dist/LineChart';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {useMoney} from '@/hooks/useMoney';
import {changeText, changeTone} from '@/locale/changeText';
import {dayText} from '@/locale/dateText';
import {defineLook, usePalette} from '@/theme/look';

const HEIGHT = 160;
/** Keeps the dots at the ends whole. */
const INSET = 6;
/** Of the height, the share above the highest point and below the lowest. */
const MARGIN = 0.08;

interface Props {
  /** At least two, oldest first. */
  points: readonly Point[];
}

function extentOf(points: Props['points']) {
  const amounts = points.map(point => point.cents);
  return {low: Math.min(...amounts), high: Math.max(...amounts)};
}

/** How far from the left a point is drawn. Days are to scale, however many are recorded. */
function placeOf(points: Props['points'], {day}: Point, width: number) {
  const [first, last] = [points[0]!.day, points[points.length - 1]!.day];
  return INSET + ((width - 2 * INSET) * daysBetween(first, day)) / daysBetween(first, last);
}

const Line = memo(({points, width}: Props & {width: number}) => {
  const palette = usePalette();
  const {low, high} = extentOf(points);
  const gaps = gapsIn(points);
  const data = points.map((point, at) => ({
    value:
      100 * (high > low ? MARGIN + ((1 - 2 * MARGIN) * (point.cents - low)) / (high - low) : 0.5),
    spacing: placeOf(points, points[at + 1] ?? point, width) - placeOf(points, point, width),
    hideDataPoint: !gaps.includes(at) && !gaps.includes(at - 1) && at < points.length - 1,
  }));
  return (
    <LineChart
      disableScroll
      hideYAxisText
      data={data}
      lineSegments={gaps.map(at => ({startIndex: at, endIndex: at + 1, color: 'transparent'}))}
      width={width}
      height={HEIGHT}
      maxValue={100}
      noOfSections={4}
      initialSpacing={INSET}
      endSpacing={INSET}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisLabelsHeight={0}
      color={palette.accent}
      dataPointsColor={palette.accent}
      xAxisColor={palette.border}
      rulesColor={palette.border}
    />
  );
});

/** An amount over time. It shows the latest day's, or that of the day under the finger. */
export function TrendChart({points}: Props) {
  const {t} = useTranslation();
  const styles = useLook();
  const {currency, money} = useMoney();
  const [width, setWidth] = useState(0);
  const [touchedDay, setTouchedDay] = useState<string>();
  const [first, last] = [points[0]!, points[points.length - 1]!];
  const touched = points.find(point => point.day === touchedDay);
  const shown = touched ?? last;
  const change = shown.cents - first.cents;
  const {low, high} = extentOf(points);
  const follow = ({nativeEvent: {locationX}}: GestureResponderEvent) =>
    setTouchedDay(minBy(points, point => Math.abs(placeOf(points, point, width) - locationX))?.day);

  return (
    <Column gap={4}>
      <Column accessible gap={0} testID="chart-reading">
        <Row wrap>
          <AppText variant="figure">{money(shown.cents)}</AppText>
          <AppText variant="caption">{dayText(shown.day)}</AppText>
        </Row>
        <AppText variant="label" tone={changeTone(change)}>
          {t('value.chart.since', {
            change: changeText(change, currency, first.cents),
            date: dayText(first.day),
          })}
        </AppText>
      </Column>
      <View
        accessible
        role="img"
        aria-label={t('value.chart.spoken', {
          first: money(first.cents),
          from: dayText(first.day),
          last: money(last.cents),
          to: dayText(last.day),
        })}
        style={styles.plot}
        onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setWidth(layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        onResponderTerminate={() => setTouchedDay(undefined)}>
        <View aria-hidden style={styles.untouchable}>
          {width > 0 && (
            <Line key={`${first.day} ${points.length}`} points={points} width={width} />
          )}
        </View>
        {touched && (
          <View
            style={[styles.untouchable, styles.mark, {left: placeOf(points, touched, width)}]}
          />
        )}
      </View>
      <Row style={styles.ends}>
        <AppText variant="caption">{dayText(first.day)}</AppText>
        <AppText variant="caption">{dayText(last.day)}</AppText>
      </Row>
      <AppText variant="small">
        {t('value.chart.range', {low: money(low), high: money(high)})}
      </AppText>
      {gapsIn(points).length > 0 && <AppText variant="caption">{t('value.chart.gaps')}</AppText>}
    </Column>
  );
}

const useLook = defineLook(palette => ({
  plot: {height: HEIGHT + 16, overflow: 'hidden'},
  untouchable: {pointerEvents: 'none'},
  mark: {position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: palette.muted},
  ends: {justifyContent: 'space-between'},
}));
