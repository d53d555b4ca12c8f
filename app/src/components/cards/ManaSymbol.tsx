import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {INK, MANA_FILLS} from '@/theme/palette';

const run = (symbols: string[], first: number) =>
  Object.fromEntries(symbols.map((symbol, at) => [symbol, first + at]));

/** Where the Mana font keeps each symbol. */
const CODE_POINTS: Record<string, number | undefined> = {
  ...run('W U B R G 0 1 2 3 4 5 6 7 8 9 10 11 12 13 14 15 X Y Z H S T Q'.split(' '), 0xe600),
  ...run('16 17 18 19 20'.split(' '), 0xe62a),
  ...run('½ ∞ C'.split(' '), 0xe902),
  A: 0xe929,
  CHAOS: 0xe61d,
  D: 0xea2e,
  E: 0xe907,
  L: 0xea2d,
  P: 0xea32,
  PW: 0xe623,
  TK: 0xe9c4,
};
const PHYREXIAN = 'H';

const fillOf = (part: string) => MANA_FILLS[part as keyof typeof MANA_FILLS] ?? MANA_FILLS.C;

/** A symbol that the font lacks is spelt out. */
function Mark({part, size, shift = 0}: {part: string; size: number; shift?: number}) {
  const code = CODE_POINTS[part];
  const place = shift !== 0 && [
    styles.over,
    {transform: [{translateX: shift}, {translateY: shift}]},
  ];
  return (
    <Text
      allowFontScaling={false}
      style={[styles.mark, !!code && styles.font, {fontSize: size, lineHeight: size}, place]}>
      {code ? String.fromCharCode(code) : part}
    </Text>
  );
}

/** One symbol on its disc, such as `R`, `T`, `2/W` or `G/U/P`. Whatever holds it carries the label. */
export const ManaSymbol = memo(({symbol, size}: {symbol: string; size: number}) => {
  const isPhyrexian = symbol.endsWith('/P');
  const [first = '', second] = (isPhyrexian ? symbol.slice(0, -2) : symbol).split('/');
  const disc = {minWidth: size, height: size, borderRadius: size, backgroundColor: fillOf(first)};
  return (
    <View aria-hidden style={[styles.disc, disc]}>
      {second ? (
        <View style={styles.turned}>
          <View style={[styles.half, {backgroundColor: fillOf(second)}]} />
        </View>
      ) : null}
      {second && !isPhyrexian ? (
        <>
          <Mark part={first} size={size * 0.44} shift={size * -0.17} />
          <Mark part={second} size={size * 0.44} shift={size * 0.17} />
        </>
      ) : (
        <Mark part={isPhyrexian ? PHYREXIAN : first} size={size * 0.76} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  disc: {overflow: 'hidden', alignItems: 'center', justifyContent: 'center'},
  turned: {position: 'absolute', inset: 0, transform: [{rotate: '45deg'}]},
  half: {width: '50%', height: '100%', alignSelf: 'flex-end'},
  mark: {color: INK, includeFontPadding: false},
  font: {fontFamily: 'Mana'},
  over: {position: 'absolute'},
});
