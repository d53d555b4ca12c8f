import {piecesOf} from '@deckbuilder/core/cards/manaSymbols';
import {Platform, StyleSheet, Text, useWindowDimensions, View} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {symbolText} from '@/locale/symbolText';
import {ManaSymbol} from './ManaSymbol';

const SYMBOL_SIZE = 15;

/** Rules text or a ruling, with its symbols drawn and its reminder text in italics. */
export function SymbolText({text, tone}: {text: string; tone?: 'muted'}) {
  const size = SYMBOL_SIZE * useWindowDimensions().fontScale;
  const pieces = piecesOf(text);
  // A phone reads a text as one label, and skips the views in it. A browser reads each picture's.
  const label = Platform.select({
    native: pieces
      .map(piece => (piece.kind === 'symbol' ? ` ${symbolText(piece.text)} ` : piece.text))
      .join(''),
  });
  return (
    <AppText variant="small" tone={tone} aria-label={label} style={styles.text}>
      {pieces.map((piece, at) =>
        piece.kind === 'symbol' ? (
          <View key={at} role="img" aria-label={symbolText(piece.text)} style={styles.symbol}>
            <ManaSymbol symbol={piece.text} size={size} />
          </View>
        ) : (
          <Text key={at} style={piece.kind === 'reminder' && styles.reminder}>
            {piece.text}
          </Text>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {lineHeight: 21},
  reminder: {fontStyle: 'italic'},
  // A phone stands a view on the baseline, and a browser can centre it in the line.
  symbol: {
    paddingHorizontal: 1,
    verticalAlign: 'middle',
    transform: [{translateY: Platform.OS === 'web' ? -1 : 2}],
  },
});
