import {StyleSheet} from 'react-native';
import {Glyph, type GlyphName} from './Glyph';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends TouchableProps {
  icon: GlyphName;
  /** Read out by screen readers. */
  label: string;
  color?: string;
  size?: number;
}

export function IconButton({icon, label, color, size, style, ...rest}: Props) {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.button, style]}>
      <Glyph name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {alignItems: 'center', justifyContent: 'center'}});
