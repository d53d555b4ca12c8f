import type {ReactNode} from 'react';
import {View} from 'react-native';
import {defineLook} from '@/theme/look';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  /** Leave out for a chip that only acts. */
  selected?: boolean;
  leading?: ReactNode;
  onPress(): void;
}

export function Chip({label, selected, leading, onPress}: Props) {
  const styles = useLook();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {leading}
        <AppText
          variant="label"
          tone={selected ? 'onAccent' : 'text'}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipRow({children}: {children: ReactNode}) {
  return <View style={useLook().row}>{children}</View>;
}

const useLook = defineLook(palette => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  target: {justifyContent: 'center', maxWidth: '100%'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: {borderColor: palette.accent, backgroundColor: palette.accent},
  label: {flexShrink: 1},
}));
