import {type StyleProp, View, type ViewStyle} from 'react-native';
import {defineLook} from '@/theme/look';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface Props<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly T[];
  value: T | undefined;
  labelOf(option: T): string;
  onChange(option: NoInfer<T>): void;
  style?: StyleProp<ViewStyle>;
}

/** One choice among a few. */
export function Segments<T extends string | number>({
  label,
  options,
  value,
  labelOf,
  onChange,
  style,
}: Props<T>) {
  const styles = useLook();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}>
          <AppText variant="label" tone={option === value ? 'onAccent' : 'text'} centered>
            {labelOf(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useLook = defineLook(palette => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', borderRadius: 8, backgroundColor: palette.well},
  segment: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: 10, borderRadius: 8},
  chosen: {backgroundColor: palette.accent},
}));
