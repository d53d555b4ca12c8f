import {DeckHistory} from '@deckbuilder/core/decks/history';
import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {useServices} from '@/context/services';
import {showError} from '@/services/toast';

/** Steps back through the edits made to a deck since the calling page opened. */
export function useDeckHistory(deckId: string) {
  const {store} = useServices();
  const history = useMemo(() => new DeckHistory(store, deckId), [store, deckId]);
  const subscribe = useCallback((notify: () => void) => history.record(notify), [history]);
  return {
    canUndo: useSyncExternalStore(subscribe, () => history.canUndo),
    undo: useCallback(() => history.undo().catch(showError), [history]),
  };
}
