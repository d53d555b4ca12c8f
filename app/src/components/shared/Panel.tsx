import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {defineLook, SHADOWS} from '@/theme/look';
import {AppText} from './AppText';
import {Row} from './Layout';

interface Props extends ViewProps {
  title?: string;
  /** Shown at the end of the title line. */
  aside?: ReactNode;
  /** No padding or gaps, for a run of `ListRow`s. */
  flush?: boolean;
}

/** The white rounded card that pages are made of. */
export function Panel({title, aside, flush, children, style, ...rest}: Props) {
  const styles = useLook();
  return (
    <View {...rest} style={[styles.panel, !flush && styles.padded, style]}>
      {title ? (
        <Row style={flush && styles.flushTitle}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          {aside}
        </Row>
      ) : null}
      {children}
    </View>
  );
}

const useLook = defineLook(palette => ({
  panel: {borderRadius: 12, backgroundColor: palette.surface, ...SHADOWS.panel},
  padded: {gap: 12, padding: 16},
  flushTitle: {paddingHorizontal: 16, paddingTop: 16, paddingBottom: 4},
  title: {flex: 1},
}));
