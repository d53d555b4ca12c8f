import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** Takes over Android's back button while the component is mounted and its page is in front. */
export function useBackButton(onBack: () => void) {
  const page = useContext(NavigationContext);
  const handleBack = useEffectEvent(() => {
    const isInFront = page?.isFocused() ?? true;
    if (isInFront) onBack();
    return isInFront;
  });
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => listener.remove();
  }, []);
}
