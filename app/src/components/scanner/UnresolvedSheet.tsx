import type {Scan} from '@deckbuilder/core/scanning/trayRow';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../locale/describeError';
import {AppText} from '../shared/AppText';
import {Button} from '../shared/Button';
import {Notice} from '../shared/Notice';
import {Sheet} from '../shared/Sheet';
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
