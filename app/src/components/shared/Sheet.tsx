import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useContext, useEffect, useLayoutEffect, useRef} from 'react';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackButton} from '@/hooks/useBackButton';
import {hideToast} from '@/services/toast';
import {defineLook, SchemeContext} from '@/theme/look';
import {AfterFirstFrame} from './AfterFirstFrame';
import {SheetBody, type SheetBodyHandle, type SheetProps} from './SheetBody';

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

function OpenSheet(props: SheetProps) {
  const {onClose} = props;
  const styles = useLook();
  const scheme = useContext(SchemeContext);
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const body = useRef<SheetBodyHandle>(null);
  const isRendered = useRef(true);
  useBackButton(onClose);
  useEffect(() => {
    // A keyboard or a toast left by the page would cover the sheet.
    Keyboard.dismiss();
    hideToast();
    modal.current?.present();
  }, []);
  useLayoutEffect(
    () => () => {
      isRendered.current = false;
      body.current?.leave();
    },
    [],
  );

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
          <SheetBody ref={body} {...props} />
        </SchemeContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet, open for as long as it is rendered. It is drawn at the root of the app, so its
 * content sees the services and `useNavigation`, but no context of the page's own.
 */
export const Sheet = (props: SheetProps) => (
  <AfterFirstFrame>
    <OpenSheet {...props} />
  </AfterFirstFrame>
);

const useLook = defineLook(palette => ({
  background: {borderTopLeftRadius: 20, borderTopRightRadius: 20, backgroundColor: palette.surface},
}));
