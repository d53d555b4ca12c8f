import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '@/components/shared/Notice';
import {LoadingState} from '@/components/shared/States';
import {useServices} from '@/context/services';

function useIsPaused() {
  const {cards} = useServices();
  return useSyncExternalStore(cards.onPause, cards.pausedUntil) !== null;
}

/** A wait for Scryfall. A lockout can last a minute, so it says when that is the cause. */
export function CardLoading({label}: {label: string}) {
  const {t} = useTranslation();
  return <LoadingState label={useIsPaused() ? t('cards.paused') : label} />;
}

/** The same reason, for a wait that shows its own progress. Otherwise it draws nothing. */
export function PauseNotice() {
  const {t} = useTranslation();
  return useIsPaused() ? <Notice tone="warning" text={t('cards.paused')} /> : null;
}
