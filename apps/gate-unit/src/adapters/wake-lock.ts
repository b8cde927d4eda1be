/** Keeps a tablet's screen on. The browser releases the lock whenever the page is hidden. */
export function keepScreenAwake(): void {
  // An insecure origin has no `wakeLock`.
  if (!('wakeLock' in navigator)) return;

  function requestLock(): void {
    // The request fails on a hidden page and in a power-saving mode.
    navigator.wakeLock.request('screen').catch(() => undefined);
  }

  requestLock();
  document.addEventListener('visibilitychange', requestLock);
}
