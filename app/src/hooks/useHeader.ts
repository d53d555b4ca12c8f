import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useLayoutEffect} from 'react';

/** Sets the page's title and the buttons at the end of its header. Memoise `buttons`. */
export function useHeader({title, buttons}: {title?: string; buttons?: ReactNode}) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({headerRight: () => buttons, ...(title && {title})});
  }, [navigation, title, buttons]);
}
