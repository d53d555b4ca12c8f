import {StyleSheet, Text, View} from 'react-native';
import {INK, MANA_FILLS} from '@/theme/palette';

const fillOf = (symbol: string) =>
  MANA_FILLS[(/[WUBRG]/.exec(symbol)?.[0] ?? 'C') as keyof typeof MANA_FILLS];

/** Lettered discs for colours or the symbols of a cost, so that nothing rests on colour alone. */
export function ManaPips({symbols}: {symbols: readonly string[]}) {
  return (
    <View style={styles.pips}>
      {symbols.map((symbol, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          style={[styles.pip, {backgroundColor: fillOf(symbol)}]}>
          {symbol}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pips: {flexDirection: 'row', gap: 2},
  pip: {
    overflow: 'hidden',
    minWidth: 16,
    paddingHorizontal: 2,
    borderRadius: 8,
    color: INK,
    fontSize: 10,
    fontWeight: '700',
    lineHeight: 16,
    textAlign: 'center',
  },
});
