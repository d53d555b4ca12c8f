import {View} from 'react-native';
import {defineLook} from '@/theme/look';
import {AppText} from './AppText';
import {Column} from './Layout';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A labelled switch whose whole row is the target. */
export function Toggle({label, hint, value, onChange}: Props) {
  const styles = useLook();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <Column gap={2} style={styles.words}>
        <AppText>{label}</AppText>
        {hint ? <AppText variant="caption">{hint}</AppText> : null}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useLook = defineLook(palette => ({
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12},
  words: {flexShrink: 1},
  track: {width: 46, padding: 3, borderRadius: 14, backgroundColor: palette.faint},
  trackOn: {alignItems: 'flex-end', backgroundColor: palette.money},
  thumb: {width: 22, height: 22, borderRadius: 11, backgroundColor: palette.surface},
}));
