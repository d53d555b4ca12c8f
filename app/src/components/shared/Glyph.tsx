import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {usePalette} from '@/theme/look';

export type GlyphName = MaterialDesignIconsIconName;

interface Props {
  name: GlyphName;
  size?: number;
  color?: string;
}

/** An icon. Screen readers skip it, so whatever holds it carries the label. */
export function Glyph({name, size = 24, color}: Props) {
  const {muted} = usePalette();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? muted} />;
}
