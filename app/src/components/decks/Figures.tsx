import type {ReactNode} from 'react';
import {defineLook} from '../../theme/look';
import type {Tone} from '../../theme/palette';
import {AppText} from '../shared/AppText';
import {Column, Row} from '../shared/Layout';

interface Figure {
  label: string;
  value: string | number;
  tone?: Tone | 'muted';
}

/** A bar of labelled numbers that stays under a page's header. */
export function Figures({figures, children}: {figures: Figure[]; children?: ReactNode}) {
  const styles = useLook();
  return (
    <Column style={styles.bar}>
      <Row wrap style={styles.figures}>
        {figures.map(({label, value, tone}) => (
          <Column key={label} gap={0} accessible role="group" aria-label={`${label} ${value}`}>
            <AppText variant="heading" tone={tone} centered style={styles.value}>
              {value}
            </AppText>
            <AppText variant="caption" centered>
              {label}
            </AppText>
          </Column>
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
  value: {fontWeight: '700', fontVariant: ['tabular-nums']},
}));
