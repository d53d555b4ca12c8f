import type {Scan} from '@deckbuilder/core/tray/trayRow';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Tag} from '@/components/shared/Tag';
import {ScanLine} from './ScanLine';

/** The foot of the single scanner: the card that was just added. */
export function LastSaved({scan, onUndo}: {scan: Scan | undefined; onUndo(): void}) {
  const {t} = useTranslation();
  const undo = <Button kind="plain" label={t('common.undo')} onPress={onUndo} />;
  return (
    <View aria-live="polite" style={styles.foot}>
      {scan ? (
        <ScanLine scan={scan} controls={undo}>
          <Tag tone="money" label={t('scanner.added')} />
        </ScanLine>
      ) : (
        <AppText variant="small" tone="muted" centered>
          {t('scanner.singleHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {justifyContent: 'center', minHeight: 96, paddingHorizontal: 12, paddingVertical: 8},
});
