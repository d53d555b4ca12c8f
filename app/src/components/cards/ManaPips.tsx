import type {Card} from '@deckbuilder/core/cards/card';
import {symbolsOf} from '@deckbuilder/core/cards/manaSymbols';
import {t} from 'i18next';
import {StyleSheet, View} from 'react-native';
import {symbolText} from '@/locale/symbolText';
import {ManaSymbol} from './ManaSymbol';

interface Props {
  symbols: readonly string[];
  size?: number;
  /** For screen readers, in place of the symbols' names. */
  label?: string;
}

const spoken = (symbols: readonly string[]) => symbols.map(symbolText).join(', ');

/** A row of mana symbols, read out as one. */
export function ManaPips({symbols, size = 16, label = spoken(symbols)}: Props) {
  if (symbols.length === 0) return null;
  return (
    <View accessible role="img" aria-label={label} style={styles.pips}>
      {symbols.map((symbol, at) => (
        <ManaSymbol key={at} symbol={symbol} size={size} />
      ))}
    </View>
  );
}

interface CostProps {
  card: Card | undefined;
  /** The front, unless given. */
  face?: number;
  size?: number;
}

/** Draws nothing for a card without a cost. */
export function ManaCost({card, face = 0, size}: CostProps) {
  const symbols = symbolsOf(card?.faces[face]?.manaCost ?? '');
  if (symbols.length === 0) return null;
  return (
    <ManaPips symbols={symbols} size={size} label={t('mana.cost', {symbols: spoken(symbols)})} />
  );
}

const styles = StyleSheet.create({pips: {flexDirection: 'row', gap: 2}});
