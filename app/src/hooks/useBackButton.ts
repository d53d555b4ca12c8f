import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** Takes over Android's back button while the component is mounted. */
export function useBackButton(onBack: () => void) {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => listener.remove();
  }, []);
}
