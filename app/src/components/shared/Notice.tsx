import {StyleSheet} from 'react-native';
import {usePalette} from '@/theme/look';
import type {Tone} from '@/theme/palette';
import {AppText} from './AppText';
import {Button} from './Button';
import {Glyph, type GlyphName} from './Glyph';
import {Row} from './Layout';

const ICONS: Record<Tone, GlyphName> = {
  accent: 'information-outline',
  money: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

export interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: GlyphName;
  action?: {label: string; onPress(): void};
}

/** A line of news inside a page: a hint, a warning, an error with a retry. */
export function Notice({text, tone = 'accent', icon = ICONS[tone], action}: NoticeProps) {
  const palette = usePalette();
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: palette[`${tone}Wash`]}]}>
      <Glyph name={icon} size={20} color={palette[tone]} />
      <AppText variant="small" style={styles.text}>
        {text}
      </AppText>
      {action && <Button kind="plain" tone={tone} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: 12, borderRadius: 8},
  text: {flex: 1, paddingVertical: 10},
});
