import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePalette} from '@/theme/look';
import type {Tone} from '@/theme/palette';
import {AppText} from './AppText';
import {Glyph, type GlyphName} from './Glyph';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: GlyphName;
  kind?: 'filled' | 'outlined' | 'plain';
  tone?: Tone;
  busy?: boolean;
  /** Shares a row's spare width with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'filled',
  tone = 'accent',
  busy,
  grow,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  const ink = kind === 'filled' ? 'onAccent' : tone;
  const fill = {
    filled: {backgroundColor: palette[tone]},
    outlined: {borderColor: palette[tone]},
    plain: styles.plain,
  }[kind];
  return (
    <Touchable
      {...rest}
      disabled={rest.disabled || busy}
      style={[styles.button, fill, grow && styles.grow, style]}>
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {icon && !busy && <Glyph name={icon} size={20} color={palette[ink]} />}
      <AppText variant="strong" tone={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  plain: {paddingHorizontal: 8},
  grow: {flexGrow: 1, flexShrink: 1, paddingHorizontal: 8},
  label: {flexShrink: 1},
});
