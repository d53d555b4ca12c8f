import {isOut, makeMove, type Player, worstDamage} from '@deckbuilder/core/play/liveGame';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDebounce} from 'use-debounce';
import {AppText} from '@/components/shared/AppText';
import {Glyph, type GlyphName} from '@/components/shared/Glyph';
import {Row} from '@/components/shared/Layout';
import {Tag} from '@/components/shared/Tag';
import {Touchable} from '@/components/shared/Touchable';
import {useSave} from '@/hooks/useStore';
import {defineLook, SHADOWS, usePalette} from '@/theme/look';
import {INK, SEAT_FILLS} from '@/theme/palette';

const HELD_STEP = 10;
const CHANGE_SHOWN_MS = 2_000;

interface Props {
  player: Player;
  seat: number;
  playerCount: number;
  /** Turned to face a player across the table. */
  isFar: boolean;
  isFirst: boolean;
  /** Has the screen's whole width and at least half of its height. */
  isLarge: boolean;
  onOpenCounters(seat: number): void;
}

function Count({icon, value}: {icon: GlyphName; value: number}) {
  return (
    <Row gap={2}>
      <Glyph name={icon} size={14} />
      <AppText variant="caption">{value}</AppText>
    </Row>
  );
}

export const PlayerTile = memo(function Tile({
  player,
  seat,
  playerCount,
  isFar,
  isFirst,
  isLarge,
  onOpenCounters,
}: Props) {
  const {t} = useTranslation();
  const styles = useLook();
  const palette = usePalette();
  const save = useSave();
  const {label: name, life, poison} = player;
  const [settledLife] = useDebounce(life, CHANGE_SHOWN_MS);
  const change = life - settledLife;
  const out = isOut(player, playerCount);
  const damage = worstDamage(player, playerCount);
  const color = SEAT_FILLS[seat];
  const fontSize =
    (isLarge ? 96 : playerCount > 6 ? 40 : 54) * Math.min(1, 2 / String(life).length);

  const lifeButton = (sign: 1 | -1) => (
    <Touchable
      aria-label={t(sign > 0 ? 'play.life.gain' : 'play.life.lose', {name})}
      repeats
      accessibilityHint={t('play.life.holdHint')}
      style={[styles.lifeButton, {backgroundColor: palette[sign > 0 ? 'moneyWash' : 'dangerWash']}]}
      onPress={() => save(tx => makeMove(tx, {seat, counter: 'life', amount: sign}))}
      onLongPress={() =>
        save(tx => makeMove(tx, {seat, counter: 'life', amount: sign * HELD_STEP}))
      }>
      <Glyph
        name={sign > 0 ? 'plus' : 'minus'}
        size={isLarge ? 36 : 26}
        color={palette[sign > 0 ? 'money' : 'danger']}
      />
      <AppText variant="caption" allowFontScaling={false} centered style={styles.hold}>
        {t('play.life.hold')}
      </AppText>
    </Touchable>
  );
  return (
    <View
      testID={`seat-${seat}`}
      style={[styles.tile, {borderColor: color}, isFar && styles.far, out && styles.out]}>
      <Row grow gap={0} style={styles.lifeRow}>
        {lifeButton(-1)}
        <View style={styles.middle}>
          <AppText
            testID="life"
            aria-live="polite"
            allowFontScaling={false}
            tone={out || life <= 0 ? 'danger' : 'text'}
            style={[styles.life, {fontSize, lineHeight: fontSize * 1.1}]}>
            {life}
          </AppText>
          <Row gap={4} style={styles.marks}>
            {change !== 0 ? (
              <Tag
                tone={change < 0 ? 'danger' : 'money'}
                label={`${change > 0 ? '+' : ''}${change}`}
              />
            ) : (
              isFirst && <Tag tone="warning" label={t('play.life.first')} />
            )}
          </Row>
        </View>
        {lifeButton(1)}
      </Row>
      <Touchable
        aria-label={t(out ? 'play.life.countersOut' : 'play.life.counters', {name})}
        style={[styles.footer, {backgroundColor: color}]}
        onPress={() => onOpenCounters(seat)}>
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <Row gap={4} style={styles.counters}>
          {out ? (
            <AppText variant="caption" tone="danger">
              {t('play.life.out')}
            </AppText>
          ) : damage + poison === 0 ? (
            <AppText variant="caption" tone="text">
              {t('play.life.damage')}
            </AppText>
          ) : (
            <>
              <Count icon="sword" value={damage} />
              <Count icon="skull" value={poison} />
            </>
          )}
        </Row>
      </Touchable>
    </View>
  );
});

const useLook = defineLook(palette => ({
  tile: {
    flex: 1,
    minHeight: 112,
    borderRadius: 12,
    borderWidth: 2,
    backgroundColor: palette.surface,
    ...SHADOWS.panel,
  },
  far: {transform: [{rotate: '180deg'}]},
  out: {borderColor: palette.danger},
  lifeRow: {alignItems: 'stretch'},
  lifeButton: {
    width: '27%',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
  },
  hold: {fontSize: 10},
  middle: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  life: {fontWeight: '800', fontVariant: ['tabular-nums']},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderBottomLeftRadius: 9,
    borderBottomRightRadius: 9,
  },
  name: {flex: 1, color: INK},
  marks: {height: 20},
  counters: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 12,
    backgroundColor: palette.surface,
  },
}));
