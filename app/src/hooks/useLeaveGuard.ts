import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '@/context/confirm';

/** Asks before the page is left with unsaved input. Call the result just before leaving on purpose. */
export function useLeaveGuard(hasUnsaved: boolean) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isAllowed = useRef(false);
  usePreventRemove(hasUnsaved, async ({data}) => {
    const question = {
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      destructive: true,
    };
    if (isAllowed.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    isAllowed.current = true;
  };
}
