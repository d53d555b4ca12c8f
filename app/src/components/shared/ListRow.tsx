import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '@/theme/look';
import type {Tone} from '@/theme/palette';
import {AppText} from './AppText';
import {Glyph, type GlyphName} from './Glyph';
import {Column} from './Layout';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: GlyphName;
  tone?: Tone;
  /** Replaces the chevron of a row that can be tapped. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

export function ListRow({title, subtitle, icon, tone, trailing, children, onPress}: Props) {
  const palette = usePalette();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} style={styles.row}>
      {icon && <Glyph name={icon} color={palette[tone ?? 'accent']} />}
      <Column gap={2} style={styles.words}>
        <AppText tone={tone}>{title}</AppText>
        {subtitle ? (
          <AppText variant="small" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Column>
      {trailing ?? (onPress && <Glyph name="chevron-right" color={palette.faint} />)}
    </Frame>
  );
}

const styles = StyleSheet.create({
  // With large text, a wide trailing button drops below the words instead of squeezing them.
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 130},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 16,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
});
