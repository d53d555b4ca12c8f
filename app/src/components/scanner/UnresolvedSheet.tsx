import type {Scan} from '@deckbuilder/core/tray/trayRow';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Notice} from '@/components/shared/Notice';
import {Sheet} from '@/components/shared/Sheet';
import {describeError} from '@/locale/describeError';
import {ScanLine, scanName} from './ScanLine';

interface Props {
  scan: Scan;
  /** Null while the lookup is only slow. */
  error: unknown;
  onRetry(): void;
  onKeep(): void;
  onClose(): void;
}

/** A card whose lookup is slow or has failed. It can be kept as it was read. */
export function UnresolvedSheet({scan, error, onRetry, onKeep, onClose}: Props) {
  const {t} = useTranslation();
  return (
    <Sheet title={scanName(scan)} onClose={onClose}>
      <ScanLine scan={scan} />
      {error ? (
        <Notice
          tone="warning"
          text={describeError(error)}
          action={{label: t('common.retry'), onPress: onRetry}}
        />
      ) : (
        <Notice icon="magnify" text={t('scanner.confirm.lookingUp')} />
      )}
      <AppText variant="caption">{t('scanner.confirm.unresolvedHint')}</AppText>
      <Button icon="clock-outline" label={t('scanner.confirm.keepUnresolved')} onPress={onKeep} />
    </Sheet>
  );
}
