const LOCK = 'deck-builder-store';

/**
 * Resolves once this is the only tab that may open the store. Each tab keeps the records in
 * memory, so a second one would write stale buckets over the first's.
 */
export function claimWindow(onWaiting: () => void): Promise<void> {
  return new Promise(resolve => {
    const holdUntilClosed = () => {
      resolve();
      return new Promise<never>(() => {});
    };
    void navigator.locks.request(LOCK, {ifAvailable: true}, lock => {
      if (lock) return holdUntilClosed();
      onWaiting();
      return navigator.locks.request(LOCK, holdUntilClosed);
    });
  });
}
