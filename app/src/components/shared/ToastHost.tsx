import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {describeError} from '../../locale/describeError';
import {defineLook, SchemeContext, SHADOWS} from '../../theme/look';
import {Notice, type NoticeProps} from './Notice';

/** High enough to clear the tab bar, a page's footer and the floating button. */
const BOTTOM_CLEARANCE = 140;
/** Low enough to clear the header. */
const TOP_CLEARANCE = 64;

export const hideToast = () => Toast.hide();

export function showToast({action, ...notice}: NoticeProps) {
  const dismissing = action && {
    label: action.label,
    onPress() {
      hideToast();
      action.onPress();
    },
  };
  Toast.show({
    type: 'notice',
    // The library lifts a toast above the keyboard only on iOS.
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    visibilityTime: action || notice.tone === 'danger' ? 6_000 : 2_500,
    props: {...notice, action: dismissing},
  });
}

export const showError = (error: unknown) =>
  showToast({text: describeError(error), tone: 'danger'});

/** A touch beside its button puts it away, to reach what it covers. */
function ToastBody(notice: NoticeProps) {
  return (
    <View
      aria-live="polite"
      onStartShouldSetResponder={() => true}
      onResponderRelease={hideToast}
      style={useLook().toast}>
      <Notice {...notice} />
    </View>
  );
}

const config: ToastConfig = {
  notice: ({isVisible, props}) => (isVisible ? <ToastBody {...props} /> : null),
};

/** Toasts are dark in both schemes. */
export function ToastHost() {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <SchemeContext value="dark">
      <Toast
        config={config}
        position="bottom"
        topOffset={top + TOP_CLEARANCE}
        bottomOffset={bottom + BOTTOM_CLEARANCE}
        swipeable={false}
      />
    </SchemeContext>
  );
}

const useLook = defineLook(() => ({toast: {width: '92%', borderRadius: 8, ...SHADOWS.floating}}));
