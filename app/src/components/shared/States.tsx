import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {describeError, isOffline} from '@/locale/describeError';
import {usePalette} from '@/theme/look';
import {AppText} from './AppText';
import {Button} from './Button';
import {Glyph, type GlyphName} from './Glyph';
import {Column} from './Layout';

interface EmptyProps {
  icon: GlyphName;
  title: string;
  hint?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({icon, title, hint, children}: EmptyProps) {
  return (
    <Column style={styles.state}>
      <Glyph name={icon} size={64} color={usePalette().faint} />
      <AppText role="heading" variant="title" centered>
        {title}
      </AppText>
      {hint ? (
        <AppText tone="muted" centered>
          {hint}
        </AppText>
      ) : null}
      <Column style={styles.actions}>{children}</Column>
    </Column>
  );
}

export function LoadingState({label}: {label?: string}) {
  const {t} = useTranslation();
  return (
    <Column style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={usePalette().accent} />
      <AppText aria-live="polite" tone="muted" centered>
        {label ?? t('common.loading')}
      </AppText>
    </Column>
  );
}

export function ErrorState({error, onRetry}: {error: unknown; onRetry(): void}) {
  const {t} = useTranslation();
  const offline = isOffline(error);
  return (
    <EmptyState
      icon={offline ? 'wifi-off' : 'alert-circle-outline'}
      title={t(offline ? 'common.offlineTitle' : 'common.errorTitle')}
      hint={describeError(error)}>
      <Button label={t('common.retry')} icon="refresh" onPress={() => onRetry()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24},
  actions: {marginTop: 8, minWidth: 200, maxWidth: '100%'},
});
