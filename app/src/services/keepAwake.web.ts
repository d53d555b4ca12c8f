/** Keeps the screen on until the returned function is called, where the browser allows it. */
export function keepAwake(): () => void {
  let lock: Promise<WakeLockSentinel | void> | undefined;
  // A browser drops the lock whenever the page is hidden.
  function hold() {
    if (!document.hidden) lock = navigator.wakeLock?.request('screen').catch(() => {});
  }
  hold();
  document.addEventListener('visibilitychange', hold);
  return () => {
    document.removeEventListener('visibilitychange', hold);
    void lock?.then(held => held?.release());
  };
}
