import type {ReactNode} from 'react';
import {Figure, type FigureProps} from '@/components/shared/Figure';
import {Column, Row} from '@/components/shared/Layout';
import {defineLook} from '@/theme/look';

/** A bar of labelled numbers that stays under a page's header. */
export function Figures({figures, children}: {figures: FigureProps[]; children?: ReactNode}) {
  const styles = useLook();
  return (
    <Column style={styles.bar}>
      <Row wrap style={styles.figures}>
        {figures.map(figure => (
          <Figure key={figure.label} variant="heading" {...figure} />
        ))}
      </Row>
      {children}
    </Column>
  );
}

const useLook = defineLook(palette => ({
  bar: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  figures: {justifyContent: 'space-around'},
}));
