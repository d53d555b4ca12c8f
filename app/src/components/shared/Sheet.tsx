import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {type ReactNode, useContext, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackButton} from '../../hooks/useBackButton';
import {defineLook, SchemeContext} from '../../theme/look';
import {AfterFirstFrame} from './AfterFirstFrame';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Layout';
import {hideToast} from './ToastHost';

interface Props {
  title: string;
  /** The user dismissed it. Stop rendering the sheet. */
  onClose(): void;
  /** No side padding, for a run of `ListRow`s. */
  flush?: boolean;
  children: ReactNode;
}

const SLIDE = {duration: 220};
/** A drag that starts sideways belongs to a row that scrolls, not to the sheet. */
const DRAG_SLOP: [number, number] = [-10, 10];

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.55}
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel=""
  />
);

const Background = ({style}: BottomSheetBackgroundProps) => <View style={style} />;

function OpenSheet({title, onClose, flush, children}: Props) {
  const {t} = useTranslation();
  const styles = useLook();
  const scheme = useContext(SchemeContext);
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const isRendered = useRef(true);
  useBackButton(onClose);
  useEffect(() => {
    // A keyboard or a toast left by the page would cover the sheet.
    Keyboard.dismiss();
    hideToast();
    modal.current?.present();
    return () => {
      isRendered.current = false;
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      activeOffsetY={DRAG_SLOP}
      failOffsetX={DRAG_SLOP}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      animationConfigs={SLIDE}
      topInset={insets.top}
      maxDynamicContentSize={useWindowDimensions().height * 0.92}
      keyboardBlurBehavior="restore"
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={styles.background}
      onDismiss={() => isRendered.current && onClose()}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SchemeContext value={scheme}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={{paddingBottom: insets.bottom + 16}}>
            <Row style={styles.header}>
              <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            <View style={!flush && styles.content}>{children}</View>
          </View>
        </SchemeContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet, open for as long as it is rendered. It is drawn at the root of the app, so its
 * content sees the services and `useNavigation`, but no context of the page's own.
 */
export const Sheet = (props: Props) => (
  <AfterFirstFrame>
    <OpenSheet {...props} />
  </AfterFirstFrame>
);

const useLook = defineLook(palette => ({
  background: {borderTopLeftRadius: 20, borderTopRightRadius: 20, backgroundColor: palette.surface},
  header: {paddingLeft: 16, paddingRight: 6, paddingVertical: 8},
  title: {flex: 1},
  content: {gap: 12, paddingHorizontal: 16},
}));
