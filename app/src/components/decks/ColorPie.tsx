import type {PieSlice, SliceKind} from '@deckbuilder/core/deckRules/colorPie';
import {sumBy} from 'es-toolkit/math';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {Panel} from '@/components/shared/Panel';
import {Touchable} from '@/components/shared/Touchable';
import {usePalette} from '@/theme/look';
import {INK, MANA_FILLS, MULTICOLOR_FILL} from '@/theme/palette';
import {CardListSheet, listedLines} from './CardListSheet';
import {colorText, percentText} from './deckText';

const SIZE = 128;
const CENTER = SIZE / 2;
const RADIUS = CENTER - 1;
const DOT = 20;
/** A thinner slice has no room for its letter, and is told by the legend alone. */
const LETTERED_FROM = 0.05;

const fillOf = (kind: SliceKind) => (kind === 'multi' ? MULTICOLOR_FILL : MANA_FILLS[kind]);
const letterOf = (kind: SliceKind) => (kind === 'multi' ? 'M' : kind);

/** `turn` runs clockwise from the top, from 0 to 1. */
function pointAt(turn: number, radius: number) {
  const angle = turn * 2 * Math.PI;
  return {x: CENTER + radius * Math.sin(angle), y: CENTER - radius * Math.cos(angle)};
}

function wedgePath(start: number, share: number) {
  const [from, to] = [pointAt(start, RADIUS), pointAt(start + share, RADIUS)];
  return `M${CENTER},${CENTER} L${from.x},${from.y} A${RADIUS},${RADIUS} 0 ${Number(share > 0.5)} 1 ${to.x},${to.y} Z`;
}

function Pie({slices, label}: {slices: PieSlice[]; label: string}) {
  const {faint} = usePalette();
  const placed = slices.map((slice, index) => ({
    ...slice,
    start: sumBy(slices.slice(0, index), before => before.share),
  }));
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={SIZE} height={SIZE}>
        {placed.map(({kind, start, share}) => (
          <Fragment key={kind}>
            {share === 1 ? (
              <Circle cx={CENTER} cy={CENTER} r={RADIUS} fill={fillOf(kind)} stroke={faint} />
            ) : (
              <Path
                d={wedgePath(start, share)}
                fill={fillOf(kind)}
                stroke={faint}
                strokeLinejoin="round"
              />
            )}
          </Fragment>
        ))}
      </Svg>
      {placed
        .filter(({share}) => share >= LETTERED_FROM)
        .map(({kind, start, share}) => {
          const {x, y} = pointAt(start + share / 2, share === 1 ? 0 : RADIUS * 0.68);
          return (
            <Text
              key={kind}
              allowFontScaling={false}
              style={[styles.letter, styles.onPie, {left: x - DOT / 2, top: y - DOT / 2}]}>
              {letterOf(kind)}
            </Text>
          );
        })}
    </View>
  );
}

export function ColorPie({slices}: {slices: PieSlice[]}) {
  const {t} = useTranslation();
  const [opened, setOpened] = useState<PieSlice>();
  const describe = ({kind, count, share}: PieSlice) =>
    t('decks.colors.slice', {color: colorText(kind), count, percent: percentText(share)});
  return (
    <Panel
      title={t('decks.colors.title')}
      aside={
        <AppText variant="small" tone="muted">
          {t('decks.colors.spells', {count: sumBy(slices, slice => slice.count)})}
        </AppText>
      }>
      <Row wrap gap={16} style={styles.chart}>
        <Pie
          slices={slices}
          label={t('decks.colors.pie', {slices: slices.map(describe).join('; ')})}
        />
        <Column gap={0} style={styles.fills}>
          {slices.map(slice => (
            <Touchable
              key={slice.kind}
              aria-label={describe(slice)}
              onPress={() => setOpened(slice)}
              style={styles.entry}>
              <Text
                allowFontScaling={false}
                style={[styles.letter, {backgroundColor: fillOf(slice.kind)}]}>
                {letterOf(slice.kind)}
              </Text>
              <Column gap={0} style={styles.fills}>
                <AppText variant="label">{colorText(slice.kind)}</AppText>
                <AppText variant="caption">{t('cards.count', {count: slice.count})}</AppText>
              </Column>
              <AppText variant="label">{percentText(slice.share)}</AppText>
            </Touchable>
          ))}
        </Column>
      </Row>
      {opened && (
        <CardListSheet
          title={colorText(opened.kind)}
          cards={listedLines(opened.lines)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: {justifyContent: 'center'},
  fills: {flexGrow: 1},
  entry: {flexDirection: 'row', alignItems: 'center', gap: 8},
  letter: {
    overflow: 'hidden',
    width: DOT,
    borderRadius: DOT / 2,
    color: INK,
    fontSize: 12,
    fontWeight: '700',
    lineHeight: DOT,
    textAlign: 'center',
  },
  onPie: {position: 'absolute'},
});
