import {Keyboard} from 'react-native';
import Toast from 'react-native-toast-message';
import {describeError} from '@/locale/describeError';
import type {Tone} from '@/theme/palette';

export interface ToastContent {
  text: string;
  tone?: Tone;
  action?: {label: string; onPress(): void};
}

export const hideToast = () => Toast.hide();

export function showToast({action, ...notice}: ToastContent) {
  const dismissing = action && {
    label: action.label,
    onPress() {
      hideToast();
      action.onPress();
    },
  };
  // The library stops the last toast's timer only after drawing, which could hide this one too.
  hideToast();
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
