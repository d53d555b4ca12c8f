import {type ReactNode, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, View} from 'react-native';
import {ConfirmContext, type Question} from '@/context/confirm';
import {defineLook} from '@/theme/look';
import {AppText} from './AppText';
import {Button} from './Button';
import {DoubleTapGuard} from './DoubleTapGuard';
import {Row} from './Layout';

export function ConfirmHost({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const styles = useLook();
  const [asked, setAsked] = useState<Question & {resolve(agreed: boolean): void}>();
  const confirm = useCallback(
    (question: Question) => new Promise<boolean>(resolve => setAsked({...question, resolve})),
    [],
  );
  const answer = (agreed: boolean) => () => {
    setAsked(undefined);
    asked?.resolve(agreed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Modal
          transparent
          statusBarTranslucent
          aria-label={asked.title}
          onRequestClose={answer(false)}>
          <ScrollView style={styles.scrim} contentContainerStyle={styles.middle}>
            <View style={styles.dialog}>
              <AppText role="heading" variant="title">
                {asked.title}
              </AppText>
              {asked.message ? <AppText tone="muted">{asked.message}</AppText> : null}
              <Row wrap gap={12}>
                <Button grow kind="outlined" label={t('common.cancel')} onPress={answer(false)} />
                <Button
                  grow
                  tone={asked.destructive ? 'danger' : 'accent'}
                  label={asked.confirmLabel}
                  onPress={answer(true)}
                />
              </Row>
            </View>
          </ScrollView>
          <DoubleTapGuard />
        </Modal>
      )}
    </ConfirmContext>
  );
}

const useLook = defineLook(palette => ({
  scrim: {backgroundColor: palette.scrim},
  middle: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24},
  dialog: {
    width: '100%',
    maxWidth: 420,
    gap: 16,
    padding: 24,
    borderRadius: 16,
    backgroundColor: palette.surface,
  },
}));
