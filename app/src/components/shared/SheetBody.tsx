import {type ReactNode, type Ref, useImperativeHandle, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Layout';

export interface SheetProps {
  title: string;
  /** The user dismissed it. Stop rendering the sheet. */
  onClose(): void;
  /** No side padding, for a run of `ListRow`s. */
  flush?: boolean;
  /** For a reader on the far side of the phone. */
  upsideDown?: boolean;
  children: ReactNode;
}

export interface SheetBodyHandle {
  /** A closed sheet stays drawn while it slides away, where a second tap would repeat its action. */
  leave(): void;
}

type Props = SheetProps & {ref: Ref<SheetBodyHandle>};

export function SheetBody({ref, title, onClose, flush, upsideDown, children}: Props) {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const [isLeaving, setLeaving] = useState(false);
  useImperativeHandle(ref, () => ({leave: () => setLeaving(true)}), []);

  return (
    <View
      role="dialog"
      aria-modal={!isLeaving}
      aria-hidden={isLeaving}
      aria-label={title}
      style={[
        upsideDown ? [styles.upsideDown, {marginBottom: bottom}] : {paddingBottom: bottom + 16},
        isLeaving && styles.leaving,
      ]}>
      <Row style={styles.header}>
        <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      <View style={!flush && styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  leaving: {pointerEvents: 'none'},
  upsideDown: {paddingBottom: 16, transform: [{rotate: '180deg'}]},
  header: {paddingLeft: 16, paddingRight: 6, paddingVertical: 8},
  title: {flex: 1},
  content: {gap: 12, paddingHorizontal: 16},
});
