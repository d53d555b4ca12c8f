import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {LoadingState} from '@/components/shared/States';
import {useServices} from '@/context/services';

/** A wait for Scryfall. A lockout can last a minute, so it says when that is the cause. */
export function CardLoading({label}: {label: string}) {
  const {t} = useTranslation();
  const {cards} = useServices();
  const isPaused = useSyncExternalStore(cards.onPause, cards.pausedUntil) !== null;
  return <LoadingState label={isPaused ? t('cards.paused') : label} />;
}
