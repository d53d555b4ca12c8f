import {sessionKeeper} from '@/context/session';

/**
 * Once someone has signed in, stores the app itself and asks the browser not to clear this site's
 * data when space is short. A browser may refuse either, and the app then works as any page does.
 */
export function keepForOffline() {
  const stop = sessionKeeper.subscribe(() => {
    if (!sessionKeeper.state.session) return;
    stop();
    if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
    navigator.storage?.persist?.().catch(() => {});
  });
}
