import {type Curve, type CurveBar, TOP_BAR} from '@deckbuilder/core/deckRules/curve';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Row} from '@/components/shared/Layout';
import {Panel} from '@/components/shared/Panel';
import {Touchable} from '@/components/shared/Touchable';
import {defineLook, usePalette} from '@/theme/look';
import {CURVE_FILLS, TOUCH_TARGET} from '@/theme/palette';
import {CardListSheet, listedLines} from './CardListSheet';

const TALLEST = 84;
const LOWEST_PART = 6;
const GUTTER = 16;

const valueText = (value: number) => (value === TOP_BAR ? `${value}+` : `${value}`);

interface BarProps {
  bar: CurveBar;
  value: number;
  /** The height of one card. */
  unit: number;
  onPress(): void;
}

/** Creatures are solid and other spells hollow, so the split needs no colour vision. */
function Bar({bar: {count, creatures}, value, unit, onPress}: BarProps) {
  const {t} = useTranslation();
  const styles = useLook();
  const fill = CURVE_FILLS[value];
  const part = (cards: number) => ({
    height: Math.max(cards * unit, LOWEST_PART),
    borderColor: fill,
  });
  return (
    <Touchable
      aria-label={t('decks.curve.bar', {value: valueText(value), count, creatures})}
      onPress={onPress}
      style={styles.column}>
      <AppText variant="label" tone={count > 0 ? 'text' : 'muted'}>
        {count}
      </AppText>
      {count > creatures && <View style={[styles.part, styles.top, part(count - creatures)]} />}
      {creatures > 0 && (
        <View
          style={[
            styles.part,
            count === creatures && styles.top,
            part(creatures),
            {backgroundColor: fill},
          ]}
        />
      )}
      <View style={styles.axis}>
        <AppText variant="caption" centered>
          {valueText(value)}
        </AppText>
      </View>
    </Touchable>
  );
}

export function CurvePanel({curve: {bars, average}}: {curve: Curve}) {
  const {t} = useTranslation();
  const styles = useLook();
  const {surface} = usePalette();
  const [opened, setOpened] = useState<number>();
  const isNarrow = useWindowDimensions().width < bars.length * TOUCH_TARGET + 2 * GUTTER;
  const unit = TALLEST / Math.max(...bars.map(bar => bar.count), 1);
  return (
    <Panel
      style={isNarrow && styles.band}
      title={t('decks.curve.title')}
      aside={
        average !== null && (
          <AppText variant="small" tone="muted">
            {t('decks.curve.average', {average: average.toFixed(2)})}
          </AppText>
        )
      }>
      <View style={styles.chart}>
        {bars.map((bar, value) => (
          <Bar key={value} bar={bar} value={value} unit={unit} onPress={() => setOpened(value)} />
        ))}
      </View>
      <Row gap={6} style={styles.legend}>
        <View style={styles.key} />
        <AppText variant="caption">{t('decks.curve.creatures')}</AppText>
        <View style={[styles.key, {backgroundColor: surface}]} />
        <AppText variant="caption">{t('decks.curve.others')}</AppText>
      </Row>
      {opened !== undefined && (
        <CardListSheet
          title={t('decks.curve.listTitle', {value: valueText(opened)})}
          cards={listedLines(bars[opened]?.lines ?? [])}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Panel>
  );
}

const useLook = defineLook(palette => ({
  // Each column is a touch target, so they take the panel's padding and, on a small phone, the page's.
  chart: {flexDirection: 'row', marginHorizontal: -GUTTER},
  band: {marginHorizontal: -GUTTER, borderRadius: 0},
  column: {flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end'},
  part: {width: '68%', borderWidth: 2},
  top: {borderTopLeftRadius: 4, borderTopRightRadius: 4},
  axis: {alignSelf: 'stretch', paddingTop: 4, borderTopWidth: 1, borderColor: palette.border},
  legend: {justifyContent: 'center'},
  key: {
    width: 12,
    height: 12,
    marginLeft: 8,
    borderRadius: 2,
    borderWidth: 2,
    borderColor: CURVE_FILLS[4],
    backgroundColor: CURVE_FILLS[4],
  },
}));
