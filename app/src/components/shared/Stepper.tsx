import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {usePalette} from '@/theme/look';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Layout';

interface Props {
  /** What is counted: the buttons read "Fewer: …" and "More: …". */
  label: string;
  value: number;
  min?: number;
  max?: number;
  onChange(value: number): void;
}

export function Stepper({label, value, min = 1, max = Infinity, onChange}: Props) {
  const {t} = useTranslation();
  const palette = usePalette();
  return (
    <Row gap={0}>
      <IconButton
        icon="minus-circle"
        size={28}
        color={palette.danger}
        label={t('common.fewer', {label})}
        disabled={value <= min}
        // At zero the row may go, and the next one takes its place.
        repeats={value > 1}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="strong" centered aria-live="polite" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="plus-circle"
        size={28}
        color={palette.money}
        label={t('common.more', {label})}
        disabled={value >= max}
        repeats
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({value: {minWidth: 22, fontVariant: ['tabular-nums']}});
