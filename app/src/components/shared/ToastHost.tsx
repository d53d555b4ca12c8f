import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {hideToast, type ToastContent} from '@/services/toast';
import {defineLook, SchemeContext, SHADOWS} from '@/theme/look';
import {Notice} from './Notice';

/** High enough to clear the tab bar, a page's footer and the floating button. */
const BOTTOM_CLEARANCE = 140;
/** Low enough to clear the header. */
const TOP_CLEARANCE = 64;
/** Sliding in, a toast would cross the tab bar and the footer, and take a tap meant for them. */
const AT_ONCE = {type: 'timing', duration: 0} as const;

/** A touch beside its button puts it away, to reach what it covers. */
function ToastBody(notice: ToastContent) {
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
        animationConfig={AT_ONCE}
      />
    </SchemeContext>
  );
}

const useLook = defineLook(() => ({toast: {width: '92%', borderRadius: 8, ...SHADOWS.floating}}));
