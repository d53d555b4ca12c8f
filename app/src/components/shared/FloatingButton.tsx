import {defineLook, SHADOWS, usePalette} from '@/theme/look';
import type {GlyphName} from './Glyph';
import {IconButton} from './IconButton';

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_CLEARANCE = 96;

export function FloatingButton(props: {icon: GlyphName; label: string; onPress(): void}) {
  const styles = useLook();
  return <IconButton {...props} size={28} color={usePalette().onAccent} style={styles.button} />;
}

const useLook = defineLook(palette => ({
  button: {
    position: 'absolute',
    right: 24,
    bottom: 24,
    width: 56,
    height: 56,
    borderRadius: 28,
    backgroundColor: palette.accent,
    ...SHADOWS.floating,
  },
}));
