import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '@/theme/palette';
import {admitPress} from './DoubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Meant to be tapped many times in a row, so every quick tap counts. */
  repeats?: boolean;
}

/** Anything that can be tapped: big enough for a thumb, shows that it was pressed, and acts once on a double tap. */
export function Touchable({style, repeats, onPress, ...rest}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={event => admitPress(event, repeats) && onPress?.(event)}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
