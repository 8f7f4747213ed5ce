// In Chromium netinfo listens only for changes of connection quality, and misses going offline.
export function watchNetwork(listener) {
  const report = () => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
