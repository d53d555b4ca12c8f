import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {HeaderHeightContext} from '@react-navigation/elements';
import {type ReactNode, useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {defineLook} from '@/theme/look';

interface Props {
  children: ReactNode;
  /** False when the page holds a list, which scrolls and pads itself. */
  scroll?: boolean;
  /** Buttons fixed along the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A screen's frame: background, padding, and clearance from the keyboard and the home bar. */
export function Page({children, scroll = true, footer}: Props) {
  const styles = useLook();
  const headerHeight = useContext(HeaderHeightContext);
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const {bottom} = useSafeAreaInsets();
  const clearance = {paddingBottom: aboveTabs ? 0 : bottom};
  return (
    <View style={[styles.page, footer ? styles.footed : null, clearance]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.page}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.page}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useLook = defineLook(palette => ({
  page: {flex: 1, backgroundColor: palette.page},
  footed: {backgroundColor: palette.surface},
  content: {flexGrow: 1, gap: 12, padding: 16},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
