import {useEffect, useEffectEvent} from 'react';

/** A browser has no back button of the app's own; Escape does its job. */
export function useBackButton(onBack: () => void) {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    const onKey = (event: KeyboardEvent) => event.key === 'Escape' && back();
    window.addEventListener('keyup', onKey);
    return () => window.removeEventListener('keyup', onKey);
  }, []);
}
