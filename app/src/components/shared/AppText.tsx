import {StyleSheet, Text, type TextProps} from 'react-native';
import {defineLook} from '@/theme/look';
import type {Tone} from '@/theme/palette';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone | 'text' | 'muted' | 'onAccent';
  centered?: boolean;
}

const QUIET_VARIANTS = new Set(['caption', 'overline']);

export function AppText({variant = 'body', tone, centered, style, ...rest}: Props) {
  const ink = useInks()[tone ?? (QUIET_VARIANTS.has(variant) ? 'muted' : 'text')];
  return <Text {...rest} style={[variants[variant], ink, centered && styles.centered, style]} />;
}

const variants = StyleSheet.create({
  figure: {fontSize: 24, fontWeight: '800', fontVariant: ['tabular-nums']},
  title: {fontSize: 20, fontWeight: '700'},
  heading: {fontSize: 18, fontWeight: '600'},
  strong: {fontSize: 16, fontWeight: '600'},
  body: {fontSize: 16},
  label: {fontSize: 14, fontWeight: '600'},
  small: {fontSize: 14},
  caption: {fontSize: 12},
  overline: {fontSize: 11, fontWeight: '700', letterSpacing: 1.2, textTransform: 'uppercase'},
});

const useInks = defineLook(palette => ({
  text: {color: palette.text},
  muted: {color: palette.muted},
  onAccent: {color: palette.onAccent},
  accent: {color: palette.accent},
  money: {color: palette.money},
  danger: {color: palette.danger},
  warning: {color: palette.warning},
}));

const styles = StyleSheet.create({centered: {textAlign: 'center'}});
