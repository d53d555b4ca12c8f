import {View} from 'react-native';
import {defineLook, usePalette} from '@/theme/look';
import type {Tone} from '@/theme/palette';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
}

export function ProgressBar({label, share, tone = 'accent'}: Props) {
  const styles = useLook();
  const percent = Math.round(Math.min(1, Math.max(0, share || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`, backgroundColor: usePalette()[tone]}]} />
    </View>
  );
}

const useLook = defineLook(palette => ({
  track: {alignSelf: 'stretch', height: 6, borderRadius: 3, backgroundColor: palette.border},
  fill: {height: 6, borderRadius: 3},
}));
