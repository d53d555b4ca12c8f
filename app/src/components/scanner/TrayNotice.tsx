import type {AddTarget} from '@deckbuilder/core/tray/target';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column} from '@/components/shared/Layout';
import {Notice} from '@/components/shared/Notice';
import {useTray, useTrayContents} from '@/hooks/scanner/useTray';

interface Props {
  target: AddTarget;
  /** For a page that has no padding of its own. */
  inset?: boolean;
}

/** On a target's own page: that scanned cards still wait for Done. */
export function TrayNotice({target, inset}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {cards} = useTrayContents(useTray(target)).totals;
  if (cards === 0) return null;
  const open = () => navigation.navigate('Scanner', {target});
  return (
    <Column style={inset && styles.inset}>
      <Notice
        icon="tray-full"
        text={t('scanner.tray.unsaved', {count: cards})}
        action={{label: t('scanner.tray.open'), onPress: open}}
      />
    </Column>
  );
}

const styles = StyleSheet.create({inset: {paddingHorizontal: 16, paddingTop: 12}});
