import {StyleSheet} from 'react-native';
import {usePalette} from '@/theme/look';
import type {Tone} from '@/theme/palette';
import {AppText} from './AppText';

export function Tag({label, tone}: {label: string; tone?: Tone}) {
  const backgroundColor = usePalette()[tone ? (`${tone}Wash` as const) : 'well'];
  return (
    <AppText tone={tone ?? 'muted'} numberOfLines={1} style={[styles.tag, {backgroundColor}]}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tag: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 4,
    fontSize: 11,
    fontWeight: '700',
  },
});
