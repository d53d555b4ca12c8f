import {StyleSheet} from 'react-native';
import type {Tone} from '@/theme/palette';
import {AppText} from './AppText';
import {Column} from './Layout';

export interface FigureProps {
  label: string;
  value: string | number;
  tone?: Tone | 'muted';
  variant?: 'figure' | 'heading';
  grow?: boolean;
}

/** A number over its label, read out as one. */
export function Figure({label, value, tone, variant = 'figure', grow}: FigureProps) {
  return (
    <Column grow={grow} gap={0} accessible role="group" aria-label={`${label} ${value}`}>
      <AppText variant={variant} tone={tone} centered style={styles.value}>
        {value}
      </AppText>
      <AppText variant="caption" centered>
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({value: {fontVariant: ['tabular-nums']}});
