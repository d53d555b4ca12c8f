import {act, render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {ToastHost} from '@/components/shared/ToastHost';
import {showToast} from './toast';

test('a toast that replaces another at the end of its time stays, with its Undo', () => {
  jest.useFakeTimers();
  render(
    <SafeAreaInsetsContext value={{top: 0, bottom: 0, left: 0, right: 0}}>
      <ToastHost />
    </SafeAreaInsetsContext>,
  );
  act(() => showToast({text: 'Copied'}));
  act(() => {
    showToast({text: 'Removed', action: {label: 'Undo', onPress() {}}});
    jest.advanceTimersByTime(3_000);
  });
  expect(screen.getByText('Undo')).toBeTruthy();
});
