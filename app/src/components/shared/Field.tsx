import {BottomSheetTextInput, useBottomSheetInternal} from '@gorhom/bottom-sheet';
import {Platform, TextInput, type TextInputProps} from 'react-native';
import {defineLook, usePalette} from '@/theme/look';
import {TOUCH_TARGET} from '@/theme/palette';
import {AppText} from './AppText';
import {Column} from './Layout';

interface Props extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where the placeholder says enough. */
  bare?: boolean;
  hint?: string;
  error?: string;
}

export function Field({label, bare, hint, error, style, ...rest}: Props) {
  const styles = useLook();
  // On a phone, a sheet rises above the keyboard only for its own kind of input.
  const inSheet = useBottomSheetInternal(true) !== null && Platform.OS !== 'web';
  const Input = inSheet ? BottomSheetTextInput : TextInput;
  return (
    <Column gap={4}>
      {!bare && <AppText variant="label">{label}</AppText>}
      <Input
        aria-label={label}
        placeholderTextColor={usePalette().muted}
        {...rest}
        style={[styles.input, rest.multiline && styles.tall, !!error && styles.wrong, style]}
      />
      {error ? (
        <AppText role="alert" variant="small" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}

const useLook = defineLook(palette => ({
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    color: palette.text,
    fontSize: 16,
  },
  tall: {minHeight: 88, verticalAlign: 'top'},
  wrong: {borderColor: palette.danger},
}));
